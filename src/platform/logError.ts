/** Writes to the device's log. No crash reporter is wired. */
export function logError(error: unknown): void {
  console.error(error);
}
