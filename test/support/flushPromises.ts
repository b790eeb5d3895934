import { setImmediate } from 'node:timers/promises';

/** The fakes and sql.js use only microtasks, so their work is complete by the next macrotask. */
export function flushPromises() {
  return setImmediate();
}
