import type { ScorePeriod } from '../../domain/insights/insights';
import type { Timeline } from '../../domain/insights/periods';
import { createMean, type Mean } from '../../domain/insights/statistics';
import type { DayRange } from '../../domain/time/calendar';
import type { Sql } from '../database';
import { formatPeriodIndex, getRangeParameters, selectTotals } from './aggregates';

const SCORE_COLUMNS = 'total(score) AS score_sum, count(*) AS day_count';
const FROM_RANGE = 'FROM check_ins WHERE day BETWEEN ? AND ?';

interface ScoreRow {
  score_sum: number;
  day_count: number;
}

function decodeScore(row: ScoreRow | undefined): Mean {
  return createMean(row?.score_sum ?? 0, row?.day_count ?? 0);
}

export async function getMeanScore(sql: Sql, range: DayRange): Promise<Mean> {
  const statement = `SELECT ${SCORE_COLUMNS} ${FROM_RANGE}`;
  return decodeScore(await selectTotals<ScoreRow>(sql, statement, range));
}

export function countCheckInDays(
  sql: Sql,
  range: DayRange,
): Promise<{ attackFreeDayCount: number; soreDayCount: number }> {
  return selectTotals(
    sql,
    `SELECT total(NOT EXISTS (SELECT 1 FROM attacks WHERE local_day = day)) AS attackFreeDayCount,
       total(has_sore) AS soreDayCount ${FROM_RANGE}`,
    range,
  );
}

export async function listScoresByPeriod(
  sql: Sql,
  range: DayRange,
  timeline: Timeline,
): Promise<ScorePeriod[]> {
  const rows = await sql.select<ScoreRow & { period_index: number }>(
    `SELECT ${formatPeriodIndex('day', timeline)} AS period_index, ${SCORE_COLUMNS}
     ${FROM_RANGE} GROUP BY period_index`,
    getRangeParameters(range),
  );
  const rowsByIndex = new Map(rows.map((row) => [row.period_index, row]));
  return timeline.periods.map((period, index) => ({
    ...period,
    score: decodeScore(rowsByIndex.get(index)),
  }));
}
