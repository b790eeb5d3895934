import { listAttackBatch } from '../data/attackQueries';
import type { DatabaseReader } from '../data/database';
import type { Attack } from '../domain/attack';
import type { DayRange } from '../domain/time/calendar';
import { yieldToEventLoop } from './scheduling';

/** Visits the attacks in `range`, oldest first, in batches of bounded size. */
export async function visitAttackBatches(
  database: DatabaseReader,
  range: DayRange,
  visitBatch: (attacks: Attack[]) => Promise<void> | void,
): Promise<void> {
  const readBatch = (previousAttack?: Attack): Promise<Attack[]> =>
    database.read((sql) => listAttackBatch(sql, range, previousAttack));

  for (let batch = await readBatch(); batch.length > 0; batch = await readBatch(batch.at(-1))) {
    await visitBatch(batch);
    await yieldToEventLoop();
  }
}
