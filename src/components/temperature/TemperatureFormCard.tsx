import type { ReactElement } from 'react';

import {
  describePlannedCapture,
  describeTemperature,
} from '../../domain/capture/temperatureGuidance';
import { useCaptureAvailability } from '../../hooks/temperature/useCaptureAvailability';
import {
  type TemperatureFormValues,
  usePlannedTemperature,
} from '../../hooks/temperature/usePlannedTemperature';
import { useNow } from '../../hooks/useEnvironment';
import { useSetting } from '../../hooks/useSettings';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SystemSettingsButton } from '../common/SystemSettingsButton';
import { AllowLocationButton } from './AllowLocationButton';
import { ReplacementWarning } from './ReplacementWarning';
import { SetTemperatureButton } from './SetTemperatureButton';
import { TemperatureStepper } from './TemperatureStepper';
import { TemperatureSummary } from './TemperatureSummary';

interface TemperatureFormCardProps extends TemperatureFormValues {
  onChange: (manualTempC: number | null) => void;
}

/** Shows the temperature that saving the form would store. */
export function TemperatureFormCard({
  onChange,
  ...values
}: TemperatureFormCardProps): ReactElement {
  const { availability, permissionAction } = useCaptureAvailability();
  const unit = useSetting('unit');
  const nowMs = useNow().epochMs;
  const planned = usePlannedTemperature(values);
  const { startedAt, storedAttack, manualTempC } = values;

  if (manualTempC !== null) {
    return (
      <Card title="Outdoor temperature" detail="Set by you">
        <TemperatureStepper tempC={manualTempC} onChange={onChange} />
        <Button variant="plain" label="Remove temperature" onPress={() => onChange(null)} />
      </Card>
    );
  }

  const isRetained = planned === storedAttack?.temperature;
  const { action, ...summary } =
    !isRetained && planned.status === 'pending'
      ? describePlannedCapture(availability)
      : describeTemperature({ startedAt, temperature: planned }, { availability, unit, nowMs });

  return (
    <Card title="Outdoor temperature">
      <TemperatureSummary {...summary} hasReading={planned.tempC !== null} />
      <ReplacementWarning {...values} />
      {action === 'request_permission' && <AllowLocationButton action={permissionAction} />}
      {action === 'open_settings' && <SystemSettingsButton />}
      <SetTemperatureButton currentTempC={planned.tempC} onStart={onChange} />
    </Card>
  );
}
