import type { Attack, AttackFields } from '../domain/attack';
import { getLocalDay } from '../domain/time/zonedTime';
import { encodeAttackRow } from './attackRows';
import type { Sql, SqlValue } from './database';
import { insertRows } from './statements';

type ChildRow = Record<string, SqlValue>;

const CHILD_ROW_ENCODERS: Record<string, (attack: Attack, localDay: number) => ChildRow[]> = {
  relief_entries: (attack, localDay) =>
    attack.reliefEntries.map(({ id, measure, outcome }) => ({
      id,
      measure,
      outcome,
      local_day: localDay,
    })),
  attack_triggers: (attack, localDay) =>
    attack.triggerIds.map((id) => ({ trigger_id: id, local_day: localDay })),
  attack_medications: (attack, localDay) =>
    attack.medicationIds.map((id) => ({ medication_id: id, local_day: localDay })),
  photos: (attack) =>
    attack.photos.map((photo) => ({
      id: photo.id,
      file_path: photo.filePath,
      width: photo.width,
      height: photo.height,
      created_at_ms: photo.createdAtMs,
    })),
};

/** Writes the attacks table only. The local day must be unchanged if the attack has child rows. */
export async function upsertAttackFields(
  sql: Sql,
  attacks: readonly AttackFields[],
): Promise<void> {
  await insertRows(sql, 'attacks', attacks.map(encodeAttackRow), 'id');
}

/** Inserts or replaces `attacks` together with their child rows. */
export async function upsertAttacks(sql: Sql, attacks: readonly Attack[]): Promise<void> {
  await upsertAttackFields(sql, attacks);
  const idsJson = JSON.stringify(attacks.map((attack) => attack.id));
  for (const [table, encodeChildRows] of Object.entries(CHILD_ROW_ENCODERS)) {
    await sql.run(`DELETE FROM ${table} WHERE attack_id IN (SELECT value FROM json_each(?))`, [
      idsJson,
    ]);
    const rows = attacks.flatMap((attack) =>
      encodeChildRows(attack, getLocalDay(attack.startedAt)).map((row, position) => ({
        attack_id: attack.id,
        position,
        ...row,
      })),
    );
    await insertRows(sql, table, rows);
  }
}

export async function deleteAttackRow(sql: Sql, attackId: string): Promise<void> {
  await sql.run('DELETE FROM attacks WHERE id = ?', [attackId]);
}
