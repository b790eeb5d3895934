import { upsertAttacks } from '../../src/data/attackWrites';
import { upsertCheckIns } from '../../src/data/checkIns';
import type { Database } from '../../src/data/database';
import { upsertMedications } from '../../src/data/medications';
import { upsertTriggers } from '../../src/data/triggers';
import type { DemoDiary } from './generateDemoDiary';

/** Writes the rows of `diary` in one transaction. It writes no photo file. */
export function insertDemoDiary(database: Database, diary: Partial<DemoDiary>): Promise<void> {
  return database.write(async (sql) => {
    await upsertTriggers(sql, diary.triggers ?? []);
    await upsertMedications(sql, diary.medications ?? []);
    await upsertCheckIns(sql, diary.checkIns ?? []);
    await upsertAttacks(sql, diary.attacks ?? []);
  });
}
