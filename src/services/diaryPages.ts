import { countAttacksByDay } from '../data/attackQueries';
import type { Sql } from '../data/database';
import { type DiaryPageRequest, listDiaryPage } from '../data/diaryQueries';
import type { AttackFields } from '../domain/attack';
import type { EpochDay } from '../domain/time/calendar';
import { getLocalDay } from '../domain/time/zonedTime';

export const DIARY_PAGE_SIZE = 40;

export interface DiaryEntry {
  attack: AttackFields;
  /** Set on a day's newest attack. The count includes the attacks on later pages. */
  dayHeader: { day: EpochDay; attackCount: number | null } | null;
}

export interface DiaryPage {
  entries: DiaryEntry[];
  hasMore: boolean;
}

/** A filtered page has no day counts, which would not match its rows. */
export async function loadDiaryPage(sql: Sql, request: DiaryPageRequest): Promise<DiaryPage> {
  const attacks = await listDiaryPage(sql, request);
  const days = attacks.map((attack) => getLocalDay(attack.startedAt));
  const countsByDay = request.incompleteOnly
    ? null
    : await countAttacksByDay(sql, { startDay: days.at(-1) ?? 0, endDay: days[0] ?? 0 });

  const entries = attacks.map((attack, index): DiaryEntry => {
    const day = getLocalDay(attack.startedAt);
    const previousAttack = attacks[index - 1] ?? request.previousAttack;
    const continuesDay =
      previousAttack !== undefined && getLocalDay(previousAttack.startedAt) === day;
    return {
      attack,
      dayHeader: continuesDay ? null : { day, attackCount: countsByDay?.get(day) ?? null },
    };
  });
  return { entries, hasMore: attacks.length === request.limit };
}
