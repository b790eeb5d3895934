import type { AttackFields } from '../domain/attack';
import type { AttackTemperature } from '../domain/temperature';
import { selectAttackFields } from './attackQueries';
import { encodeTemperature } from './attackRows';
import type { Sql } from './database';
import { selectValue } from './statements';

/** The newest request comes first, because it is the most likely to be on screen. */
export function listPendingAttacks(sql: Sql): Promise<AttackFields[]> {
  return selectAttackFields(
    sql,
    "WHERE temp_status = 'pending' ORDER BY temp_requested_at_ms DESC",
  );
}

export function listDeniedAttacks(sql: Sql, minStartedAtMs: number): Promise<AttackFields[]> {
  return selectAttackFields(sql, "WHERE temp_status = 'denied' AND started_at_ms >= ?", [
    minStartedAtMs,
  ]);
}

export function findLatestTempC(sql: Sql): Promise<number | null> {
  return selectValue<number>(
    sql,
    `SELECT temp_c FROM attacks WHERE temp_c IS NOT NULL
     ORDER BY local_day DESC, started_at_ms DESC LIMIT 1`,
  );
}

/** Leaves watch_revision unchanged, so that later revisions from the watch still apply. */
export async function updateTemperature(
  sql: Sql,
  attackId: string,
  temperature: AttackTemperature,
  updatedAtMs: number,
): Promise<void> {
  const columns = { ...encodeTemperature(temperature), updated_at_ms: updatedAtMs };
  const assignments = Object.keys(columns).map((column) => `${column} = ?`);
  await sql.run(`UPDATE attacks SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(columns),
    attackId,
  ]);
}
