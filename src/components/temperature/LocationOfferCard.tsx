import type { ReactElement } from 'react';

import { PERMISSION_OFFER, PERMISSION_RATIONALE } from '../../domain/capture/temperatureGuidance';
import { useCaptureAvailability } from '../../hooks/temperature/useCaptureAvailability';
import { useUpdateSettings } from '../../hooks/useSettings';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Grid } from '../common/Grid';
import { AllowLocationButton } from './AllowLocationButton';
import { TemperatureSummary } from './TemperatureSummary';

/** Makes the offer on the Diary, because a user can save without reaching the form's last card. */
export function LocationOfferCard(): ReactElement | null {
  const { availability, permissionAction } = useCaptureAvailability();
  const updateSettings = useUpdateSettings();
  if (availability !== 'undetermined') return null;
  return (
    <Card title="Outdoor temperature">
      <TemperatureSummary headline={PERMISSION_OFFER} explanation={PERMISSION_RATIONALE} />
      <Grid columnCount={2}>
        <AllowLocationButton action={permissionAction} />
        <Button
          variant="plain"
          label="No thanks"
          onPress={() => updateSettings({ locationOn: false })}
        />
      </Grid>
    </Card>
  );
}
