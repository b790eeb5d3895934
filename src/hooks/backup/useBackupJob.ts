import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { BackupError, formatBackupFailure } from '../../domain/backup/backupError';
import type { BackupProgress, BackupProgressListener } from '../../services/backup/progress';
import { useServices } from '../useServices';

class CancellationError extends Error {}

export interface BackupJob {
  /** Null unless the job is running. */
  progress: BackupProgress | null;
  /** A cancellation takes effect when the task next reports progress. */
  isCancelling: boolean;
  errorMessage: string | null;
  /** Resolves with null after a failure or a cancellation. */
  run: <Result>(
    task: (onProgress: BackupProgressListener) => Promise<Result>,
  ) => Promise<Result | null>;
  cancel: () => void;
  clearError: () => void;
}

/**
 * Tracks one long step of a backup or restore. Going back cancels the step and keeps the screen,
 * so that it never overlaps another backup or "Delete all data".
 */
export function useBackupJob(failureSummary: string): BackupJob {
  const { logError, playHaptic } = useServices();
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isCancelling, setIsCancelling] = useState(false);
  // The running task reads the ref, since its closure predates the state change.
  const isCancelled = useRef(false);

  function cancel(): void {
    isCancelled.current = true;
    setIsCancelling(true);
  }

  usePreventRemove(progress !== null, cancel);

  function reportProgress(nextProgress: BackupProgress): void {
    // The services undo their work on any error, this one included.
    if (isCancelled.current) throw new CancellationError();
    setProgress(nextProgress);
  }

  async function run<Result>(
    task: (onProgress: BackupProgressListener) => Promise<Result>,
  ): Promise<Result | null> {
    isCancelled.current = false;
    setIsCancelling(false);
    setErrorMessage(null);
    setProgress({ step: 'entries', fraction: 0 });
    try {
      return await task(reportProgress);
    } catch (error) {
      if (error instanceof CancellationError) return null;
      // A BackupError quotes the diary's values, which must stay out of logs.
      if (!(error instanceof BackupError)) logError(error);
      playHaptic('warning');
      setErrorMessage(formatBackupFailure(failureSummary, error));
      return null;
    } finally {
      setProgress(null);
    }
  }

  return {
    progress,
    isCancelling,
    errorMessage,
    run,
    cancel,
    clearError: () => setErrorMessage(null),
  };
}
