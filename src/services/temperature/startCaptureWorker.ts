import { listPendingAttacks } from '../../data/temperatures';
import { subscribeToForeground } from '../lifecycle';
import type { Unsubscribe } from '../ports/device';
import { createSerialRunner } from '../scheduling';
import { attemptCapture, type CaptureServices } from './attemptCapture';
import { cancelCaptureIfDue, getCaptureKey } from './pendingCapture';

/** Together with CAPTURE_TIMEOUT_MS, this stays below 1 minute. */
export const RETRY_INTERVAL_MS = 45_000;

/** Completes every attack whose temperature is `pending`, whichever code stored it. */
export function startCaptureWorker(services: CaptureServices): Unsubscribe {
  // A database write does not repeat these requests, so the worker's own writes cannot loop.
  const attemptedKeys = new Set<string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let wasConnected = false;
  let isStopped = false;

  async function processPendingAttacks(): Promise<void> {
    if (isStopped) return;
    for (const attack of await services.database.read(listPendingAttacks)) {
      if (isStopped) return;
      const key = getCaptureKey(attack);
      if ((await cancelCaptureIfDue(services, attack)) || attemptedKeys.has(key)) continue;
      attemptedKeys.add(key);
      if ((await attemptCapture(services, attack)) === 'ended') attemptedKeys.delete(key);
      else scheduleRetry();
    }
  }

  const requestRun = createSerialRunner(processPendingAttacks, (error) => {
    services.logError(error);
    scheduleRetry();
  });

  function scheduleRetry(): void {
    if (!isStopped) retryTimer ??= setTimeout(retryPendingCaptures, RETRY_INTERVAL_MS);
  }

  function retryPendingCaptures(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    attemptedKeys.clear();
    requestRun();
  }

  const subscriptions = [
    services.database.subscribe(requestRun),
    services.network.subscribe((isConnected) => {
      if (isConnected && !wasConnected) retryPendingCaptures();
      wasConnected = isConnected;
    }),
    subscribeToForeground(services.lifecycle, retryPendingCaptures),
  ];
  requestRun();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
