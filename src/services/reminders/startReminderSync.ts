import type { Services } from '../dependencies';
import type { Unsubscribe } from '../ports/device';

export function startReminderSync(_services: Services): Unsubscribe {
  return () => undefined;
}
