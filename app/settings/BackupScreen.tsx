import type { ReactElement } from 'react';

import { BackupOverview } from '../../src/components/backup/BackupOverview';
import { BackupResult } from '../../src/components/backup/BackupResult';
import { ErrorCard } from '../../src/components/backup/ErrorCard';
import { JobProgressScreen } from '../../src/components/backup/JobProgressScreen';
import { Button } from '../../src/components/common/Button';
import { ListRow } from '../../src/components/common/ListRow';
import { NavigationBar } from '../../src/components/common/NavigationBar';
import { QueryView } from '../../src/components/common/QueryView';
import { RowGroup } from '../../src/components/common/RowGroup';
import { Screen } from '../../src/components/common/Screen';
import { useBackup } from '../../src/hooks/backup/useBackup';
import { useQuery } from '../../src/hooks/useQuery';
import { loadBackupStatus } from '../../src/services/backup/backupStatus';
import type { ScreenProps } from '../routes';

const TITLE = 'Backup';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const statusQuery = useQuery(loadBackupStatus);
  const { job, backup, createAction, shareAction, confirmAction } = useBackup(() =>
    navigation.goBack(),
  );
  const header = <NavigationBar title={TITLE} />;

  if (job.progress) {
    return (
      <JobProgressScreen
        screenTitle={TITLE}
        title="Creating your backup"
        verb="Adding"
        progress={job.progress}
        isCancelling={job.isCancelling}
        onCancel={job.cancel}
      />
    );
  }

  if (backup) {
    return (
      <Screen
        header={header}
        footer={
          <>
            <Button
              label="Save or share"
              icon="share-outline"
              isBusy={shareAction.isRunning}
              onPress={() => shareAction.run(backup)}
            />
            <Button
              label="I've saved it"
              icon="checkmark"
              variant="secondary"
              onPress={() => confirmAction.run(backup)}
            />
          </>
        }
      >
        <BackupResult summary={backup} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<Button label="Create backup" icon="archive-outline" onPress={createAction.run} />}
    >
      <ErrorCard message={job.errorMessage} />
      <QueryView query={statusQuery} subject="your diary" skeletonHeights={[176, 264, 72]}>
        {(status) => (
          <>
            <BackupOverview status={status} />
            <RowGroup>
              <ListRow
                icon="download-outline"
                title="Restore from a backup"
                description="Adds to your diary and deletes nothing"
                onPress={() => navigation.navigate('Restore')}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
