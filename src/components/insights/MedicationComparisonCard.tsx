import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, SPACING } from '../../constants/layout';
import {
  type ComparisonCell,
  DAILY_SCORE_LABEL,
  listComparisonRows,
} from '../../domain/insights/figures';
import { describeComparison } from '../../domain/insights/findings';
import type { MedicationComparison } from '../../domain/insights/insights';
import { formatMedication } from '../../domain/medication';
import { useDateFormatter } from '../../hooks/useEnvironment';
import { useSetting } from '../../hooks/useSettings';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Finding } from './InsightCard';

const MIN_LABEL_WIDTH = 96;
const MIN_CELLS_WIDTH = 190;

function Cell({ value, basis }: ComparisonCell): ReactElement {
  return (
    <View style={useStyles().cell}>
      <AppText variant="digit">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {basis}
      </AppText>
    </View>
  );
}

/** On a narrow screen, the cells wrap below the label. */
function Columns({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      <View style={styles.label}>{label && <AppText variant="small">{label}</AppText>}</View>
      <View style={styles.cells}>{children}</View>
    </View>
  );
}

export function MedicationComparisonCard({
  comparison,
}: {
  comparison: MedicationComparison;
}): ReactElement {
  const styles = useStyles();
  const { formatDay } = useDateFormatter();
  const isDailyScoreOn = useSetting('dailyScoreOn');
  const rows = listComparisonRows(comparison, useSetting('unit')).filter(
    ({ label }) => isDailyScoreOn || label !== DAILY_SCORE_LABEL,
  );

  return (
    <Card
      title={formatMedication(comparison.medication)}
      detail={`Started ${formatDay(comparison.after.range.startDay, 'dayMonthYear')}`}
    >
      <Finding text={describeComparison(comparison)} />
      <View style={styles.table}>
        <View aria-hidden>
          <Columns>
            {['Before', 'After'].map((heading) => (
              <AppText key={heading} variant="smallStrong" color="textAccent" style={styles.cell}>
                {heading}
              </AppText>
            ))}
          </Columns>
        </View>
        {rows.map(({ label, before, after }) => (
          <View
            key={label}
            accessible
            role="img"
            aria-label={`${label}. Before: ${before.value}, ${before.basis}. After: ${after.value}, ${after.basis}.`}
            style={styles.row}
          >
            <Columns label={label}>
              <Cell {...before} />
              <Cell {...after} />
            </Columns>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        These are averages. The weather and much else change too, so they can't show a cause.
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  table: { gap: SPACING.sm },
  row: { paddingTop: SPACING.sm, borderTopWidth: BORDER_WIDTH, borderTopColor: colors.border },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexGrow: 1, flexBasis: MIN_LABEL_WIDTH },
  cells: { flexGrow: 1, flexBasis: MIN_CELLS_WIDTH, flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
}));
