import type { ReactElement } from 'react';

import type { Attack } from '../../domain/attack';
import { useAnswer } from '../../hooks/useAttackForm';
import { TemperatureFormCard } from '../temperature/TemperatureFormCard';

/** Connects the temperature card to the open form. */
export function TemperatureSection({
  storedAttack,
}: {
  storedAttack: Attack | null;
}): ReactElement {
  const [startedAt] = useAnswer('startedAt');
  const [manualTempC, setManualTempC] = useAnswer('manualTempC');
  return (
    <TemperatureFormCard
      startedAt={startedAt}
      storedAttack={storedAttack}
      manualTempC={manualTempC}
      onChange={setManualTempC}
    />
  );
}
