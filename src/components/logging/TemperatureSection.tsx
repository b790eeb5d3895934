import type { ReactElement } from 'react';

import type { Attack } from '../../domain/attack';
import { useAnswer, useFormState } from '../../hooks/logging/useAttackForm';
import type { TemperatureFormValues } from '../../hooks/temperature/usePlannedTemperature';
import { ReplacementWarning } from '../temperature/ReplacementWarning';
import { TemperatureFormCard } from '../temperature/TemperatureFormCard';

// These connect the temperature components to the open form.

interface TemperatureProps {
  storedAttack: Attack | null;
}

function useTemperatureValues(storedAttack: Attack | null): TemperatureFormValues {
  const [startedAt] = useAnswer('startedAt');
  const [manualTempC] = useAnswer('manualTempC');
  return { startedAt, storedAttack, manualTempC };
}

export function TemperatureSection({ storedAttack }: TemperatureProps): ReactElement {
  const changeAnswers = useFormState((state) => state.changeAnswers);
  return (
    <TemperatureFormCard
      {...useTemperatureValues(storedAttack)}
      onChange={(manualTempC) => changeAnswers({ manualTempC })}
    />
  );
}

export function TemperatureWarning({ storedAttack }: TemperatureProps): ReactElement {
  return <ReplacementWarning {...useTemperatureValues(storedAttack)} />;
}
