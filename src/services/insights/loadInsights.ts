import { findFirstEntryDay } from '../../data/attackQueries';
import type { Sql } from '../../data/database';
import { getAttackDistributions } from '../../data/insights/attackDistributions';
import { listTemperatureGroups } from '../../data/insights/attackStatistics';
import { countLinkedItems, getReliefResults } from '../../data/insights/childRowStatistics';
import { listMedications } from '../../data/medications';
import { listTriggers } from '../../data/triggers';
import type { Insights } from '../../domain/insights/insights';
import { listMedicationMarks, listTakenMedications } from '../../domain/insights/medicationPeriods';
import { summarizeTemperature } from '../../domain/insights/temperatureInsights';
import {
  type DayRange,
  type EpochDay,
  intersectRanges,
  type Weekday,
} from '../../domain/time/calendar';
import { loadAttackTrend } from './loadAttackTrend';
import { loadDailyScore } from './loadDailyScore';
import { loadMedicationComparisons } from './loadMedicationComparisons';

export interface InsightsRequest {
  range: DayRange;
  today: EpochDay;
  weekStart: Weekday;
}

/** Accepts any range. Its days after `today` are excluded from every statistic. */
export async function loadInsights(
  sql: Sql,
  { range, today, weekStart }: InsightsRequest,
): Promise<Insights> {
  const diaryRange = { startDay: (await findFirstEntryDay(sql)) ?? today, endDay: today };
  const elapsedRange = { ...range, endDay: Math.min(range.endDay, today) };
  const coveredRange = intersectRanges(range, diaryRange);
  const triggers = await listTriggers(sql);
  const medications = await listMedications(sql);
  const takenMedications = listTakenMedications(medications, elapsedRange);

  return {
    range,
    ...(await loadAttackTrend(sql, elapsedRange, weekStart)),
    ...(await getAttackDistributions(sql, coveredRange)),
    temperature: summarizeTemperature(await listTemperatureGroups(sql, coveredRange)),
    triggers: await countLinkedItems(sql, coveredRange, 'attack_triggers', triggers),
    medications: await countLinkedItems(sql, coveredRange, 'attack_medications', medications),
    relief: await getReliefResults(sql, coveredRange),
    dailyScore: await loadDailyScore(sql, coveredRange, weekStart),
    medicationMarks: listMedicationMarks(medications, coveredRange),
    ...(await loadMedicationComparisons(sql, takenMedications, diaryRange)),
  };
}
