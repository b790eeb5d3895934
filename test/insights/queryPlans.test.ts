import { parseIsoDate } from '../../src/domain/time/calendar';
import { loadInsights } from '../../src/services/insights/loadInsights';
import { buildCheckIn, buildMedication, buildRange } from '../support/builders';
import { createTestDevice } from '../support/device';
import { listQueryPlanSteps } from '../support/listQueryPlanSteps';
import { buildTwoWeekAttacks } from './diaries';

test('scans no table that grows with the diary', async () => {
  const device = await createTestDevice({
    attacks: buildTwoWeekAttacks(),
    checkIns: [buildCheckIn('2025-11-01'), buildCheckIn('2026-01-10')],
    medications: [buildMedication({ startDay: parseIsoDate('2025-12-25') })],
  });
  const range = buildRange('2026-01-12', '2026-01-18');

  const planSteps = await listQueryPlanSteps(device, (sql) =>
    loadInsights(sql, { range, today: range.endDay, weekStart: 1 }),
  );

  const scannedTables = new Set(planSteps.flatMap((step) => /^SCAN (\w+)/.exec(step)?.[1] ?? []));
  expect([...scannedTables].sort()).toEqual(['json_each', 'medications', 'triggers']);
});
