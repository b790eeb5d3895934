import type { Analytics } from '../services/ports/device';

/** No analytics provider is wired, so events are discarded. */
export const noOpAnalytics: Analytics = { track: () => undefined };
