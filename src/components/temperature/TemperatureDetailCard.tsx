import { type ReactElement, useState } from 'react';

import type { Attack } from '../../domain/attack';
import { describeTemperature } from '../../domain/capture/temperatureGuidance';
import { useCaptureAvailability } from '../../hooks/temperature/useCaptureAvailability';
import { useNow } from '../../hooks/useEnvironment';
import { useSetting } from '../../hooks/useSettings';
import { Card } from '../common/Card';
import { SystemSettingsButton } from '../common/SystemSettingsButton';
import { AllowLocationButton } from './AllowLocationButton';
import { RetryTemperatureButton } from './RetryTemperatureButton';
import { SetTemperatureButton } from './SetTemperatureButton';
import { TemperatureSheet } from './TemperatureSheet';
import { TemperatureSummary } from './TemperatureSummary';

export function TemperatureDetailCard({ attack }: { attack: Attack }): ReactElement {
  const { availability, permissionAction } = useCaptureAvailability();
  const unit = useSetting('unit');
  const nowMs = useNow().epochMs;
  const [sheetTempC, setSheetTempC] = useState<number | null>(null);
  const { tempC } = attack.temperature;
  const { action, ...summary } = describeTemperature(attack, { availability, unit, nowMs });

  return (
    <>
      <Card title="Outdoor temperature">
        <TemperatureSummary {...summary} hasReading={tempC !== null} />
        {action === 'request_permission' && <AllowLocationButton action={permissionAction} />}
        {action === 'open_settings' && <SystemSettingsButton />}
        {action === 'retry' && <RetryTemperatureButton attackId={attack.id} />}
        <SetTemperatureButton currentTempC={tempC} onStart={setSheetTempC} />
      </Card>
      {sheetTempC !== null && (
        <TemperatureSheet
          attack={attack}
          initialTempC={sheetTempC}
          onClose={() => setSheetTempC(null)}
        />
      )}
    </>
  );
}
