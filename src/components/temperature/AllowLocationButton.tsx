import type { ReactElement } from 'react';

import type { Action } from '../../hooks/useAction';
import { Button } from '../common/Button';

export function AllowLocationButton({ action }: { action: Action<[]> }): ReactElement {
  return (
    <Button
      variant="secondary"
      icon="location-outline"
      label="Allow location"
      isBusy={action.isRunning}
      onPress={action.run}
    />
  );
}
