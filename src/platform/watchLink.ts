import type { watchModule } from '../../modules/mitten-watch';
import type { WatchLink } from '../services/ports/watch';

const UNSUPPORTED_WATCH_LINK: WatchLink = {
  getStatus: () => Promise.resolve('unsupported'),
  readInbox: () => Promise.resolve([]),
  removeInboxMessage: () => Promise.resolve(),
  sendMessage: () => Promise.resolve(),
  subscribe: () => () => undefined,
};

/** `nativeModule` is null on Android and in a build without the module. */
export function createWatchLink(nativeModule: typeof watchModule): WatchLink {
  if (nativeModule === null) return UNSUPPORTED_WATCH_LINK;
  return {
    getStatus: () => nativeModule.getStatus(),
    readInbox: () => nativeModule.readInbox(),
    removeInboxMessage: (id) => nativeModule.removeInboxMessage(id),
    sendMessage: (body) => nativeModule.sendMessage(body),
    subscribe(listener) {
      const subscription = nativeModule.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
