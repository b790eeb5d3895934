import type { Scene } from '../harness/scene';

export const scenes: Scene[] = [
  { name: 'startup-loading', setup: { standIns: { database: 'stalled' } } },
  { name: 'startup-open-error', setup: { standIns: { database: 'open_error' } } },
  { name: 'startup-newer-version', setup: { standIns: { database: 'newer_schema' } } },
];
