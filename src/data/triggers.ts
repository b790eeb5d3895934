import { getTriggerKey, type Trigger } from '../domain/trigger';
import type { Sql } from './database';
import { insertRows } from './statements';

interface TriggerRow {
  id: string;
  label: string;
  label_key: string;
  built_in: number;
  archived: number;
}

/** Includes archived triggers. The order is that of creation. */
export async function listTriggers(sql: Sql): Promise<Trigger[]> {
  const rows = await sql.select<TriggerRow>('SELECT * FROM triggers ORDER BY rowid');
  return rows.map((row) => ({
    id: row.id,
    label: row.label,
    builtIn: row.built_in === 1,
    archived: row.archived === 1,
  }));
}

export async function upsertTriggers(sql: Sql, triggers: readonly Trigger[]): Promise<void> {
  const rows = triggers.map((trigger): TriggerRow => ({
    id: trigger.id,
    label: trigger.label,
    label_key: getTriggerKey(trigger.label),
    built_in: Number(trigger.builtIn),
    archived: Number(trigger.archived),
  }));
  await insertRows(sql, 'triggers', rows, 'id');
}
