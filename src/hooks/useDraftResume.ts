export function useDraftResume(): void {}
