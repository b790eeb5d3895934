import fc from 'fast-check';

import { MAX_PERIOD_COUNT } from '../../src/domain/insights/periods';
import { sumBy } from '../../src/domain/math';
import { getWeekday, MINUTE_MS, WEEKDAYS } from '../../src/domain/time/calendar';
import { formatIsoTime } from '../../src/domain/time/zonedTime';
import {
  buildAttack,
  buildAttackOn,
  buildAttacksOn,
  buildCheckIn,
  buildRange,
} from '../support/builders';
import { buildTwoWeekAttacks, calculateInsights } from './diaries';

const listCounts = ({ timeline }) => timeline.periods.map((period) => period.attackCount);

test('starts the average at the first attack when that is later than the range start', async () => {
  const { rate } = await calculateInsights({ attacks: buildTwoWeekAttacks() });

  expect(rate).toEqual({
    range: buildRange('2026-01-05', '2026-01-18'),
    attackCount: 10,
    attacksPerWeek: 5,
  });
});

test('averages over the whole range when the first attack is earlier', async () => {
  const { rate } = await calculateInsights({ attacks: buildAttacksOn('2025-06-01', '2026-01-18') });

  expect(rate.attacksPerWeek).toBe(0.25);
});

test('does not start the average at an earlier daily score', async () => {
  const { rate } = await calculateInsights({
    attacks: buildTwoWeekAttacks(),
    checkIns: [buildCheckIn('2025-12-22')],
  });

  expect(rate.attacksPerWeek).toBe(5);
});

test('ends the average today when the range ends in the future', async () => {
  const { rate } = await calculateInsights(
    { attacks: buildTwoWeekAttacks() },
    { to: '2026-03-31', today: '2026-01-18' },
  );

  expect(rate.attacksPerWeek).toBe(5);
});

test.each([
  ['the diary is empty', [], {}],
  ['the range ends before the first attack', ['2026-02-01'], { today: '2026-02-02' }],
  [
    'the range starts after today',
    ['2026-01-01'],
    { from: '2026-02-01', to: '2026-02-28', today: '2026-01-18' },
  ],
])('has no rate and no periods when %s', async (_, isoDates, request) => {
  const insights = await calculateInsights({ attacks: buildAttacksOn(...isoDates) }, request);

  expect(insights).toMatchObject({
    attackCount: 0,
    rate: null,
    previousRate: null,
    timeline: { periods: [] },
  });
});

test('gives each week its count and mean severity', async () => {
  const { timeline } = await calculateInsights({ attacks: buildTwoWeekAttacks() });

  expect(timeline.periods).toMatchObject([
    { attackCount: 5, isPartial: false, severity: { value: 5.25, sampleCount: 4 } },
    { attackCount: 5, isPartial: false, severity: { value: 4.6, sampleCount: 5 } },
  ]);
});

test.each([
  [1, [1, 1]],
  [0, [2]],
])('splits a Sunday and a Monday by weekStart %i', async (weekStart, expectedCounts) => {
  const insights = await calculateInsights(
    { attacks: buildAttacksOn('2026-01-11', '2026-01-12') },
    { to: '2026-01-12', weekStart },
  );

  expect(listCounts(insights)).toEqual(expectedCounts);
});

test('gives a week without attacks a count of 0 and no severity', async () => {
  const attacks = ['2025-12-29', '2026-01-12'].map((date) => buildAttackOn(date, { severity: 4 }));

  const { timeline } = await calculateInsights({ attacks });

  expect(timeline.periods[1]).toMatchObject({ attackCount: 0, severity: { value: null } });
});

test('marks the weeks that either end cuts short as partial', async () => {
  const { timeline } = await calculateInsights(
    { attacks: buildAttacksOn('2025-12-31') },
    { to: '2026-01-14' },
  );

  expect(timeline.periods.map((period) => period.isPartial)).toEqual([true, false, true]);
});

