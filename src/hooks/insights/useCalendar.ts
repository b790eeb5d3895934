import { useCallback, useState } from 'react';

import type { Sql } from '../../data/database';
import type { CalendarMonth } from '../../domain/insights/calendarMonth';
import { addMonths } from '../../domain/time/calendar';
import { loadCalendarMonth } from '../../services/insights/loadCalendarMonth';
import { useToday } from '../useEnvironment';
import { type QueryResult, useQuery } from '../useQuery';

export interface Calendar {
  query: QueryResult<CalendarMonth>;
  /** 0 is the current month, and -1 the one before. */
  monthOffset: number;
  setMonthOffset: (monthOffset: number) => void;
}

export function useCalendar(): Calendar {
  const [monthOffset, setMonthOffset] = useState(0);
  const dayInMonth = addMonths(useToday(), monthOffset);
  const query = useQuery(
    useCallback((sql: Sql) => loadCalendarMonth(sql, dayInMonth), [dayInMonth]),
  );
  return { query, monthOffset, setMonthOffset };
}
