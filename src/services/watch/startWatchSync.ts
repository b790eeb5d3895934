import type { Services } from '../dependencies';
import { subscribeToForeground } from '../lifecycle';
import type { Unsubscribe } from '../ports/device';
import { createSerialRunner } from '../scheduling';
import { type InboxServices, processInbox } from './processInbox';
import { createStatusPublisher } from './statusPublisher';

/** Syncs at once, on each link event, on each return to the foreground and after each write. */
export function startWatchSync(services: InboxServices & Pick<Services, 'lifecycle'>): Unsubscribe {
  const { database, watchLink, lifecycle, logError } = services;
  const publisher = createStatusPublisher(services);

  const requestSync = createSerialRunner(async () => {
    // An unreadable inbox must not block the wipe message.
    await processInbox(services).catch(logError);
    await publisher.publishChanges();
  }, logError);

  function requestFullSync(): void {
    publisher.clearSentMessages();
    requestSync();
  }

  const subscriptions = [
    database.subscribe(requestSync),
    watchLink.subscribe(requestFullSync),
    subscribeToForeground(lifecycle, requestFullSync),
  ];
  requestSync();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
