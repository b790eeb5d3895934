// SQLite, iOS and Android, in that order.
const STORAGE_FULL_PATTERN = /disk is full|(not|isn.t) enough space|No space left|ENOSPC/i;

/** Appends the user's next step to `summary`, a sentence such as "Couldn't save the attack." */
export function formatFailureMessage(summary: string, error: unknown): string {
  const advice = STORAGE_FULL_PATTERN.test(String(error))
    ? 'Your phone is out of storage. Free some space and try again.'
    : 'Please try again.';
  return `${summary} ${advice}`;
}
