import { useCallback, useState } from 'react';

import type { Sql } from '../../data/database';
import type { RangeSelection } from '../../domain/reports/reportRange';
import type { RangePreset } from '../../domain/time/ranges';
import { loadRangePreview, type RangePreview } from '../../services/reports/loadRangePreview';
import { useToday } from '../useEnvironment';
import { type QueryResult, useQuery } from '../useQuery';
import { useServices } from '../useServices';

export interface ReportRange {
  query: QueryResult<RangePreview>;
  setSelection: (selection: RangeSelection) => void;
}

export function useReportRange(initialPreset: RangePreset): ReportRange {
  const { clock } = useServices();
  const today = useToday();
  const [selection, setSelection] = useState<RangeSelection>({ choice: initialPreset });
  const query = useQuery(
    useCallback(
      (sql: Sql) => loadRangePreview(sql, selection, { today, timeZone: clock.getTimeZone() }),
      [clock, selection, today],
    ),
  );
  return { query, setSelection };
}
