import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import {
  PERMISSION_DENIED_MESSAGE,
  PERMISSION_RATIONALE,
} from '../../domain/capture/temperatureGuidance';
import { useCaptureAvailability } from '../../hooks/temperature/useCaptureAvailability';
import { useUpdateSettings } from '../../hooks/useSettings';
import { InlineMessage } from '../common/InlineMessage';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { SystemSettingsButton } from '../common/SystemSettingsButton';
import { AllowLocationButton } from './AllowLocationButton';

export function LocationCaptureRow(): ReactElement {
  const { availability, permissionAction } = useCaptureAvailability();
  const updateSettings = useUpdateSettings();

  if (availability === 'unavailable') {
    return (
      <ListRow
        icon="thermometer-outline"
        title="Automatic temperature"
        description="Not available in this version. You can set the temperature yourself on any attack."
      />
    );
  }

  return (
    <>
      <SwitchRow
        icon="thermometer-outline"
        title="Location capture"
        description={PERMISSION_RATIONALE}
        isOn={availability !== 'off'}
        onChange={(locationOn) => updateSettings({ locationOn })}
      />
      {availability === 'undetermined' && (
        <View style={styles.permission}>
          <AllowLocationButton action={permissionAction} />
        </View>
      )}
      {availability === 'denied' && (
        <View style={styles.permission}>
          <InlineMessage message={PERMISSION_DENIED_MESSAGE} />
          <SystemSettingsButton />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  permission: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
