import type { AppLifecycle, Unsubscribe } from './ports/device';

/** Calls `listener` each time the lifecycle state becomes `active`. */
export function subscribeToForeground(lifecycle: AppLifecycle, listener: () => void): Unsubscribe {
  return lifecycle.subscribe((state) => {
    if (state === 'active') listener();
  });
}

/**
 * Runs `task`, and reports whether the app went to the background meanwhile. The app may then be
 * locked, and a share sheet would open on top of the lock.
 */
export async function detectBackgrounding<Result>(
  lifecycle: AppLifecycle,
  task: () => Promise<Result>,
): Promise<{ result: Result; wasBackgrounded: boolean }> {
  let wasBackgrounded = false;
  const unsubscribe = lifecycle.subscribe((state) => {
    wasBackgrounded ||= state === 'background';
  });
  const result = await task().finally(unsubscribe);
  return { result, wasBackgrounded };
}
