import type { ReactElement } from 'react';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { Button } from './Button';

/** The way forward from a denied permission. */
export function SystemSettingsButton(): ReactElement {
  const openAction = useAction(
    useServices().openSystemSettings,
    "Couldn't open your phone's settings.",
  );
  return (
    <Button
      variant="secondary"
      icon="open-outline"
      label="Open phone settings"
      onPress={openAction.run}
    />
  );
}
