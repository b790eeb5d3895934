import type { ReactElement } from 'react';

import { type AttackTemperature, formatTemperature } from '../../domain/temperature';
import { useIsCaptureEnabled } from '../../hooks/temperature/useCaptureAvailability';
import { useSetting } from '../../hooks/useSettings';
import { Badge } from '../common/Badge';

export function TemperatureChip({
  temperature: { status, tempC },
}: {
  temperature: AttackTemperature;
}): ReactElement | null {
  const unit = useSetting('unit');
  const isCaptureEnabled = useIsCaptureEnabled();

  if (tempC !== null) {
    return (
      <Badge
        icon="thermometer-outline"
        label={formatTemperature(tempC, unit)}
        color="temperature"
      />
    );
  }
  // Without automatic capture, a missing reading is the normal case.
  if (status === 'off' || !isCaptureEnabled) return null;
  return (
    <Badge icon="thermometer-outline" label={status === 'pending' ? 'Pending' : 'Not captured'} />
  );
}
