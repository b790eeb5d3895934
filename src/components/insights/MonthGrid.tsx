import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/layout';
import {
  type CalendarDay,
  type CalendarMonth,
  splitIntoWeeks,
} from '../../domain/insights/calendarMonth';
import { formatCount } from '../../domain/text';
import { getWeekStartDay, WEEKDAYS } from '../../domain/time/calendar';
import { useDateFormatter, useToday } from '../../hooks/useEnvironment';
import { useSetting } from '../../hooks/useSettings';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { TapTarget } from '../common/TapTarget';
import { DayStatusMark } from './DayStatusMark';

function describeStatus({ status, attackCount }: CalendarDay): string {
  if (status === 'has_attacks') return formatCount(attackCount, 'attack');
  return status === 'attack_free' ? 'attack-free' : 'not logged';
}

function DayCell({ entry, dayOfMonth }: { entry: CalendarDay; dayOfMonth: number }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const { day, status } = entry;

  // After travel to the west, a day after today can have entries.
  if (day > today && status === 'not_logged') {
    return (
      <View aria-hidden style={[styles.day, styles.future]}>
        <AppText variant="shapeLabel" color="textSecondary" style={styles.futureNumber}>
          {dayOfMonth}
        </AppText>
      </View>
    );
  }
  return (
    <TapTarget
      testID="calendar-day"
      label={`${day === today ? 'Today, ' : ''}${formatDay(day, 'long')}, ${describeStatus(entry)}`}
      onPress={() => navigation.navigate('Day', { day })}
      style={[styles.day, status !== 'not_logged' && styles.logged, day === today && styles.today]}
    >
      <AppText variant="shapeLabel" color={day === today ? 'textAccent' : 'textPrimary'}>
        {dayOfMonth}
      </AppText>
      <DayStatusMark {...entry} />
    </TapTarget>
  );
}

export function MonthGrid({ month }: { month: CalendarMonth }): ReactElement {
  const styles = useStyles();
  const weekStart = useSetting('weekStart');
  const { formatDay } = useDateFormatter();
  const { startDay } = month.range;
  const firstWeekStartDay = getWeekStartDay(startDay, weekStart);

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((offset) => (
          <AppText
            key={offset}
            variant="micro"
            color="textSecondary"
            align="center"
            style={styles.column}
          >
            {formatDay(firstWeekStartDay + offset, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      {splitIntoWeeks(month, weekStart).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((entry, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {entry && <DayCell entry={entry} dayOfMonth={entry.day - startDay + 1} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { gap: SPACING.xs, marginHorizontal: -SPACING.sm },
  week: { flexDirection: 'row', gap: SPACING.xs },
  column: { flex: 1 },
  day: {
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs + BORDER_WIDTH,
    borderRadius: RADIUS.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
  },
  logged: { backgroundColor: colors.surfaceRaised, borderColor: colors.surfaceRaised },
  today: { borderColor: colors.chartMark },
  future: { minHeight: 0 },
  futureNumber: { fontWeight: '400' },
}));
