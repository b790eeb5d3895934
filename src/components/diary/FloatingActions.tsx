import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import { Grid } from '../common/Grid';

interface FloatingActionsProps {
  children: ReactNode;
  onHeightChange: (height: number) => void;
}

/** Buttons over the end of a list, which fades out behind them. */
export function FloatingActions({ children, onHeightChange }: FloatingActionsProps): ReactElement {
  const styles = useStyles();
  const { background } = useColors();
  return (
    <View
      style={styles.container}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />
      <View style={styles.buttons}>
        <Grid columnCount={2}>{children}</Grid>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  fade: { height: SPACING.xl },
  buttons: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    backgroundColor: colors.background,
  },
}));
