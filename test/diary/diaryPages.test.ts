import { parseIsoDate } from '../../src/domain/time/calendar';
import { loadDiaryOverview } from '../../src/services/diaryOverview';
import { loadDiaryPage } from '../../src/services/diaryPages';
import { buildAttack } from '../support/builders';
import { createTestDevice } from '../support/device';

const MONDAY = parseIsoDate('2026-01-12');

test('a day that spans 2 pages has one header with its full count', async () => {
  const device = await createTestDevice({ attacks: [buildAttack(), buildAttack(), buildAttack()] });
  const loadPage = (previousAttack) =>
    device.runSql((sql) => loadDiaryPage(sql, { incompleteOnly: false, limit: 2, previousAttack }));

  const firstPage = await loadPage();
  const secondPage = await loadPage(firstPage.entries.at(-1).attack);

  const headers = [...firstPage.entries, ...secondPage.entries].map((entry) => entry.dayHeader);
  expect(headers).toEqual([{ day: parseIsoDate('2026-01-18'), attackCount: 3 }, null, null]);
});

test.each([
  ['in this week', '2026-01-12T09:00:00Z', null],
  ['in the previous week', '2026-01-05T09:00:00Z', 1],
  ['earlier', '2026-01-04T09:00:00Z', 0],
])('counts the previous week when the only attack is %s', async (_, startedAt, expectedCount) => {
  const device = await createTestDevice({ attacks: [buildAttack({ startedAt })] });

  const overview = await device.runSql((sql) => loadDiaryOverview(sql, MONDAY));

  expect(overview.previousWeekAttackCount).toBe(expectedCount);
});
