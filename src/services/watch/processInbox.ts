import { upsertAttackFields } from '../../data/attackWrites';
import type { Sql } from '../../data/database';
import { getEntryHistory, watchSyncedAtMsState } from '../../data/watchEntries';
import type { AttackFields } from '../../domain/attack';
import { mergeWatchEntry } from '../../domain/watch/entryMerge';
import { parseEntryMessage, type WatchEntry } from '../../domain/watch/entryMessage';
import { encodeAckMessage } from '../../domain/watch/phoneMessages';
import type { Services } from '../dependencies';
import type { InboxMessage } from '../ports/watch';
import { getCaptureContext } from '../temperature/captureContext';

export type InboxServices = Pick<
  Services,
  'database' | 'watchLink' | 'clock' | 'temperatureSource' | 'logError'
>;

async function storeEntry(services: InboxServices, entry: WatchEntry): Promise<void> {
  async function planAttack(sql: Sql): Promise<AttackFields | null> {
    const history = await getEntryHistory(sql, entry.id);
    return mergeWatchEntry(entry, history, await getCaptureContext(services, sql));
  }

  // A repeat must not write. Each write starts a sync, which would then loop for as long as the
  // message cannot be removed.
  if ((await services.database.read(planAttack)) === null) return;

  await services.database.write(async (sql) => {
    // An edit, deletion or wipe may have committed since the read.
    const attack = await planAttack(sql);
    if (attack === null) return;
    await upsertAttackFields(sql, [attack]);
    await watchSyncedAtMsState.setValue(sql, services.clock.getNowMs());
  });
}

async function processMessage(services: InboxServices, message: InboxMessage): Promise<void> {
  const { watchLink, logError } = services;
  const result = parseEntryMessage(message.body);
  if (!result.isValid) {
    logError(new Error(`discarded watch message: ${result.reason}`));
    await watchLink.removeInboxMessage(message.id);
    return;
  }
  await storeEntry(services, result.entry);
  await watchLink.removeInboxMessage(message.id);
  await watchLink.sendMessage(encodeAckMessage(result.entry));
}

/** A message whose write fails stays in the inbox for the next call, and blocks no other. */
export async function processInbox(services: InboxServices): Promise<void> {
  for (const message of await services.watchLink.readInbox()) {
    await processMessage(services, message).catch(services.logError);
  }
}
