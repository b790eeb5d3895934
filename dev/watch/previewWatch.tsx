import type { WatchLink } from '../../src/services/ports/watch';

export const previewWatchLink: WatchLink = {
  getStatus: () => Promise.resolve('not_paired'),
  readInbox: () => Promise.resolve([]),
  removeInboxMessage: () => Promise.resolve(),
  sendMessage: () => Promise.resolve(),
  subscribe: () => () => undefined,
};

export function WatchPanel(): null {
  return null;
}
