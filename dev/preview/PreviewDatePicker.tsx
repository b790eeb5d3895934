import type { ChangeEvent, CSSProperties, ReactElement } from 'react';

import { THEME_COLORS } from '../../src/constants/colors';
import { formatIsoDate, parseIsoDate } from '../../src/domain/time/calendar';
import type { DatePickerProps } from '../../src/services/ports/datePicker';

/** Rejects the years that the input reports while the user is still typing one. */
const MIN_DATE = '1900-01-01';

export function PreviewDatePicker({
  label,
  day,
  maxDay,
  colorScheme,
  accentColor,
  onSelect,
}: DatePickerProps): ReactElement {
  const colors = THEME_COLORS[colorScheme];

  function selectValidDate({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.validity.valid) onSelect(parseIsoDate(target.value));
  }

  return (
    <input
      type="date"
      required
      aria-label={label}
      defaultValue={formatIsoDate(day)}
      min={MIN_DATE}
      max={maxDay === undefined ? '9999-12-31' : formatIsoDate(maxDay)}
      onChange={selectValidDate}
      style={{
        ...inputStyle,
        colorScheme,
        borderColor: accentColor,
        color: colors.textPrimary,
        backgroundColor: colors.surfaceRaised,
      }}
    />
  );
}

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 56,
  paddingInline: 16,
  borderStyle: 'solid',
  borderWidth: 1,
  borderRadius: 14,
  fontFamily: 'inherit',
  fontSize: 16,
};
