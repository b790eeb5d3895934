import { useRef, useState } from 'react';

import { useErrorToast } from './useToast';

export interface Action<Parameters extends unknown[]> {
  run: (...parameters: Parameters) => void;
  isRunning: boolean;
}

/**
 * Runs `task` from an event handler, and ignores calls while it runs, so that a double tap acts
 * once. A rejection becomes a toast that starts with `failureSummary`.
 */
export function useAction<Parameters extends unknown[]>(
  task: (...parameters: Parameters) => Promise<unknown>,
  failureSummary: string,
): Action<Parameters> {
  const showErrorToast = useErrorToast();
  // State alone would admit a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function run(...parameters: Parameters): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    task(...parameters)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      })
      .catch((error: unknown) => showErrorToast(error, failureSummary));
  }

  return { run, isRunning };
}
