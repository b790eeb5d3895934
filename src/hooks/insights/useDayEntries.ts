import { useCallback } from 'react';

import { findCheckIn } from '../../data/checkIns';
import type { Sql } from '../../data/database';
import { listAttacksOfDay } from '../../data/diaryQueries';
import type { AttackFields } from '../../domain/attack';
import { type DayStatus, getDayStatus } from '../../domain/insights/calendarMonth';
import type { EpochDay } from '../../domain/time/calendar';
import { type QueryResult, useQuery } from '../useQuery';

export interface DayEntries {
  attacks: AttackFields[];
  status: DayStatus;
}

export function useDayEntries(day: EpochDay): QueryResult<DayEntries> {
  return useQuery(
    useCallback(
      async (sql: Sql): Promise<DayEntries> => {
        const attacks = await listAttacksOfDay(sql, day);
        const checkIn = await findCheckIn(sql, day);
        return { attacks, status: getDayStatus(attacks.length, checkIn !== null) };
      },
      [day],
    ),
  );
}
