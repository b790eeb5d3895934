import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Grid } from '../common/Grid';

export interface Figure {
  label: string;
  value: string;
  /** The count behind `value`. */
  basis?: string;
}

/** A card's secondary figures. */
export function FigureTiles({
  figures,
  columnCount = 2,
}: {
  figures: readonly Figure[];
  columnCount?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <Grid columnCount={columnCount}>
      {figures.map(({ label, value, basis }) => (
        <View key={label} accessible style={styles.tile}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="digit">{value}</AppText>
          {basis !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {basis}
            </AppText>
          )}
        </View>
      ))}
    </Grid>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
