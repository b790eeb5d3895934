import type { ReactElement } from 'react';

import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { SwitchRow } from '../common/SwitchRow';
import { ReminderRows } from './ReminderRows';

export function CheckInSettingsRows(): ReactElement {
  const isDailyScoreOn = useSetting('dailyScoreOn');
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SwitchRow
        icon="moon-outline"
        title="Daily score"
        description="One question each evening, so that good days count too."
        isOn={isDailyScoreOn}
        onChange={(dailyScoreOn) => updateSettings({ dailyScoreOn })}
      />
      {isDailyScoreOn && <ReminderRows />}
    </>
  );
}
