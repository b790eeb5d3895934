import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSeverityColor } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

interface SeverityTileProps {
  severity: number | null;
  isLarge?: boolean;
}

export function SeverityTile({ severity, isLarge = false }: SeverityTileProps): ReactElement {
  const colors = useColors();
  const backgroundColor = severity === null ? colors.surfaceRaised : getSeverityColor(severity);
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor }]}>
      <AppText
        variant={isLarge ? 'screenTitle' : 'heading'}
        color={severity === null ? 'textSecondary' : 'onSelectedFill'}
      >
        {severity ?? '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  large: { width: 64, height: 64, borderRadius: RADIUS.card },
});
