import type { Sql } from '../../data/database';
import { getAttackTotals } from '../../data/insights/attackStatistics';
import { getMeanScore } from '../../data/insights/checkInStatistics';
import type { ComparisonWindow, Insights } from '../../domain/insights/insights';
import { type DatedMedication, planComparison } from '../../domain/insights/medicationPeriods';
import { createAttackRate } from '../../domain/insights/statistics';
import type { DayRange } from '../../domain/time/calendar';

type Comparisons = Pick<Insights, 'medicationComparisons' | 'unavailableComparisons'>;

async function loadWindow(sql: Sql, range: DayRange): Promise<ComparisonWindow> {
  const { attackCount, severity, tempC } = await getAttackTotals(sql, range);
  return {
    ...createAttackRate(attackCount, range),
    severity,
    tempC,
    dailyScore: await getMeanScore(sql, range),
  };
}

/** `diaryRange` runs from the diary's first entry to today. */
export async function loadMedicationComparisons(
  sql: Sql,
  medications: readonly DatedMedication[],
  diaryRange: DayRange,
): Promise<Comparisons> {
  const comparisons: Comparisons = { medicationComparisons: [], unavailableComparisons: [] };
  for (const medication of medications) {
    const plan = planComparison(medication, diaryRange);
    if ('reason' in plan) {
      comparisons.unavailableComparisons.push({ medication, reason: plan.reason });
    } else {
      comparisons.medicationComparisons.push({
        medication,
        before: await loadWindow(sql, plan.before),
        after: await loadWindow(sql, plan.after),
      });
    }
  }
  return comparisons;
}
