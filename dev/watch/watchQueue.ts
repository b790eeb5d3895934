import { formatIsoDate, MINUTE_MS } from '../../src/domain/time/calendar';
import { formatIsoTime, getLocalDay, type ZonedTime } from '../../src/domain/time/zonedTime';
import { type EntryMessage, PROTOCOL_VERSION } from '../../src/domain/watch/entryMessage';
import type { PhoneMessage, StatusMessage } from '../../src/domain/watch/phoneMessages';

// A model of targets/watch/Core/QueueState.swift, for the dev panel and the sync tests.

export type EntryDetails = Pick<EntryMessage, 'zones' | 'severity'>;

export interface QueueEntry extends EntryDetails {
  id: string;
  startedAt: ZonedTime;
  revision: number;
  acknowledgedRevision: number;
}

export interface WatchQueue {
  entries: QueueEntry[];
  phoneStatus: StatusMessage | null;
  wipedAtMs: number;
}

export const EMPTY_QUEUE: WatchQueue = { entries: [], phoneStatus: null, wipedAtMs: 0 };

export function listPendingEntries(queue: WatchQueue): QueueEntry[] {
  return queue.entries.filter((entry) => entry.acknowledgedRevision < entry.revision);
}

export function countAttacksToday({ entries, phoneStatus }: WatchQueue, now: ZonedTime): number {
  const today = getLocalDay(now);
  const todayEntries = entries.filter((entry) => getLocalDay(entry.startedAt) === today);
  if (phoneStatus?.date !== formatIsoDate(today)) return todayEntries.length;
  const uncountedEntries = todayEntries.filter(({ id }) => !phoneStatus.entryIds.includes(id));
  return phoneStatus.attackCount + uncountedEntries.length;
}

/** Adds nothing within a minute of the latest entry. */
export function addEntry(queue: WatchQueue, id: string, startedAt: ZonedTime): WatchQueue {
  const latestEntry = queue.entries.at(-1);
  if (latestEntry && Math.abs(startedAt.epochMs - latestEntry.startedAt.epochMs) < MINUTE_MS) {
    return queue;
  }
  const entry = { id, startedAt, zones: [], severity: null, revision: 1, acknowledgedRevision: 0 };
  return { ...queue, entries: [...queue.entries, entry] };
}

function updateEntry(
  queue: WatchQueue,
  id: string,
  getChanges: (entry: QueueEntry) => Partial<QueueEntry>,
): WatchQueue {
  const entries = queue.entries.map((entry) =>
    entry.id === id ? { ...entry, ...getChanges(entry) } : entry,
  );
  return { ...queue, entries };
}

export function reviseEntry(
  queue: WatchQueue,
  id: string,
  details: Partial<EntryDetails>,
): WatchQueue {
  return updateEntry(queue, id, (entry) => ({ ...details, revision: entry.revision + 1 }));
}

export function encodeEntry({ id, revision, startedAt, zones, severity }: QueueEntry): string {
  return JSON.stringify({
    version: PROTOCOL_VERSION,
    type: 'entry',
    id,
    revision,
    startedAt: formatIsoTime(startedAt),
    zones,
    severity,
  } satisfies EntryMessage);
}

function applyStatus(queue: WatchQueue, status: StatusMessage): WatchQueue {
  const storedSentAtMs = queue.phoneStatus ? Date.parse(queue.phoneStatus.sentAt) : 0;
  const isStale = Date.parse(status.sentAt) < Math.max(storedSentAtMs, queue.wipedAtMs);
  return isStale ? queue : { ...queue, phoneStatus: status };
}

function applyWipe({ entries, phoneStatus, ...queue }: WatchQueue, wipedAtMs: number): WatchQueue {
  return {
    wipedAtMs: Math.max(wipedAtMs, queue.wipedAtMs),
    entries: entries.filter((entry) => entry.startedAt.epochMs > wipedAtMs),
    phoneStatus: phoneStatus && Date.parse(phoneStatus.sentAt) >= wipedAtMs ? phoneStatus : null,
  };
}

export function applyPhoneMessage(queue: WatchQueue, body: string): WatchQueue {
  const message = JSON.parse(body) as PhoneMessage;
  switch (message.type) {
    case 'ack':
      return updateEntry(queue, message.id, (entry) => ({
        acknowledgedRevision: Math.max(entry.acknowledgedRevision, message.revision),
      }));
    case 'status':
      return applyStatus(queue, message);
    case 'wipe':
      return applyWipe(queue, Date.parse(message.wipedAt));
  }
}
