import type { Attack, AttackFields } from '../domain/attack';
import type { DayRange, EpochDay } from '../domain/time/calendar';
import { getLocalDay, type ZonedTime } from '../domain/time/zonedTime';
import { type AttackRow, decodeAttackRow } from './attackRows';
import type { Sql, SqlValue } from './database';
import { selectValue } from './statements';

type AttackChildren = Omit<Attack, keyof AttackFields>;

export const NEWEST_FIRST = 'ORDER BY local_day DESC, started_at_ms DESC, id DESC';

const CHILDREN_JSON = `json_object(
  'reliefEntries', json((
    SELECT json_group_array(json_object('id', id, 'measure', measure, 'outcome', outcome) ORDER BY position)
    FROM relief_entries WHERE attack_id = attacks.id)),
  'triggerIds', json((
    SELECT json_group_array(trigger_id ORDER BY position)
    FROM attack_triggers WHERE attack_id = attacks.id)),
  'medicationIds', json((
    SELECT json_group_array(medication_id ORDER BY position)
    FROM attack_medications WHERE attack_id = attacks.id)),
  'photos', json((
    SELECT json_group_array(json_object('id', id, 'filePath', file_path, 'width', width,
      'height', height, 'createdAtMs', created_at_ms) ORDER BY position)
    FROM photos WHERE attack_id = attacks.id)))`;

/** `clauses` is the SQL that follows "FROM attacks". */
export async function selectAttacks(
  sql: Sql,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<Attack[]> {
  const rows = await sql.select<AttackRow & { children: string }>(
    `SELECT *, ${CHILDREN_JSON} AS children FROM attacks ${clauses}`,
    parameters,
  );
  return rows.map((row) =>
    Object.assign(decodeAttackRow(row), JSON.parse(row.children) as AttackChildren),
  );
}

/** Like `selectAttacks`, without the child rows. */
export async function selectAttackFields(
  sql: Sql,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<AttackFields[]> {
  const rows = await sql.select<AttackRow>(`SELECT * FROM attacks ${clauses}`, parameters);
  return rows.map(decodeAttackRow);
}

/** Returns the parameters of a keyset condition on (local_day, started_at_ms, id). */
export function getSortKey(attack: AttackFields): SqlValue[] {
  return [getLocalDay(attack.startedAt), attack.startedAt.epochMs, attack.id];
}

export async function findAttack(sql: Sql, attackId: string): Promise<Attack | null> {
  const [attack] = await selectAttacks(sql, 'WHERE id = ?', [attackId]);
  return attack ?? null;
}

export function listAttacksById(sql: Sql, attackIds: readonly string[]): Promise<Attack[]> {
  return selectAttacks(sql, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(attackIds),
  ]);
}

const BATCH_SIZE = 500;

/** Returns the next batch of attacks in `range`, oldest first. An empty batch marks the end. */
export function listAttackBatch(
  sql: Sql,
  range: DayRange,
  previousAttack: AttackFields | undefined,
): Promise<Attack[]> {
  const lowerBound = previousAttack
    ? getSortKey(previousAttack)
    : [range.startDay, Number.MIN_SAFE_INTEGER, ''];
  return selectAttacks(
    sql,
    `WHERE (local_day, started_at_ms, id) > (?, ?, ?) AND local_day <= ?
     ORDER BY local_day, started_at_ms, id LIMIT ${BATCH_SIZE}`,
    [...lowerBound, range.endDay],
  );
}

export async function countAttacks(sql: Sql, range: DayRange): Promise<number> {
  const attackCount = await selectValue<number>(
    sql,
    'SELECT count(*) FROM attacks WHERE local_day BETWEEN ? AND ?',
    [range.startDay, range.endDay],
  );
  return attackCount ?? 0;
}

/** Days without attacks are absent from the result. */
export async function countAttacksByDay(sql: Sql, range: DayRange): Promise<Map<EpochDay, number>> {
  const rows = await sql.select<{ local_day: number; attack_count: number }>(
    `SELECT local_day, count(*) AS attack_count FROM attacks
     WHERE local_day BETWEEN ? AND ? GROUP BY local_day`,
    [range.startDay, range.endDay],
  );
  return new Map(rows.map((row) => [row.local_day, row.attack_count]));
}

export function findFirstAttackDay(sql: Sql): Promise<EpochDay | null> {
  return selectValue<number>(sql, 'SELECT min(local_day) FROM attacks');
}

export function findLastAttackDay(sql: Sql): Promise<EpochDay | null> {
  return selectValue<number>(sql, 'SELECT max(local_day) FROM attacks');
}

/** Returns the first day of the `limit` newest attacks in `range`, or null when it has none. */
export function findNewestAttacksStartDay(
  sql: Sql,
  range: DayRange,
  limit: number,
): Promise<EpochDay | null> {
  return selectValue<number>(
    sql,
    `SELECT min(local_day) FROM
       (SELECT local_day FROM attacks WHERE local_day BETWEEN ? AND ? ${NEWEST_FIRST} LIMIT ?)`,
    [range.startDay, range.endDay, limit],
  );
}

/** Returns the first day that has an attack or a check-in. */
export function findFirstEntryDay(sql: Sql): Promise<EpochDay | null> {
  return selectValue<number>(
    sql,
    `SELECT min(day) FROM
       (SELECT min(local_day) AS day FROM attacks UNION ALL SELECT min(day) FROM check_ins)`,
  );
}

/** Returns the day of the first attack or check-in after `time`. Both searches use an index. */
export function findFirstEntryDayAfter(sql: Sql, time: ZonedTime): Promise<EpochDay | null> {
  const day = getLocalDay(time);
  return selectValue<number>(
    sql,
    `SELECT min(day) FROM (
       SELECT min(local_day) AS day FROM attacks WHERE local_day >= ? AND started_at_ms > ?
       UNION ALL
       SELECT min(day) FROM check_ins WHERE day >= ? AND updated_at_ms > ?)`,
    [day, time.epochMs, day, time.epochMs],
  );
}
