import type { ReactElement } from 'react';

import { stepTemperature } from '../../domain/capture/manualTemperature';
import { formatTemperature } from '../../domain/temperature';
import { useSetting } from '../../hooks/useSettings';
import { type Step, Stepper } from '../common/Stepper';

const STEPS: readonly Step[] = [
  { label: '−5', accessibilityLabel: '5 degrees colder', amount: -5 },
  { label: '−1', accessibilityLabel: '1 degree colder', amount: -1 },
  { label: '+1', accessibilityLabel: '1 degree warmer', amount: 1 },
  { label: '+5', accessibilityLabel: '5 degrees warmer', amount: 5 },
];

interface TemperatureStepperProps {
  tempC: number;
  onChange: (tempC: number) => void;
}

export function TemperatureStepper({ tempC, onChange }: TemperatureStepperProps): ReactElement {
  const unit = useSetting('unit');
  return (
    <Stepper
      valueText={formatTemperature(tempC, unit)}
      valueColor="temperature"
      steps={STEPS}
      onStep={(degreeCount) => onChange(stepTemperature(tempC, degreeCount, unit))}
    />
  );
}
