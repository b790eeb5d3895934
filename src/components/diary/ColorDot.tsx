import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SKIN_COLORS } from '../../constants/colors';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../constants/layout';
import type { AttackColor } from '../../domain/attack';
import { createStylesHook } from '../../hooks/useTheme';

export function ColorDot({ color }: { color: AttackColor }): ReactElement | null {
  const styles = useStyles();
  if (color === 'none_noticed') return null;
  return <View style={[styles.dot, { backgroundColor: SKIN_COLORS[color] }]} />;
}

const useStyles = createStylesHook((colors) => ({
  dot: {
    width: SPACING.md,
    height: SPACING.md,
    borderRadius: RADIUS.round,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
  },
}));
