import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface TemperatureSummaryProps {
  headline: string;
  explanation: string;
  hasReading?: boolean;
}

export function TemperatureSummary({
  headline,
  explanation,
  hasReading = false,
}: TemperatureSummaryProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <View style={styles.tile}>
          <Icon name="thermometer-outline" size="lg" color="temperature" />
        </View>
        <AppText
          aria-live="polite"
          variant={hasReading ? 'figure' : 'digit'}
          color={hasReading ? 'temperature' : 'textPrimary'}
        >
          {headline}
        </AppText>
      </View>
      <AppText variant="small" color="textSecondary">
        {explanation}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { gap: SPACING.sm },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
