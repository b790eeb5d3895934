import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import type { Distribution } from '../../domain/insights/statistics';
import { formatInteger } from '../../domain/text';
import { AppText } from '../common/AppText';
import { FractionBar } from '../common/ProgressBar';

export interface BarRow {
  label: string;
  value: string;
  /** The counts behind `value`. */
  basis?: string;
  /** From 0 to 1. */
  fraction: number;
}

/** Each bar is a share of the attacks that answered. */
export function createCountRows<Value>(
  { counts, sampleCount }: Distribution<Value>,
  getLabel: (value: Value) => string,
): BarRow[] {
  return counts.map(({ value, count }) => ({
    label: getLabel(value),
    value: formatInteger(count),
    fraction: count / sampleCount,
  }));
}

export function BarList({
  rows,
  color,
}: {
  rows: readonly BarRow[];
  color?: ColorName;
}): ReactElement {
  return (
    <View style={styles.list}>
      {rows.map(({ label, value, basis, fraction }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={[label, value, basis].filter(Boolean).join(', ')}
          style={styles.row}
        >
          <View style={styles.texts}>
            <View style={styles.labels}>
              <AppText variant="small">{label}</AppText>
              {basis !== undefined && (
                <AppText variant="caption" color="textSecondary">
                  {basis}
                </AppText>
              )}
            </View>
            <AppText variant="smallStrong" style={styles.value}>
              {value}
            </AppText>
          </View>
          <FractionBar fraction={fraction} color={color} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { gap: SPACING.xs },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  value: { flexShrink: 0 },
});
