import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { Card } from './Card';

/** A card of ListRow, SwitchRow and RowContainer children, with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}

/** One row of a RowGroup, with any content. */
export function RowContainer({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

// Every row draws a divider above itself, and the card clips the first one. A row component can
// therefore render any number of rows, or none.
const useStyles = createStylesHook((colors) => ({
  card: { paddingVertical: 0, overflow: 'hidden' },
  rows: { marginTop: -BORDER_WIDTH },
  row: { paddingVertical: SPACING.xs, borderTopWidth: BORDER_WIDTH, borderTopColor: colors.border },
}));
