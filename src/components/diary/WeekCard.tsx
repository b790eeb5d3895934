import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatCount, formatInteger } from '../../domain/text';
import { useDateFormatter, useToday } from '../../hooks/useEnvironment';
import { createStylesHook } from '../../hooks/useTheme';
import type { DiaryOverview } from '../../services/diaryOverview';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

const MAX_BAR_HEIGHT = 44;
const MIN_SCALE_COUNT = 2;

export function WeekCard({ overview }: { overview: DiaryOverview }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const { weekDays, weekAttackCount, previousWeekAttackCount } = overview;
  const maxCount = Math.max(MIN_SCALE_COUNT, ...weekDays.map(({ attackCount }) => attackCount));
  const previousWeekText =
    previousWeekAttackCount === null ? '' : `${formatInteger(previousWeekAttackCount)} last week`;
  const totalLabel = `${formatCount(weekAttackCount, 'attack')} this week. ${previousWeekText}`;
  const chartLabel = weekDays
    .filter(({ day, attackCount }) => day <= today || attackCount > 0)
    .map(({ day, attackCount }) => `${formatDay(day, 'weekday')} ${attackCount}`)
    .join(', ');

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={totalLabel}>
        <AppText variant="small" color="textSecondary">
          This week
        </AppText>
        <View style={styles.total}>
          <AppText variant="figure">{formatInteger(weekAttackCount)}</AppText>
          <AppText variant="small" color="textSecondary">
            {weekAttackCount === 1 ? 'attack' : 'attacks'}
          </AppText>
        </View>
        {previousWeekText !== '' && (
          <AppText variant="caption" color="textSecondary">
            {previousWeekText}
          </AppText>
        )}
      </View>
      <View accessible role="img" aria-label={`Attacks by day: ${chartLabel}`} style={styles.chart}>
        {weekDays.map(({ day, attackCount }) => (
          <View key={day} style={styles.column}>
            <View
              style={[
                styles.bar,
                attackCount > 0 && styles.filledBar,
                { height: (MAX_BAR_HEIGHT * attackCount) / maxCount },
              ]}
            />
            <AppText
              variant="micro"
              color={day === today ? 'textPrimary' : 'textSecondary'}
              style={day === today && styles.today}
            >
              {formatDay(day, 'weekdayInitial')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  total: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  chart: {
    flexGrow: 1,
    flexBasis: 126,
    maxWidth: 176,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: {
    width: '66%',
    minHeight: SPACING.xs,
    borderRadius: SPACING.xs,
    backgroundColor: colors.figureFill,
  },
  filledBar: { backgroundColor: colors.chartMark },
  today: { fontWeight: '700', textDecorationLine: 'underline' },
}));
