import type { Unsubscribe } from './device';

export type WatchStatus = 'unsupported' | 'not_paired' | 'not_installed' | 'ready';

export interface InboxMessage {
  id: string;
  body: string;
}

/** The transport to the watch. Messages can be lost, repeated and reordered. */
export interface WatchLink {
  getStatus(): Promise<WatchStatus>;
  /** Returns received messages, oldest first. They stay on disk until they are removed. */
  readInbox(): Promise<InboxMessage[]>;
  removeInboxMessage(id: string): Promise<void>;
  sendMessage(body: string): Promise<void>;
  /** `listener` runs when a message arrives, or the status or reachability changes. */
  subscribe(listener: () => void): Unsubscribe;
}
