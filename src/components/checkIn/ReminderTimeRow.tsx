import { type ReactElement, useState } from 'react';

import { useDateFormatter } from '../../hooks/useEnvironment';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { TimeStepper } from '../common/TimeStepper';

export function ReminderTimeRow(): ReactElement {
  const { formatMinuteOfDay } = useDateFormatter();
  const savedMinuteOfDay = useSetting('reminderMinuteOfDay');
  const updateSettings = useUpdateSettings();
  // Null while the sheet is closed.
  const [draftMinuteOfDay, setDraftMinuteOfDay] = useState<number | null>(null);
  const closeSheet = (): void => setDraftMinuteOfDay(null);

  function saveTime(reminderMinuteOfDay: number): void {
    updateSettings({ reminderMinuteOfDay });
    closeSheet();
  }

  return (
    <>
      <ListRow
        icon="time-outline"
        title="Reminder time"
        value={formatMinuteOfDay(savedMinuteOfDay)}
        onPress={() => setDraftMinuteOfDay(savedMinuteOfDay)}
      />
      {draftMinuteOfDay !== null && (
        <Sheet title="Reminder time" onClose={closeSheet}>
          <TimeStepper minuteOfDay={draftMinuteOfDay} onChange={setDraftMinuteOfDay} />
          <Button label="Save time" onPress={() => saveTime(draftMinuteOfDay)} />
        </Sheet>
      )}
    </>
  );
}
