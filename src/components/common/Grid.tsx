import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';

interface GridProps {
  /** Without it, each cell has the width of its content. */
  columnCount?: number;
  /** Makes the grid a radio group with this accessible name. */
  radioGroupLabel?: string;
  children: ReactNode;
}

/** Equal columns. A cell whose content needs more room widens, and the row wraps. */
export function Grid({ columnCount, radioGroupLabel, children }: GridProps): ReactElement {
  // Rounding down keeps 3 columns from exceeding 100%.
  const columnStyle = columnCount !== undefined && {
    flexGrow: 1,
    minWidth: `${Math.floor(1000 / columnCount) / 10}%` as const,
  };
  return (
    <View
      role={radioGroupLabel === undefined ? undefined : 'radiogroup'}
      aria-label={radioGroupLabel}
      style={styles.grid}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, columnStyle]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { maxWidth: '100%', padding: SPACING.xs },
});
