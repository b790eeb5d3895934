import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { Chip } from './Chip';

export interface Step {
  /** "−1 h" */
  label: string;
  /** "1 hour earlier" */
  accessibilityLabel: string;
  amount: number;
}

interface StepperProps {
  valueText: string;
  valueColor?: ColorName;
  steps: readonly Step[];
  onStep: (amount: number) => void;
}

/** A large value above a row of buttons that change it. */
export function Stepper({ valueText, valueColor, steps, onStep }: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <AppText variant="figure" color={valueColor} align="center" aria-live="polite">
        {valueText}
      </AppText>
      <View style={styles.steps}>
        {steps.map(({ amount, ...labels }) => (
          <Chip key={amount} role="button" {...labels} onPress={() => onStep(amount)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: SPACING.md },
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
