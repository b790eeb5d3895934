import type { ReactElement } from 'react';

import { ErrorCard } from '../../src/components/backup/ErrorCard';
import { JobProgressScreen } from '../../src/components/backup/JobProgressScreen';
import { RestoreChanges } from '../../src/components/backup/RestoreChanges';
import { RestoreIntro } from '../../src/components/backup/RestoreIntro';
import { RestorePreview } from '../../src/components/backup/RestorePreview';
import { Button } from '../../src/components/common/Button';
import { EmptyState } from '../../src/components/common/EmptyState';
import { NavigationBar } from '../../src/components/common/NavigationBar';
import { Screen } from '../../src/components/common/Screen';
import { listRestoreChanges } from '../../src/domain/backup/summaryText';
import { useRestore } from '../../src/hooks/backup/useRestore';
import { useSetting, useUpdateSettings } from '../../src/hooks/useSettings';
import type { ScreenProps } from '../routes';

const TITLE = 'Restore';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactElement {
  const { inspectJob, mergeJob, chosenBackup, result, chooseAction, mergeAction } = useRestore();
  const isFirstRun = !useSetting('disclaimerAccepted');
  const updateSettings = useUpdateSettings();
  const header = <NavigationBar title={TITLE} />;

  function openDiary(): void {
    // On first run, the user passed the disclaimer on the way to this screen.
    if (isFirstRun) updateSettings({ disclaimerAccepted: true });
    else navigation.popTo('Tabs', { screen: 'Diary' });
  }

  const runningJob = inspectJob.progress ? inspectJob : mergeJob;
  if (runningJob.progress) {
    const isInspecting = runningJob === inspectJob;
    return (
      <JobProgressScreen
        screenTitle={TITLE}
        title={isInspecting ? 'Checking the backup' : 'Restoring your diary'}
        verb={isInspecting ? 'Checking' : 'Restoring'}
        progress={runningJob.progress}
        isCancelling={runningJob.isCancelling}
        onCancel={runningJob.cancel}
      />
    );
  }

  if (result) {
    return (
      <Screen header={header} footer={<Button label="Open diary" onPress={openDiary} />}>
        <EmptyState
          icon="checkmark-circle-outline"
          title="Your diary is restored"
          message="Keep the backup file somewhere safe."
        >
          <RestoreChanges summary={result} isApplied />
        </EmptyState>
      </Screen>
    );
  }

  const createChooseButton = (label: string, variant?: 'plain'): ReactElement => (
    <Button
      label={label}
      variant={variant}
      isBusy={chooseAction.isRunning}
      onPress={chooseAction.run}
    />
  );

  if (!chosenBackup) {
    const { errorMessage } = inspectJob;
    return (
      <Screen
        header={header}
        footer={createChooseButton(
          errorMessage === null ? 'Choose backup file' : 'Choose another file',
        )}
      >
        <RestoreIntro errorMessage={errorMessage} />
      </Screen>
    );
  }

  const hasChanges = listRestoreChanges(chosenBackup.backup.expectedSummary).length > 0;
  return (
    <Screen
      header={header}
      footer={
        hasChanges ? (
          <Button
            label="Restore"
            icon="download-outline"
            isDisabled={chooseAction.isRunning}
            onPress={() => mergeAction.run(chosenBackup)}
          />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )
      }
    >
      <ErrorCard message={mergeJob.errorMessage} />
      <RestorePreview {...chosenBackup} />
      {createChooseButton('Choose another file', 'plain')}
    </Screen>
  );
}
