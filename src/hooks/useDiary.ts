import { useCallback, useRef, useState } from 'react';

import type { Sql } from '../data/database';
import { getWeekStartDay } from '../domain/time/calendar';
import { type DiaryOverview, loadDiaryOverview } from '../services/diaryOverview';
import { DIARY_PAGE_SIZE, type DiaryPage, loadDiaryPage } from '../services/diaryPages';
import { useAction } from './useAction';
import { useToday } from './useEnvironment';
import { type QueryResult, useQuery } from './useQuery';
import { useServices } from './useServices';
import { useSetting } from './useSettings';

export interface DiaryData extends DiaryPage {
  overview: DiaryOverview;
  incompleteOnly: boolean;
}

export interface Diary {
  query: QueryResult<DiaryData>;
  loadNextPage: () => void;
  setIncompleteOnly: (incompleteOnly: boolean) => void;
}

export function useDiary(): Diary {
  const { database } = useServices();
  const weekStartDay = getWeekStartDay(useToday(), useSetting('weekStart'));
  const [isFilterOn, setIsFilterOn] = useState(false);
  // A reload covers all rows that were paged in, so that the list keeps its scroll position.
  const rowLimit = useRef(DIARY_PAGE_SIZE);
  // Appended pages belong to one query result, and are dropped when a reload replaces it.
  const [extension, setExtension] = useState<{ base: DiaryData; data: DiaryData }>();

  const query = useQuery(
    useCallback(
      async (sql: Sql): Promise<DiaryData> => {
        const overview = await loadDiaryOverview(sql, weekStartDay);
        const incompleteOnly = isFilterOn && overview.incompleteCount > 0;
        const page = await loadDiaryPage(sql, { incompleteOnly, limit: rowLimit.current });
        return { ...page, overview, incompleteOnly };
      },
      [isFilterOn, weekStartDay],
    ),
  );
  const base = query.data;
  const data = extension && extension.base === base ? extension.data : base;

  // Completing the last incomplete entry ends the filter.
  if (isFilterOn && data?.overview.incompleteCount === 0) setIsFilterOn(false);

  const nextPageAction = useAction(async () => {
    if (!base || !data?.hasMore) return;
    rowLimit.current = data.entries.length + DIARY_PAGE_SIZE;
    const page = await database.read((sql) =>
      loadDiaryPage(sql, {
        incompleteOnly: data.incompleteOnly,
        previousAttack: data.entries.at(-1)?.attack,
        limit: DIARY_PAGE_SIZE,
      }),
    );
    setExtension({ base, data: { ...data, ...page, entries: [...data.entries, ...page.entries] } });
  }, "Couldn't load older attacks.");

  function setIncompleteOnly(incompleteOnly: boolean): void {
    rowLimit.current = DIARY_PAGE_SIZE;
    setIsFilterOn(incompleteOnly);
  }

  return { query: { ...query, data }, loadNextPage: nextPageAction.run, setIncompleteOnly };
}
