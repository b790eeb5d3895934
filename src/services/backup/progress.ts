export interface BackupProgress {
  step: 'entries' | 'photos';
  /** The completed part of the step, from 0 to 1. */
  fraction: number;
}

export type BackupProgressListener = (progress: BackupProgress) => void;
