import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackupRow } from '../../src/components/backup/BackupRow';
import { CheckInSettingsRows } from '../../src/components/checkIn/CheckInSettingsRows';
import { ListRow } from '../../src/components/common/ListRow';
import { RowGroup } from '../../src/components/common/RowGroup';
import { Screen } from '../../src/components/common/Screen';
import { ScreenTitle } from '../../src/components/common/ScreenTitle';
import { SectionHeader } from '../../src/components/common/SectionHeader';
import { AppLockRow } from '../../src/components/lock/AppLockRow';
import { AnalyticsRow } from '../../src/components/settings/AnalyticsRow';
import { ConditionTypeRow } from '../../src/components/settings/ConditionTypeRow';
import { DeleteAllButton } from '../../src/components/settings/DeleteAllButton';
import { DisclaimerCard } from '../../src/components/settings/DisclaimerCard';
import { DisplayRows } from '../../src/components/settings/DisplayRows';
import { LocationCaptureRow } from '../../src/components/temperature/LocationCaptureRow';
import { WatchStatusRow } from '../../src/components/watch/WatchStatusRow';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen isTab>
      <ScreenTitle title="Settings" />

      <SectionHeader title="Your diary" />
      <RowGroup>
        <ConditionTypeRow />
        <ListRow
          icon="medkit-outline"
          title="Medications"
          onPress={() => navigation.navigate('Medications')}
        />
        <ListRow
          icon="snow-outline"
          title="Triggers"
          onPress={() => navigation.navigate('Triggers')}
        />
      </RowGroup>

      <SectionHeader title="Logging" />
      <RowGroup>
        <LocationCaptureRow />
        <CheckInSettingsRows />
        <WatchStatusRow />
      </RowGroup>

      <SectionHeader title="Display" />
      <RowGroup>
        <DisplayRows />
      </RowGroup>

      <SectionHeader title="Privacy and data" />
      <RowGroup>
        <BackupRow />
        <AppLockRow />
        <AnalyticsRow />
      </RowGroup>

      <SectionHeader title="About Mitten" />
      <DisclaimerCard />
      <DeleteAllButton />
    </Screen>
  );
}
