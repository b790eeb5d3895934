import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createStore } from 'zustand';

import type { ZonedTime } from '../../src/domain/time/zonedTime';
import { getCurrentTime } from '../../src/services/currentTime';
import type { InboxMessage, WatchStatus } from '../../src/services/ports/watch';
import { previewClock } from '../preview/device';
import {
  addEntry,
  applyPhoneMessage,
  EMPTY_QUEUE,
  encodeEntry,
  type EntryDetails,
  listPendingEntries,
  reviseEntry,
  type WatchQueue,
} from './watchQueue';

const STORAGE_KEY = 'dev.watch';

/** The simulated watch, and the transport between it and the preview. */
export interface WatchState {
  status: WatchStatus;
  isInRange: boolean;
  queue: WatchQueue;
  syncedAt: ZonedTime | null;
  phoneInbox: InboxMessage[];
  /** The phone's messages that wait for the watch to come into range. */
  phoneOutbox: string[];
}

export const watchStore = createStore<WatchState>(() => ({
  status: 'ready',
  isInRange: true,
  queue: EMPTY_QUEUE,
  syncedAt: null,
  phoneInbox: [],
  phoneOutbox: [],
}));

// The dev panel also imports this module on a phone, which has no localStorage.
if (Platform.OS === 'web') {
  watchStore.setState(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<WatchState>);
  watchStore.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
}

function isConnected(): boolean {
  const { status, isInRange } = watchStore.getState();
  return status === 'ready' && isInRange;
}

export function sendToPhone(bodies: readonly string[]): void {
  if (!isConnected()) return;
  const messages = bodies.map((body) => ({ id: randomUUID(), body }));
  watchStore.setState(({ phoneInbox }) => ({ phoneInbox: [...phoneInbox, ...messages] }));
}

function deliverPhoneOutbox(): void {
  const { queue, phoneOutbox } = watchStore.getState();
  if (!isConnected() || phoneOutbox.length === 0) return;
  watchStore.setState({
    queue: phoneOutbox.reduce(applyPhoneMessage, queue),
    phoneOutbox: [],
    syncedAt: getCurrentTime(previewClock),
  });
}

export function sendToWatch(body: string): void {
  if (watchStore.getState().status !== 'ready') return;
  watchStore.setState(({ phoneOutbox }) => ({ phoneOutbox: [...phoneOutbox, body] }));
  deliverPhoneOutbox();
}

function sendPendingEntries(): void {
  sendToPhone(listPendingEntries(watchStore.getState().queue).map(encodeEntry));
}

export function setConnection(changes: Partial<Pick<WatchState, 'status' | 'isInRange'>>): void {
  watchStore.setState(changes);
  deliverPhoneOutbox();
  sendPendingEntries();
}

export function recordEntry(): void {
  const now = getCurrentTime(previewClock);
  watchStore.setState(({ queue }) => ({ queue: addEntry(queue, randomUUID(), now) }));
  sendPendingEntries();
}

export function setEntryDetails(entryId: string, details: Partial<EntryDetails>): void {
  watchStore.setState(({ queue }) => ({ queue: reviseEntry(queue, entryId, details) }));
  sendPendingEntries();
}

/** Behaves as if every acknowledgement had been lost. */
export function resendAllEntries(): void {
  sendToPhone(watchStore.getState().queue.entries.map(encodeEntry));
}

export function clearQueue(): void {
  watchStore.setState(({ queue }) => ({ queue: { ...queue, entries: [] } }));
}