test.each(['Pacific/Auckland', 'Europe/London', 'America/Los_Angeles'])(
  'selects attacks by their own offset on a device in %s',
  async (timeZone) => {
    const attacks = [
      ['2026-01-04T23:59:00-06:00', 1],
      ['2026-01-05T00:10:00+09:00', 2],
      ['2026-01-11T23:30:00-06:00', 4],
      ['2026-01-12T00:05:00+01:00', 8],
    ].map(([startedAt, severity]) => buildAttack({ startedAt, severity }));

    const { severity } = await calculateInsights(
      { attacks, timeZone },
      { from: '2026-01-05', to: '2026-01-11', today: '2026-01-18' },
    );

    expect(severity).toEqual({ value: 3, sampleCount: 2 });
  },
);

test('compares with the previous period when the diary covers all of it', async () => {
  const attacks = buildAttacksOn('2025-11-24', '2025-12-21', '2025-12-22');

  const { previousRate } = await calculateInsights({ attacks });

  expect(previousRate).toEqual({
    range: buildRange('2025-11-24', '2025-12-21'),
    attackCount: 2,
    attacksPerWeek: 0.5,
  });
});

test('has no previous rate when the diary starts 1 day into that period', async () => {
  const { previousRate } = await calculateInsights({ attacks: buildAttacksOn('2025-11-25') });

  expect(previousRate).toBeNull();
});

test('keeps single weeks for the longest 12 months', async () => {
  const { timeline } = await calculateInsights(
    { attacks: buildAttacksOn('2023-01-01') },
    { from: '2024-01-01', to: '2024-12-31', weekStart: 2 },
  );

  expect(timeline.periodDayCount).toBe(7);
});

test('gives a period of several weeks its attacks per week', async () => {
  const attacks = buildAttacksOn('2024-06-03', '2026-01-05', '2026-01-06', '2026-01-18');

  const { timeline } = await calculateInsights({ attacks }, { from: '2024-01-01' });

  expect(timeline.periods.at(-1)).toMatchObject({
    range: buildRange('2026-01-05', '2026-01-18'),
    attackCount: 3,
    attacksPerWeek: 1.5,
  });
});

describe('for every week start, UTC offset and diary length', () => {
  const lastStartMs = Date.parse('2026-01-17T00:00:00Z');
  const startTimes = fc.constantFrom(20, 400, 4_000, 40_000).chain((dayCount) =>
    fc.array(
      fc.record({
        epochMs: fc.nat(dayCount * 1440).map((minutes) => lastStartMs - minutes * MINUTE_MS),
        utcOffsetMinutes: fc.integer({ min: -48, max: 56 }).map((quarters) => quarters * 15),
      }),
      { minLength: 1, maxLength: 30 },
    ),
  );

  function checkInsights(check) {
    return fc.assert(
      fc.asyncProperty(startTimes, fc.constantFrom(...WEEKDAYS), async (times, weekStart) => {
        const attacks = times.map((time) => buildAttack({ startedAt: formatIsoTime(time) }));
        const insights = await calculateInsights({ attacks }, { from: '1900-01-01', weekStart });
        check(insights, attacks.length, weekStart);
      }),
      { seed: 4, numRuns: 40 },
    );
  }

  test('the counts of the periods sum to the total', () =>
    checkInsights(({ timeline }, attackCount) => {
      expect(sumBy(timeline.periods, (period) => period.attackCount)).toBe(attackCount);
    }));

  test('each period after the first begins on weekStart', () =>
    checkInsights(({ timeline }, _, weekStart) => {
      const weekdays = timeline.periods.slice(1).map(({ range }) => getWeekday(range.startDay));
      expect(weekdays.filter((weekday) => weekday !== weekStart)).toEqual([]);
    }));

  test('there are at most MAX_PERIOD_COUNT periods', () =>
    checkInsights(({ timeline }) => {
      expect(timeline.periods.length).toBeLessThanOrEqual(MAX_PERIOD_COUNT);
    }));
});
