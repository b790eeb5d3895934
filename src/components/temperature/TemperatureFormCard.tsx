import type { ReactElement } from 'react';

import type { Attack } from '../../domain/attack';
import { planTemperature } from '../../domain/capturePlan';
import {
  describePlannedCapture,
  describeTemperature,
  formatReplacementWarning,
} from '../../domain/temperatureGuidance';
import type { ZonedTime } from '../../domain/time/zonedTime';
import { useCaptureAvailability } from '../../hooks/useCaptureAvailability';
import { useNow } from '../../hooks/useEnvironment';
import { useSetting } from '../../hooks/useSettings';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { InlineMessage } from '../common/InlineMessage';
import { SystemSettingsButton } from '../common/SystemSettingsButton';
import { AllowLocationButton } from './AllowLocationButton';
import { SetTemperatureButton } from './SetTemperatureButton';
import { TemperatureStepper } from './TemperatureStepper';
import { TemperatureSummary } from './TemperatureSummary';

interface TemperatureFormCardProps {
  startedAt: ZonedTime;
  storedAttack: Attack | null;
  manualTempC: number | null;
  onChange: (manualTempC: number | null) => void;
}

/** Shows the temperature that saving the form would store. */
export function TemperatureFormCard({
  startedAt,
  storedAttack,
  manualTempC,
  onChange,
}: TemperatureFormCardProps): ReactElement {
  const { availability, permissionAction } = useCaptureAvailability();
  const unit = useSetting('unit');
  const nowMs = useNow().epochMs;

  if (manualTempC !== null) {
    return (
      <Card title="Outdoor temperature" detail="Set by you">
        <TemperatureStepper tempC={manualTempC} onChange={onChange} />
        <Button variant="plain" label="Remove temperature" onPress={() => onChange(null)} />
      </Card>
    );
  }

  const isCaptureEnabled = availability !== 'unavailable' && availability !== 'off';
  const planned = planTemperature({ startedAt, manualTempC }, storedAttack, {
    nowMs,
    isCaptureEnabled,
  });
  const stored = storedAttack?.temperature;
  const isReplanned = planned !== stored;
  const replacedTempC = isReplanned && stored?.status === 'captured' ? stored.tempC : null;
  const { action, ...summary } =
    isReplanned && planned.status === 'pending'
      ? describePlannedCapture(availability)
      : describeTemperature({ startedAt, temperature: planned }, { availability, unit, nowMs });

  return (
    <Card title="Outdoor temperature">
      <TemperatureSummary {...summary} hasReading={planned.tempC !== null} />
      {replacedTempC !== null && (
        <InlineMessage message={formatReplacementWarning(replacedTempC, planned, unit)} />
      )}
      {action === 'request_permission' && <AllowLocationButton action={permissionAction} />}
      {action === 'open_settings' && <SystemSettingsButton />}
      <SetTemperatureButton currentTempC={planned.tempC} onStart={onChange} />
    </Card>
  );
}
