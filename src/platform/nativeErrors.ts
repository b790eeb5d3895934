/** Expo modules reject with an error whose `code` derives from the native exception's name. */
export function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  return codes.some((code) => (error as { code?: unknown } | null)?.code === code);
}
