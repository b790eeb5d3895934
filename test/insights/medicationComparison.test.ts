import { countDays, parseIsoDate } from '../../src/domain/time/calendar';
import {
  buildAttack,
  buildAttackOn,
  buildCheckIn,
  buildMedication,
  buildRange,
} from '../support/builders';
import { calculateInsights } from './diaries';

const START_DAY = parseIsoDate('2026-02-01');

function calculateAroundStartDay({
  firstDate = '2025-01-01',
  today = '2026-06-01',
  stopDate = null,
}) {
  const stopDay = stopDate && parseIsoDate(stopDate);
  return calculateInsights(
    {
      checkIns: [buildCheckIn(firstDate)],
      medications: [buildMedication({ startDay: START_DAY, stopDay })],
    },
    { to: today },
  );
}

test('matches figures that were calculated by hand', async () => {
  // The diary has 21 days before 1 February, so each window is 3 weeks.
  const attacks = [
    buildAttackOn('2026-01-11', { severity: 8, tempC: -4 }),
    buildAttackOn('2026-01-15', { severity: 6, tempC: -1 }),
    buildAttackOn('2026-01-20', { tempC: 2 }),
    buildAttackOn('2026-01-25', { severity: 7 }),
    buildAttackOn('2026-01-28', { severity: 9, tempC: -3 }),
    buildAttack({ startedAt: '2026-01-31T23:59:00-05:00', severity: 5, tempC: 1.5 }),
    buildAttack({ startedAt: '2026-02-01T00:00:00+01:00', severity: 4, tempC: 3 }),
    buildAttackOn('2026-02-10', { severity: 0, tempC: 6 }),
    buildAttackOn('2026-02-21', { severity: 5, tempC: 7.5 }),
    buildAttackOn('2026-02-22', { severity: 10, tempC: -20 }),
  ];
  const checkIns = Object.entries({
    '2026-01-12': 6,
    '2026-01-20': 7,
    '2026-01-31': 5,
    '2026-02-01': 2,
    '2026-02-21': 3,
    '2026-02-22': 10,
  }).map(([isoDate, score]) => buildCheckIn(isoDate, { score }));
  const medication = buildMedication({ startDay: START_DAY });

  const { medicationComparisons } = await calculateInsights(
    { attacks, checkIns, medications: [medication] },
    { to: '2026-03-01' },
  );

  expect(medicationComparisons).toEqual([
    {
      medication,
      before: {
        range: buildRange('2026-01-11', '2026-01-31'),
        attackCount: 6,
        attacksPerWeek: 2, // 6 ÷ 3
        severity: { value: 7, sampleCount: 5 }, // (8 + 6 + 7 + 9 + 5) ÷ 5
        dailyScore: { value: 6, sampleCount: 3 }, // (6 + 7 + 5) ÷ 3
        tempC: { value: -0.9, sampleCount: 5 }, // (−4 − 1 + 2 − 3 + 1.5) ÷ 5
      },
      after: {
        range: buildRange('2026-02-01', '2026-02-21'),
        attackCount: 3,
        attacksPerWeek: 1, // 3 ÷ 3
        severity: { value: 3, sampleCount: 3 }, // (4 + 0 + 5) ÷ 3
        dailyScore: { value: 2.5, sampleCount: 2 }, // (2 + 3) ÷ 2
        tempC: { value: 5.5, sampleCount: 3 }, // (3 + 6 + 7.5) ÷ 3
      },
    },
  ]);
});

test.each([
  ['the limit', {}, 28],
  ['the first entry', { firstDate: '2026-01-18' }, 14],
  ['today', { today: '2026-02-14' }, 14],
  ['the stop date', { stopDate: '2026-02-20' }, 20],
])('cuts both windows to the same length at %s', async (_, diary, expectedDayCount) => {
  const [{ before, after }] = (await calculateAroundStartDay(diary)).medicationComparisons;

  expect([before.range, after.range].map(countDays)).toEqual([expectedDayCount, expectedDayCount]);
});

test.each([
  ['too_few_days_before', { firstDate: '2026-01-19' }],
  ['too_few_days_after', { today: '2026-02-13' }],
  ['stopped_early', { stopDate: '2026-02-13' }],
])('reports %s with 13 days on one side', async (reason, diary) => {
  expect(await calculateAroundStartDay(diary)).toMatchObject({
    medicationComparisons: [],
    unavailableComparisons: [{ reason }],
  });
});

test.each([
  ['has no start date', {}],
  ['starts after the range', { startDay: START_DAY }],
  ['stopped before the range', { startDay: START_DAY - 200, stopDay: START_DAY - 100 }],
])('ignores a medication that %s', async (_, dates) => {
  const insights = await calculateInsights(
    { checkIns: [buildCheckIn('2025-01-01')], medications: [buildMedication(dates)] },
    { today: '2026-06-01' },
  );

  expect(insights).toMatchObject({
    medicationMarks: [],
    medicationComparisons: [],
    unavailableComparisons: [],
  });
});

test('marks the start and the stop within the range', async () => {
  const { medicationMarks } = await calculateAroundStartDay({ stopDate: '2026-02-20' });

  expect(medicationMarks).toMatchObject([
    { kind: 'start', day: START_DAY },
    { kind: 'stop', day: START_DAY + 19 },
  ]);
});
