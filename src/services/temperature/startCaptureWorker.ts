import type { Services } from '../dependencies';
import type { Unsubscribe } from '../ports/device';

export function startCaptureWorker(_services: Services): Unsubscribe {
  return () => undefined;
}
