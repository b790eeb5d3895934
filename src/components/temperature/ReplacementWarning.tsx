import type { ReactElement } from 'react';

import { formatReplacementWarning } from '../../domain/capture/temperatureGuidance';
import {
  type TemperatureFormValues,
  usePlannedTemperature,
} from '../../hooks/temperature/usePlannedTemperature';
import { useSetting } from '../../hooks/useSettings';
import { InlineMessage } from '../common/InlineMessage';

/** Appears when the form's start time would discard the stored reading. */
export function ReplacementWarning(values: TemperatureFormValues): ReactElement | null {
  const unit = useSetting('unit');
  const planned = usePlannedTemperature(values);
  const stored = values.storedAttack?.temperature;
  if (stored?.status !== 'captured' || stored.tempC === null || planned.tempC !== null) return null;
  return <InlineMessage message={formatReplacementWarning(stored.tempC, planned, unit)} />;
}
