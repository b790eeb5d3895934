import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, SPACING } from '../../constants/layout';
import { hasReportData, type ReportKind } from '../../domain/reports/report';
import { RANGE_CHOICE_LABELS, type RangeSelection } from '../../domain/reports/reportRange';
import { formatCount } from '../../domain/text';
import { isEmptyRange } from '../../domain/time/calendar';
import { useDateFormatter, useToday } from '../../hooks/useEnvironment';
import { createStylesHook } from '../../hooks/useTheme';
import type { RangePreview } from '../../services/reports/loadRangePreview';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ChoiceGrid } from '../common/ChoiceGrid';
import { DateField } from '../common/DateField';
import { InlineMessage } from '../common/InlineMessage';

interface RangeCardProps {
  kind: ReportKind;
  preview: RangePreview;
  onChange: (selection: RangeSelection) => void;
  /** Notices about the selected range. */
  children?: ReactNode;
}

export function RangeCard({ kind, preview, onChange, children }: RangeCardProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { formatRange } = useDateFormatter();
  const { choices, selectedChoice, range, attackCount } = preview;
  const isReversed = isEmptyRange(range);

  return (
    <Card title="Dates">
      <ChoiceGrid
        label="Date range"
        columnCount={2}
        values={choices}
        selectedValue={selectedChoice}
        getLabel={(choice) => RANGE_CHOICE_LABELS[choice]}
        onSelect={(choice) => onChange(choice === 'custom' ? { choice, range } : { choice })}
      />
      {selectedChoice === 'custom' && (
        <View style={styles.fields}>
          <DateField
            label="From"
            day={range.startDay}
            maxDay={today}
            onChange={(startDay) => onChange({ choice: 'custom', range: { ...range, startDay } })}
          />
          <DateField
            label="To"
            day={range.endDay}
            maxDay={today}
            errorMessage={
              isReversed ? 'The end date is before the start date. Change one of them.' : undefined
            }
            onChange={(endDay) => onChange({ choice: 'custom', range: { ...range, endDay } })}
          />
        </View>
      )}
      {!isReversed && (
        <View accessible style={styles.result}>
          <AppText aria-live="polite" variant="heading">
            {formatCount(attackCount, 'attack')}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {formatRange(range)}
          </AppText>
        </View>
      )}
      {!isReversed && !hasReportData(kind, preview) && (
        <InlineMessage tone="error" message="No attacks on these dates. Choose a longer range." />
      )}
      {children}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  fields: { gap: SPACING.sm },
  result: { paddingTop: SPACING.md, borderTopWidth: BORDER_WIDTH, borderTopColor: colors.border },
}));
