import type { ReactElement } from 'react';

import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { SwitchRow } from '../common/SwitchRow';

export function AnalyticsRow(): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      icon="pulse-outline"
      title="Usage data"
      description="This version collects and sends nothing. If a later one does, it will be anonymous screen and button names only, never your entries."
      isOn={useSetting('analyticsOn')}
      onChange={(analyticsOn) => updateSettings({ analyticsOn })}
    />
  );
}
