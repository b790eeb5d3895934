import { sumBy } from '../math';
import { calculateCorrelation, type TemperatureGroup } from './correlation';
import type { ScatterPoint, TemperatureBand, TemperatureInsights } from './insights';
import { createMean } from './statistics';

export const MAX_SCATTER_COLUMN_COUNT = 24;

/** These are whole numbers in °F too. */
const BAND_EDGES_C = [-10, -5, 0, 5, 10, 15, 20];

/** Merges neighboring degrees, so that each severity has MAX_SCATTER_COLUMN_COUNT points at most. */
function createScatterPoints(groups: readonly TemperatureGroup[]): ScatterPoint[] {
  const degrees = groups.map((group) => Math.floor(group.minTemp));
  const minDegree = Math.min(...degrees);
  const columnWidth = Math.ceil((Math.max(...degrees) - minDegree + 1) / MAX_SCATTER_COLUMN_COUNT);

  const cells = new Map<string, { severity: number; attackCount: number; tempSum: number }>();
  for (const { severity, attackCount, minTemp, tempSum } of groups) {
    const key = `${Math.floor((minTemp - minDegree) / columnWidth)}:${severity}`;
    const cell = cells.get(key);
    cells.set(key, {
      severity,
      attackCount: attackCount + (cell?.attackCount ?? 0),
      tempSum: tempSum + (cell?.tempSum ?? 0),
    });
  }
  return [...cells.values()].map(({ severity, attackCount, tempSum }) => ({
    tempC: tempSum / attackCount,
    severity,
    attackCount,
  }));
}

function createBands(groups: readonly TemperatureGroup[]): TemperatureBand[] {
  return [null, ...BAND_EDGES_C]
    .map((minTempC, index): TemperatureBand => {
      const maxTempC = BAND_EDGES_C[index] ?? null;
      const bandGroups = groups.filter(
        ({ minTemp }) => minTemp >= (minTempC ?? -Infinity) && minTemp < (maxTempC ?? Infinity),
      );
      const severity = createMean(
        sumBy(bandGroups, (group) => group.severity * group.attackCount),
        sumBy(bandGroups, (group) => group.attackCount),
      );
      return { minTempC, maxTempC, severity };
    })
    .filter((band) => band.severity.sampleCount > 0);
}

/** Each of `groups` must be in °C, and lie within one whole degree. */
export function summarizeTemperature(groups: readonly TemperatureGroup[]): TemperatureInsights {
  return {
    sampleCount: sumBy(groups, (group) => group.attackCount),
    correlation: calculateCorrelation(groups),
    points: createScatterPoints(groups),
    bands: createBands(groups),
  };
}
