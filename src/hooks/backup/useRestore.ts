import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { RestoreSummary } from '../../domain/backup/restoreSummary';
import { inspectBackup, type InspectedBackup } from '../../services/backup/inspectBackup';
import { mergeBackup } from '../../services/backup/restoreBackup';
import type { PickedFile } from '../../services/ports/files';
import { type Action, useAction } from '../useAction';
import { useTrackEvent } from '../useAnalytics';
import { useServices } from '../useServices';
import { type BackupJob, useBackupJob } from './useBackupJob';

export interface ChosenBackup {
  file: PickedFile;
  backup: InspectedBackup;
}

export interface RestoreFlow {
  inspectJob: BackupJob;
  mergeJob: BackupJob;
  /** Set from a successful inspection until the merge has committed. */
  chosenBackup: ChosenBackup | null;
  result: RestoreSummary | null;
  chooseAction: Action<[]>;
  mergeAction: Action<[ChosenBackup]>;
}

export function useRestore(): RestoreFlow {
  const navigation = useNavigation();
  const services = useServices();
  const trackEvent = useTrackEvent();
  const mergeFailureSummary = "Couldn't restore the backup, so your diary is as it was.";
  const inspectJob = useBackupJob("Couldn't read this file.");
  const mergeJob = useBackupJob(mergeFailureSummary);
  const [chosenBackup, setChosenBackup] = useState<ChosenBackup | null>(null);
  const [result, setResult] = useState<RestoreSummary | null>(null);

  // The file stays open for its photos, and closing it deletes the picker's copy.
  useEffect(
    () => () => {
      chosenBackup?.file.close().catch(services.logError);
    },
    [chosenBackup, services],
  );

  const chooseAction = useAction(async () => {
    const file = await services.fileExchange.pickFile();
    if (!file) return;
    setChosenBackup(null);
    mergeJob.clearError();
    // The user can leave the screen while the picker copies a large file.
    const backup = navigation.isFocused()
      ? await inspectJob.run((onProgress) => inspectBackup(services, file, onProgress))
      : null;
    if (backup) setChosenBackup({ file, backup });
    else await file.close().catch(services.logError);
  }, "Couldn't open the file.");

  const mergeAction = useAction(async ({ backup }: ChosenBackup) => {
    const summary = await mergeJob.run((onProgress) => mergeBackup(services, backup, onProgress));
    if (!summary) return;
    trackEvent('action:restore_backup');
    services.playHaptic('success');
    setResult(summary);
    setChosenBackup(null);
  }, mergeFailureSummary);

  return { inspectJob, mergeJob, chosenBackup, result, chooseAction, mergeAction };
}
