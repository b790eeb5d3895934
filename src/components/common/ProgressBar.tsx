import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface FractionBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Decorative: the adjacent text carries the value. */
export function FractionBar({ fraction, color = 'chartMark' }: FractionBarProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {fraction > 0 && (
        <View
          style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
        />
      )}
    </View>
  );
}

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={useStyles().progress}
    >
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
      <FractionBar fraction={fraction} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  progress: { gap: SPACING.sm },
  track: { height: SPACING.sm, borderRadius: RADIUS.round, backgroundColor: colors.surfaceRaised },
  fill: { minWidth: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.round },
}));
