import type { ReactElement } from 'react';

import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { ListRow } from '../../src/components/common/ListRow';
import { NavigationBar } from '../../src/components/common/NavigationBar';
import { RowGroup } from '../../src/components/common/RowGroup';
import { Screen } from '../../src/components/common/Screen';
import { ScreenTitle } from '../../src/components/common/ScreenTitle';
import { SectionHeader } from '../../src/components/common/SectionHeader';
import { ConditionTypePicker } from '../../src/components/settings/ConditionTypePicker';
import { useSetting, useUpdateSettings } from '../../src/hooks/useSettings';
import type { ScreenProps } from '../routes';

export function ConditionTypeScreen({ navigation }: ScreenProps<'ConditionType'>): ReactElement {
  const hasChoice = useSetting('conditionType') !== null;
  const updateSettings = useUpdateSettings();
  return (
    <Screen
      header={<NavigationBar />}
      footer={
        <Button
          label={hasChoice ? 'Continue' : 'Skip for now'}
          onPress={() => updateSettings({ disclaimerAccepted: true })}
        />
      }
    >
      <ScreenTitle title="Which type of Raynaud's do you have?" />
      <AppText color="textSecondary">
        This is optional. It appears on your reports, and you can change it in Settings.
      </AppText>
      <ConditionTypePicker />
      <SectionHeader title="Used Mitten before?" />
      <RowGroup>
        <ListRow
          icon="download-outline"
          title="Restore from a backup"
          onPress={() => navigation.navigate('Restore')}
        />
      </RowGroup>
    </Screen>
  );
}
