import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import type { EpochDay } from '../../domain/time/calendar';
import { useDateFormatter, useToday } from '../../hooks/useEnvironment';
import { useServices } from '../../hooks/useServices';
import { createStylesHook, useColors, useThemeScheme } from '../../hooks/useTheme';
import { IconButton } from './IconButton';
import { InlineMessage } from './InlineMessage';
import { RowContent } from './ListRow';
import { TapTarget } from './TapTarget';

interface DateFieldProps {
  label: string;
  day: EpochDay | null;
  maxDay?: EpochDay;
  errorMessage?: string;
  onChange: (day: EpochDay) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

/** A date that opens the platform's calendar when tapped. */
export function DateField({
  label,
  day,
  maxDay,
  errorMessage,
  onChange,
  onClear,
}: DateFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useThemeScheme();
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const { DatePicker } = useServices();
  const [picker, setPicker] = useState<{ wasEmpty: boolean } | null>(null);
  const valueText = day === null ? 'Not set' : formatDay(day, 'dayMonthYear');

  function togglePicker(): void {
    Keyboard.dismiss();
    // The iOS calendar reports no tap on its preselected day, so an empty field takes that day.
    if (day === null) onChange(today);
    setPicker(picker ? null : { wasEmpty: day === null });
  }

  function selectDay(selectedDay: EpochDay): void {
    setPicker(null);
    onChange(selectedDay);
  }

  function clearDay(): void {
    setPicker(null);
    onClear?.();
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <TapTarget label={`${label}, ${valueText}`} onPress={togglePicker} style={styles.button}>
          <RowContent icon="calendar-outline" title={label} value={valueText} />
        </TapTarget>
        {onClear && day !== null && (
          <IconButton
            label={`Clear ${label.toLowerCase()}`}
            icon="close-circle"
            color="textSecondary"
            onPress={clearDay}
          />
        )}
      </View>
      {picker && day !== null && (
        <DatePicker
          label={label}
          day={day}
          maxDay={maxDay}
          colorScheme={colorScheme}
          accentColor={colors.chartMark}
          onSelect={selectDay}
          onDismiss={picker.wasEmpty ? clearDay : () => setPicker(null)}
        />
      )}
      {errorMessage !== undefined && <InlineMessage tone="error" message={errorMessage} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
  button: { flex: 1, minHeight: BUTTON_HEIGHT, paddingHorizontal: SPACING.md },
}));
