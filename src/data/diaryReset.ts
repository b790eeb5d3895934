import type { Settings } from '../domain/settings';
import { BUILT_IN_TRIGGERS } from '../domain/trigger';
import { defineStateEntry } from './appState';
import type { Sql } from './database';
import { upsertSettings } from './settings';
import { upsertTriggers } from './triggers';

/** The time of the last "Delete all data". Watch entries that started up to then are dropped. */
export const wipedAtMsState = defineStateEntry<number>('wiped_at_ms');

/** Set from the commit of "Delete all data" until files, caches and free pages are erased too. */
export const erasePendingState = defineStateEntry<true>('erase_pending');

export async function insertInitialRows(sql: Sql, settings: Settings): Promise<void> {
  await upsertSettings(sql, settings);
  await upsertTriggers(sql, BUILT_IN_TRIGGERS);
}

/** The order matters: deleting attacks fills deleted_watch_entries and unreferenced_files. */
export function deleteAllRows(sql: Sql): Promise<void> {
  return sql.execute(`
    DELETE FROM attacks;
    DELETE FROM deleted_watch_entries;
    DELETE FROM triggers;
    DELETE FROM medications;
    DELETE FROM check_ins;
    DELETE FROM reports;
    DELETE FROM settings;
    DELETE FROM app_state;
  `);
}
