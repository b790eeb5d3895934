import { type ReactElement, useState } from 'react';

import { isFromOtherTimeZone, moveStartTime } from '../../domain/logging/startTime';
import { validateStartTime } from '../../domain/logging/validation';
import type { EpochDay } from '../../domain/time/calendar';
import { getLocalDay, getMinuteOfDay, type ZonedTime } from '../../domain/time/zonedTime';
import { useNow } from '../../hooks/useEnvironment';
import { useServices } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { DateField } from '../common/DateField';
import { InlineMessage } from '../common/InlineMessage';
import { Sheet } from '../common/Sheet';
import { TimeStepper } from '../common/TimeStepper';

/** The smallest step of TimeStepper. Stepping aligns to it, so that round times are reachable. */
const STEP_MINUTES = 5;

interface CustomTimeSheetProps {
  startedAt: ZonedTime;
  onChange: (startedAt: ZonedTime) => void;
  onClose: () => void;
}

export function CustomTimeSheet({
  startedAt,
  onChange,
  onClose,
}: CustomTimeSheetProps): ReactElement {
  const { clock } = useServices();
  const now = useNow();
  const [day, setDay] = useState(getLocalDay(startedAt));
  const [minuteOfDay, setMinuteOfDay] = useState(getMinuteOfDay(startedAt));
  const [errorMessage, setErrorMessage] = useState<string>();
  const isOtherTimeZone = isFromOtherTimeZone(startedAt, clock.getTimeZone());
  const maxDay = getLocalDay(isOtherTimeZone ? { ...startedAt, epochMs: now.epochMs } : now);

  function changeWallClock(nextDay: EpochDay, nextMinuteOfDay: number): void {
    setDay(nextDay);
    setMinuteOfDay(nextMinuteOfDay);
    setErrorMessage(undefined);
  }

  function confirmTime(): void {
    const time = moveStartTime(startedAt, { day, minuteOfDay }, clock.getTimeZone());
    const message = time === startedAt ? undefined : validateStartTime(time, clock.getNowMs());
    setErrorMessage(message);
    if (message !== undefined) return;
    onChange(time);
    onClose();
  }

  return (
    <Sheet title="Start time" onClose={onClose}>
      <DateField
        label="Date"
        day={day}
        maxDay={maxDay}
        onChange={(nextDay) => changeWallClock(nextDay, minuteOfDay)}
      />
      {/* Above the steps, which then stay in position when the sheet grows upwards. */}
      {errorMessage !== undefined && <InlineMessage tone="error" message={errorMessage} />}
      <TimeStepper
        minuteOfDay={minuteOfDay}
        onChange={(minute, dayShift) =>
          changeWallClock(day + dayShift, minute - (minute % STEP_MINUTES))
        }
      />
      {isOtherTimeZone && (
        <InlineMessage message="This is the local time where you logged the attack." />
      )}
      <Button label="Set time" onPress={confirmTime} />
    </Sheet>
  );
}
