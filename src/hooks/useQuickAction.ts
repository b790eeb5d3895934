export function useQuickAction(): void {}
