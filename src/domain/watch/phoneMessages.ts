import { type EpochDay, formatIsoDate } from '../time/calendar';
import { formatUtcTime } from '../time/zonedTime';
import { PROTOCOL_VERSION, type WatchEntry } from './entryMessage';

export interface StatusMessage {
  type: 'status';
  sentAt: string;
  date: string;
  attackCount: number;
  entryIds: string[];
}

/** The JSON that the phone sends, without its `version`. */
export type PhoneMessage =
  StatusMessage | { type: 'ack'; id: string; revision: number } | { type: 'wipe'; wipedAt: string };

export interface WatchDayStatus {
  day: EpochDay;
  attackCount: number;
  /** The watch entries that the watch must not add to `attackCount`. */
  entryIds: string[];
}

function encodeMessage(message: PhoneMessage): string {
  return JSON.stringify({ version: PROTOCOL_VERSION, ...message });
}

export function encodeAckMessage({ id, revision }: Pick<WatchEntry, 'id' | 'revision'>): string {
  return encodeMessage({ type: 'ack', id, revision });
}

export function encodeStatusMessage(status: WatchDayStatus, sentAtMs: number): string {
  return encodeMessage({
    type: 'status',
    sentAt: formatUtcTime(sentAtMs),
    date: formatIsoDate(status.day),
    attackCount: status.attackCount,
    entryIds: status.entryIds,
  });
}

export function encodeWipeMessage(wipedAtMs: number): string {
  return encodeMessage({ type: 'wipe', wipedAt: formatUtcTime(wipedAtMs) });
}
