import { useCallback } from 'react';

import { findFirstAttackDay, findFirstEntryDay } from '../../data/attackQueries';
import type { Sql } from '../../data/database';
import type { Insights } from '../../domain/insights/insights';
import { type RangePreset, resolveRangePreset } from '../../domain/time/ranges';
import { loadInsights } from '../../services/insights/loadInsights';
import { useToday } from '../useEnvironment';
import { type QueryResult, useQuery } from '../useQuery';
import { useSetting } from '../useSettings';

export interface InsightsData {
  insights: Insights;
  /** True when the diary has attacks from before the range. */
  hasEarlierAttacks: boolean;
}

export function useInsights(preset: RangePreset): QueryResult<InsightsData> {
  const today = useToday();
  const weekStart = useSetting('weekStart');
  return useQuery(
    useCallback(
      async (sql: Sql): Promise<InsightsData> => {
        const range = resolveRangePreset(preset, today, await findFirstEntryDay(sql));
        const firstAttackDay = await findFirstAttackDay(sql);
        return {
          insights: await loadInsights(sql, { range, today, weekStart }),
          hasEarlierAttacks: firstAttackDay !== null && firstAttackDay < range.startDay,
        };
      },
      [preset, today, weekStart],
    ),
  );
}
