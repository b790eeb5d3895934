import type { ReactElement } from 'react';

import { type AttackTemperature, formatTemperature } from '../../domain/temperature';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSettings';
import { Badge } from '../common/Badge';

export function TemperatureChip({
  temperature: { status, tempC },
}: {
  temperature: AttackTemperature;
}): ReactElement | null {
  const unit = useSetting('unit');
  const isLocationOn = useSetting('locationOn');
  const hasSource = useServices().temperatureSource !== null;

  if (tempC !== null) return <Badge label={formatTemperature(tempC, unit)} color="temperature" />;
  // Without automatic capture, a missing reading is the normal case.
  if (status === 'off' || !isLocationOn || !hasSource) return null;
  return (
    <Badge icon="thermometer-outline" label={status === 'pending' ? 'Pending' : 'Not captured'} />
  );
}
