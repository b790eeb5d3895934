import { findFirstEntryDay } from '../../data/attackQueries';
import type { Sql } from '../../data/database';
import { listReports } from '../../data/reports';
import type { Report } from '../../domain/reports/report';
import { type QueryResult, useQuery } from '../useQuery';

export interface ReportsOverview {
  hasEntries: boolean;
  reports: Report[];
}

async function loadReportsOverview(sql: Sql): Promise<ReportsOverview> {
  return { hasEntries: (await findFirstEntryDay(sql)) !== null, reports: await listReports(sql) };
}

export function useReportsOverview(): QueryResult<ReportsOverview> {
  return useQuery(loadReportsOverview);
}
