import { useCallback } from 'react';

import { formatFailureMessage } from '../domain/errorMessages';
import type { Toast } from '../stores/overlayStore';
import { useRuntime, useServices } from './useServices';

export function useToast(): (toast: Toast) => void {
  const { overlayStore, services } = useRuntime();
  return useCallback(
    (toast) => {
      if (toast.tone !== 'info')
        services.playHaptic(toast.tone === 'error' ? 'warning' : 'success');
      overlayStore.setState({ toast });
    },
    [overlayStore, services],
  );
}

/** The returned function logs `error`, and shows `summary` with the user's next step. */
export function useErrorToast(): (error: unknown, summary: string) => void {
  const { logError } = useServices();
  const showToast = useToast();
  return useCallback(
    (error, summary) => {
      logError(error);
      showToast({ tone: 'error', message: formatFailureMessage(summary, error) });
    },
    [logError, showToast],
  );
}
