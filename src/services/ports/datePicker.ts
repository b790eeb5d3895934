import type { ComponentType } from 'react';

import type { EpochDay } from '../../domain/time/calendar';

export interface DatePickerProps {
  label: string;
  day: EpochDay;
  maxDay?: EpochDay;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onSelect: (day: EpochDay) => void;
  onDismiss: () => void;
}

/** Mounted while the user chooses a date: an inline calendar on iOS, a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
