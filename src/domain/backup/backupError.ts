import { formatFailureMessage } from '../errorMessages';

/** A validation error that a retry cannot fix. Its message is written for the user and names the cause. */
export class BackupError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupError';
  }
}

/** `summary` is a sentence such as "Couldn't create the backup.", used for any other error. */
export function formatBackupFailure(summary: string, error: unknown): string {
  return error instanceof BackupError ? error.message : formatFailureMessage(summary, error);
}
