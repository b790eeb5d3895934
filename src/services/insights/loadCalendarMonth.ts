import { countAttacksByDay } from '../../data/attackQueries';
import { listCheckIns } from '../../data/checkIns';
import type { Sql } from '../../data/database';
import { type CalendarMonth, getDayStatus } from '../../domain/insights/calendarMonth';
import { type EpochDay, getMonthRange, listDays } from '../../domain/time/calendar';

export async function loadCalendarMonth(sql: Sql, dayInMonth: EpochDay): Promise<CalendarMonth> {
  const range = getMonthRange(dayInMonth);
  const countsByDay = await countAttacksByDay(sql, range);
  const checkInDays = new Set((await listCheckIns(sql, range)).map(({ day }) => day));
  const days = listDays(range).map((day) => {
    const attackCount = countsByDay.get(day) ?? 0;
    return { day, attackCount, status: getDayStatus(attackCount, checkInDays.has(day)) };
  });
  return { range, days };
}
