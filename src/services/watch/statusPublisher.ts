import { countAttacks } from '../../data/attackQueries';
import type { Sql } from '../../data/database';
import { wipedAtMsState } from '../../data/diaryReset';
import { listWatchEntryIds } from '../../data/watchEntries';
import type { EpochDay } from '../../domain/time/calendar';
import {
  encodeStatusMessage,
  encodeWipeMessage,
  type WatchDayStatus,
} from '../../domain/watch/phoneMessages';
import { getToday } from '../currentTime';
import type { Services } from '../dependencies';

/** The watch still counts an entry as today's after the user has moved it to an earlier day. */
const ENTRY_ID_LOOKBACK_DAYS = 7;

interface DiarySnapshot {
  wipedAtMs: number | null;
  status: WatchDayStatus;
}

export type PublisherServices = Pick<Services, 'database' | 'watchLink' | 'clock'>;

export interface StatusPublisher {
  /** Sends the wipe and today's status, each only when it differs from the last one sent. */
  publishChanges: () => Promise<void>;
  /** Makes the next `publishChanges` send both, since a sent message may have been lost. */
  clearSentMessages: () => void;
}

async function loadSnapshot(sql: Sql, day: EpochDay): Promise<DiarySnapshot> {
  return {
    wipedAtMs: await wipedAtMsState.getValue(sql),
    status: {
      day,
      attackCount: await countAttacks(sql, { startDay: day, endDay: day }),
      entryIds: await listWatchEntryIds(sql, day - ENTRY_ID_LOOKBACK_DAYS),
    },
  };
}

export function createStatusPublisher({
  database,
  watchLink,
  clock,
}: PublisherServices): StatusPublisher {
  let sent: { wipedAtMs?: number; snapshotJson?: string } = {};

  async function publishChanges(): Promise<void> {
    // A `clearSentMessages` during this call replaces `sent`, and so applies to the next call.
    const lastSent = sent;
    if ((await watchLink.getStatus()) !== 'ready') return;
    const snapshot = await database.read((sql) => loadSnapshot(sql, getToday(clock)));
    const { wipedAtMs, status } = snapshot;

    if (wipedAtMs !== null && wipedAtMs !== lastSent.wipedAtMs) {
      await watchLink.sendMessage(encodeWipeMessage(wipedAtMs));
      lastSent.wipedAtMs = wipedAtMs;
    }

    // The comparison includes wipedAtMs, because a wipe also clears the status on the watch.
    const snapshotJson = JSON.stringify(snapshot);
    if (snapshotJson !== lastSent.snapshotJson) {
      // The watch drops a status sent before wipedAt, which a clock set back would produce.
      const sentAtMs = Math.max(clock.getNowMs(), wipedAtMs ?? 0);
      await watchLink.sendMessage(encodeStatusMessage(status, sentAtMs));
      lastSent.snapshotJson = snapshotJson;
    }
  }

  return {
    publishChanges,
    clearSentMessages() {
      sent = {};
    },
  };
}
