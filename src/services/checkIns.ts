import { deleteCheckIn, findCheckIn, upsertCheckIns } from '../data/checkIns';
import { dismissedCheckInDayState, unscoredSoreDaysState } from '../data/checkInState';
import type { Sql } from '../data/database';
import { type EpochDay, formatIsoDate } from '../domain/time/calendar';
import { getToday } from './currentTime';
import type { Services } from './dependencies';

/** What the user has entered for one day. The day counts as checked in once it has a score. */
export interface CheckInAnswer {
  score: number | null;
  hasSore: boolean;
}

export async function loadCheckInAnswer(sql: Sql, day: EpochDay): Promise<CheckInAnswer> {
  const checkIn = await findCheckIn(sql, day);
  if (checkIn) return { score: checkIn.score, hasSore: checkIn.hasSore };
  const unscoredSoreDays = (await unscoredSoreDaysState.getValue(sql)) ?? [];
  return { score: null, hasSore: unscoredSoreDays.includes(day) };
}

async function setUnscoredSore(sql: Sql, day: EpochDay, hasUnscoredSore: boolean): Promise<void> {
  const days = new Set(await unscoredSoreDaysState.getValue(sql));
  if (hasUnscoredSore) days.add(day);
  else days.delete(day);
  await unscoredSoreDaysState.setValue(sql, [...days]);
}

/** Merges `changes` into the stored answer. Concurrent calls apply in call order. */
export async function updateCheckInAnswer(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  day: EpochDay,
  changes: Partial<CheckInAnswer>,
): Promise<void> {
  if (day > getToday(clock)) {
    throw new RangeError(`day must not be in the future, received ${formatIsoDate(day)}`);
  }
  await database.write(async (sql) => {
    const { score, hasSore } = { ...(await loadCheckInAnswer(sql, day)), ...changes };
    if (score === null) await deleteCheckIn(sql, day);
    else await upsertCheckIns(sql, [{ day, score, hasSore, updatedAtMs: clock.getNowMs() }]);
    await setUnscoredSore(sql, day, hasSore && score === null);
  });
}

export function dismissCheckIn(
  { database }: Pick<Services, 'database'>,
  day: EpochDay,
): Promise<void> {
  return database.write((sql) => dismissedCheckInDayState.setValue(sql, day));
}
