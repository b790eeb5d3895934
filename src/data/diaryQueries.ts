import type { AttackFields } from '../domain/attack';
import type { EpochDay } from '../domain/time/calendar';
import { getSortKey, NEWEST_FIRST, selectAttackFields } from './attackQueries';
import type { Sql } from './database';
import { selectValue } from './statements';

export interface DiaryPageRequest {
  incompleteOnly: boolean;
  /** The last attack of the previous page. A keyset makes a deep page as cheap as the first. */
  previousAttack?: AttackFields;
  limit: number;
}

export function listDiaryPage(sql: Sql, request: DiaryPageRequest): Promise<AttackFields[]> {
  const upperBound = request.previousAttack
    ? getSortKey(request.previousAttack)
    : [Number.MAX_SAFE_INTEGER, 0, ''];
  return selectAttackFields(
    sql,
    `WHERE (local_day, started_at_ms, id) < (?, ?, ?)
     ${request.incompleteOnly ? 'AND incomplete = 1' : ''} ${NEWEST_FIRST} LIMIT ?`,
    [...upperBound, request.limit],
  );
}

export function listAttacksOfDay(sql: Sql, day: EpochDay): Promise<AttackFields[]> {
  return selectAttackFields(sql, `WHERE local_day = ? ${NEWEST_FIRST}`, [day]);
}

/** Stops counting at `limit`, so that the cost does not grow with the diary. */
export async function countIncompleteAttacks(sql: Sql, limit: number): Promise<number> {
  const attackCount = await selectValue<number>(
    sql,
    'SELECT count(*) FROM (SELECT 1 FROM attacks WHERE incomplete = 1 LIMIT ?)',
    [limit],
  );
  return attackCount ?? 0;
}

/** Returns the newest attack that has details to repeat. */
export async function findLatestCompleteAttack(sql: Sql): Promise<AttackFields | null> {
  const [attack] = await selectAttackFields(sql, `WHERE incomplete = 0 ${NEWEST_FIRST} LIMIT 1`);
  return attack ?? null;
}
