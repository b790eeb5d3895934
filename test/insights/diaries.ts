import type { ReliefOutcome } from '../../src/domain/attack';
import { parseIsoDate, type Weekday } from '../../src/domain/time/calendar';
import { loadInsights } from '../../src/services/insights/loadInsights';
import { buildAttackOn, buildRange } from '../support/builders';
import { createTestDevice, type DeviceOptions } from '../support/device';

const TWO_WEEK_ROWS: [string, number | null, number | undefined, ReliefOutcome][] = [
  ['2026-01-05', 8, -6, 'helped'],
  ['2026-01-06', 7, -3.5, 'helped'],
  ['2026-01-08', 6, 0, 'helped'],
  ['2026-01-09', 0, 9, 'helped'],
  ['2026-01-11', null, 2, 'helped'],
  ['2026-01-12', 5, 1.5, 'helped'],
  ['2026-01-13', 4, undefined, 'no_help'],
  ['2026-01-15', 3, 6, 'no_help'],
  ['2026-01-17', 7, -1, 'unsure'],
  ['2026-01-18', 4, 4.5, 'unsure'],
];

/** 10 attacks from Monday 5 to Sunday 18 January 2026, which is the tests' default today. */
export function buildTwoWeekAttacks() {
  return TWO_WEEK_ROWS.map(([isoDate, severity, tempC, outcome]) =>
    buildAttackOn(isoDate, {
      severity,
      tempC,
      durationBand: '5_to_15_min',
      reliefEntries: [{ id: `relief-${isoDate}`, measure: 'warm_water', outcome }],
    }),
  );
}

interface InsightsOptions {
  from?: string;
  to?: string;
  today?: string;
  weekStart?: Weekday;
}

export async function calculateInsights(
  diary: DeviceOptions,
  { from = '2025-12-22', to = '2026-01-18', today = to, weekStart = 1 }: InsightsOptions = {},
) {
  const device = await createTestDevice(diary);
  const request = { range: buildRange(from, to), today: parseIsoDate(today), weekStart };
  return device.runSql((sql) => loadInsights(sql, request));
}
