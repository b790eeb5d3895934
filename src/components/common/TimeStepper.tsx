import type { ReactElement } from 'react';

import { calculateModulo } from '../../domain/math';
import { MINUTES_PER_DAY } from '../../domain/time/calendar';
import { useDateFormatter } from '../../hooks/useEnvironment';
import { type Step, Stepper } from './Stepper';

const STEPS: readonly Step[] = [
  { label: '−1 h', accessibilityLabel: '1 hour earlier', amount: -60 },
  { label: '−5 m', accessibilityLabel: '5 minutes earlier', amount: -5 },
  { label: '+5 m', accessibilityLabel: '5 minutes later', amount: 5 },
  { label: '+1 h', accessibilityLabel: '1 hour later', amount: 60 },
];

interface TimeStepperProps {
  minuteOfDay: number;
  /** `dayShift` is −1 or 1 when the step crosses midnight, and 0 otherwise. */
  onChange: (minuteOfDay: number, dayShift: number) => void;
}

/** Sets a clock time by taps, because the platform's time wheel needs a drag. */
export function TimeStepper({ minuteOfDay, onChange }: TimeStepperProps): ReactElement {
  const { formatMinuteOfDay } = useDateFormatter();

  function applyStep(amount: number): void {
    const minuteCount = minuteOfDay + amount;
    onChange(
      calculateModulo(minuteCount, MINUTES_PER_DAY),
      Math.floor(minuteCount / MINUTES_PER_DAY),
    );
  }

  return <Stepper valueText={formatMinuteOfDay(minuteOfDay)} steps={STEPS} onStep={applyStep} />;
}
