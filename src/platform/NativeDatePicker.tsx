import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import type { EpochDay } from '../domain/time/calendar';
import { createZonedTime, resolveWallClock } from '../domain/time/timeZone';
import { getLocalDay } from '../domain/time/zonedTime';
import type { DatePickerProps } from '../services/ports/datePicker';
import { clock } from './localization';

const NOON_MINUTE_OF_DAY = 12 * 60;

/** The picker takes instants. Daylight saving can skip midnight, but never noon. */
function convertToDate(day: EpochDay, timeZone: string): Date {
  return new Date(resolveWallClock(day, NOON_MINUTE_OF_DAY, timeZone).epochMs);
}

export function NativeDatePicker({
  label,
  day,
  maxDay,
  colorScheme,
  accentColor,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const timeZone = clock.getTimeZone();

  // Android reopens its dialog, and loses the user's choice, whenever a callback's identity changes.
  const callbacks = useRef({ onSelect, onDismiss });
  useEffect(() => {
    callbacks.current = { onSelect, onDismiss };
  });
  const selectDate = useCallback(
    (_event: unknown, date: Date) =>
      callbacks.current.onSelect(getLocalDay(createZonedTime(date.getTime(), timeZone))),
    [timeZone],
  );
  const dismissPicker = useCallback(() => callbacks.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accessibilityLabel={label}
      timeZoneName={timeZone}
      value={convertToDate(day, timeZone)}
      maximumDate={maxDay === undefined ? undefined : convertToDate(maxDay, timeZone)}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={selectDate}
      onDismiss={dismissPicker}
    />
  );
}
