import { type ReactElement, useState } from 'react';

import { PERMISSION_OFFER, PERMISSION_RATIONALE } from '../../domain/capture/temperatureGuidance';
import { useCaptureAvailability } from '../../hooks/temperature/useCaptureAvailability';
import { useUpdateSettings } from '../../hooks/useSettings';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { AllowLocationButton } from './AllowLocationButton';
import { TemperatureSummary } from './TemperatureSummary';

/**
 * Makes the offer on the Diary, because a user can save without reaching the form's last card. It
 * is one row, so that the attack just saved stays in view below it.
 */
export function LocationOfferCard(): ReactElement | null {
  const { availability, permissionAction } = useCaptureAvailability();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function declineOffer(): void {
    setIsSheetOpen(false);
    updateSettings({ locationOn: false });
  }

  if (availability !== 'undetermined') return null;
  return (
    <RowGroup>
      <ListRow
        icon="thermometer-outline"
        title="Add the outdoor temperature"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Outdoor temperature" onClose={() => setIsSheetOpen(false)}>
          <TemperatureSummary headline={PERMISSION_OFFER} explanation={PERMISSION_RATIONALE} />
          <AllowLocationButton action={permissionAction} />
          <Button variant="plain" label="No thanks" onPress={declineOffer} />
        </Sheet>
      )}
    </RowGroup>
  );
}
