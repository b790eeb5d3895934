import type { AttackFields } from '../attack';
import type { CaptureContext } from '../capture/capturePlan';
import { createIncompleteAttack } from '../incompleteAttack';
import { normalizeZones } from '../zones';
import type { WatchEntry } from './entryMessage';

/** What the diary holds about the id of an arriving entry. */
export interface EntryHistory {
  storedAttack: AttackFields | null;
  isDeleted: boolean;
  wipedAtMs: number | null;
}

/** Returns the attack to store, or null when `entry` changes nothing. */
export function mergeWatchEntry(
  entry: WatchEntry,
  { storedAttack, isDeleted, wipedAtMs }: EntryHistory,
  context: CaptureContext,
): AttackFields | null {
  const isWiped = wipedAtMs !== null && entry.startedAt.epochMs <= wipedAtMs;
  if (isWiped || isDeleted) return null;

  const watchFields = {
    watchRevision: entry.revision,
    zones: normalizeZones(entry.zones),
    severity: entry.severity,
    updatedAtMs: context.nowMs,
  };
  if (storedAttack === null) {
    const attack = createIncompleteAttack(entry.id, entry.startedAt, context);
    return { ...attack, ...watchFields, source: 'watch' };
  }
  const { watchRevision } = storedAttack;
  if (watchRevision === null || entry.revision <= watchRevision) return null;
  return { ...storedAttack, ...watchFields };
}
