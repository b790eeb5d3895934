import { countAttacksByDay, findFirstAttackDay } from '../data/attackQueries';
import type { Sql } from '../data/database';
import { countIncompleteAttacks } from '../data/diaryQueries';
import { sumBy } from '../domain/math';
import { DAYS_PER_WEEK, type EpochDay, listDays } from '../domain/time/calendar';

export const MAX_INCOMPLETE_COUNT = 99;

export interface DiaryOverview {
  hasAttacks: boolean;
  /** MAX_INCOMPLETE_COUNT + 1 represents any larger count. */
  incompleteCount: number;
  weekDays: { day: EpochDay; attackCount: number }[];
  weekAttackCount: number;
  /** Null when the diary starts in this week. */
  previousWeekAttackCount: number | null;
}

export async function loadDiaryOverview(sql: Sql, weekStartDay: EpochDay): Promise<DiaryOverview> {
  const week = { startDay: weekStartDay, endDay: weekStartDay + DAYS_PER_WEEK - 1 };
  const previousWeek = { startDay: weekStartDay - DAYS_PER_WEEK, endDay: weekStartDay - 1 };
  const firstAttackDay = await findFirstAttackDay(sql);
  const countsByDay = await countAttacksByDay(sql, { ...week, startDay: previousWeek.startDay });
  const getCount = (day: EpochDay): number => countsByDay.get(day) ?? 0;
  const sumCounts = (days: EpochDay[]): number => sumBy(days, getCount);
  const hasPreviousWeek = firstAttackDay !== null && firstAttackDay < weekStartDay;

  return {
    hasAttacks: firstAttackDay !== null,
    incompleteCount: await countIncompleteAttacks(sql, MAX_INCOMPLETE_COUNT + 1),
    weekDays: listDays(week).map((day) => ({ day, attackCount: getCount(day) })),
    weekAttackCount: sumCounts(listDays(week)),
    previousWeekAttackCount: hasPreviousWeek ? sumCounts(listDays(previousWeek)) : null,
  };
}
