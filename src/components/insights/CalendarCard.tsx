import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { CalendarMonth, DayStatus } from '../../domain/insights/calendarMonth';
import { sumBy } from '../../domain/math';
import { formatCount } from '../../domain/text';
import { useCalendar } from '../../hooks/insights/useCalendar';
import { useDateFormatter } from '../../hooks/useEnvironment';
import { useSetting } from '../../hooks/useSettings';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { QueryView } from '../common/QueryView';
import { DayStatusMark } from './DayStatusMark';
import { MonthGrid } from './MonthGrid';

const SKELETON_HEIGHTS = [420];

const LEGEND: readonly { status: DayStatus; label: string }[] = [
  { status: 'has_attacks', label: 'Attacks' },
  { status: 'attack_free', label: 'Attack-free' },
  { status: 'not_logged', label: 'Not logged' },
];

function describeMonth({ days }: CalendarMonth): string {
  const attackDays = days.filter(({ status }) => status === 'has_attacks');
  if (attackDays.length === 0) return 'No attacks logged';
  const attackCount = sumBy(attackDays, (day) => day.attackCount);
  return `${formatCount(attackCount, 'attack')} on ${formatCount(attackDays.length, 'day')}`;
}

function Legend({ month }: { month: CalendarMonth }): ReactElement {
  const canBeAttackFree =
    useSetting('dailyScoreOn') || month.days.some(({ status }) => status === 'attack_free');
  return (
    <View style={styles.legend}>
      {LEGEND.filter(({ status }) => status !== 'attack_free' || canBeAttackFree).map(
        ({ status, label }) => (
          <View key={status} style={styles.legendItem}>
            <DayStatusMark status={status} attackCount={2} />
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        ),
      )}
    </View>
  );
}

/** A month of the diary. It does not follow the range picker. */
export function CalendarCard(): ReactElement {
  const { query, monthOffset, setMonthOffset } = useCalendar();
  const { formatDay } = useDateFormatter();
  return (
    <QueryView query={query} subject="the calendar" skeletonHeights={SKELETON_HEIGHTS}>
      {(month) => (
        <Card>
          <View style={styles.header}>
            <IconButton
              label="Previous month"
              icon="chevron-back"
              isFilled
              onPress={() => setMonthOffset(monthOffset - 1)}
            />
            <View style={styles.titles}>
              <AppText role="heading" aria-live="polite" variant="barTitle" align="center">
                {formatDay(month.range.startDay, 'monthYear')}
              </AppText>
              <AppText variant="caption" color="textSecondary" align="center">
                {describeMonth(month)}
              </AppText>
            </View>
            <IconButton
              label="Next month"
              icon="chevron-forward"
              isFilled
              isDisabled={monthOffset === 0}
              onPress={() => setMonthOffset(monthOffset + 1)}
            />
          </View>
          <MonthGrid month={month} />
          <Legend month={month} />
          {monthOffset < -1 && (
            <Button label="Back to this month" variant="plain" onPress={() => setMonthOffset(0)} />
          )}
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  titles: { flex: 1, paddingTop: SPACING.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
