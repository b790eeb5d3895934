import { useState } from 'react';

import {
  createBackup,
  type CreatedBackup,
  recordBackupSaved,
} from '../../services/backup/createBackup';
import { detectBackgrounding } from '../../services/lifecycle';
import { type Action, useAction } from '../useAction';
import { useTrackEvent } from '../useAnalytics';
import { useServices } from '../useServices';
import { type BackupJob, useBackupJob } from './useBackupJob';

export interface BackupFlow {
  job: BackupJob;
  /** The zip that this screen has made, which can be shared any number of times. */
  backup: CreatedBackup | null;
  createAction: Action<[]>;
  shareAction: Action<[CreatedBackup]>;
  confirmAction: Action<[CreatedBackup]>;
}

export function useBackup(onConfirmed: () => void): BackupFlow {
  const services = useServices();
  const trackEvent = useTrackEvent();
  const failureSummary = "Couldn't create the backup.";
  const job = useBackupJob(failureSummary);
  const [backup, setBackup] = useState<CreatedBackup | null>(null);

  const shareAction = useAction(
    (createdBackup: CreatedBackup) =>
      services.fileExchange.shareFile(createdBackup.filePath, 'zip'),
    "Couldn't open sharing.",
  );

  const createAction = useAction(async () => {
    const { result: createdBackup, wasBackgrounded } = await detectBackgrounding(
      services.lifecycle,
      () => job.run((onProgress) => createBackup(services, onProgress)),
    );
    setBackup(createdBackup);
    if (!createdBackup) return;
    trackEvent('action:create_backup');
    services.playHaptic('success');
    if (!wasBackgrounded) shareAction.run(createdBackup);
  }, failureSummary);

  const confirmAction = useAction(async (createdBackup: CreatedBackup) => {
    await recordBackupSaved(services, createdBackup);
    onConfirmed();
  }, "Couldn't note the date of this backup.");

  return { job, backup, createAction, shareAction, confirmAction };
}
