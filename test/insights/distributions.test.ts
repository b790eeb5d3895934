import { getCount } from '../../src/domain/insights/statistics';
import { buildAttack, buildAttackOn, buildMedication, buildTrigger } from '../support/builders';
import { buildTwoWeekAttacks, calculateInsights } from './diaries';

function calculateForAttacks(...overrides) {
  return calculateInsights({ attacks: overrides.map((fields) => buildAttack(fields)) });
}

test('excludes an unanswered severity from the mean, and counts 0', async () => {
  const { severity } = await calculateInsights({ attacks: buildTwoWeekAttacks() });

  expect(severity).toEqual({ value: expect.closeTo(4.89, 2), sampleCount: 9 });
});

test('gives numbness and function loss their own sample counts', async () => {
  const insights = await calculateForAttacks({ numbness: 2, functionLoss: 9 }, { numbness: 5 });

  expect(insights).toMatchObject({
    numbness: { value: 3.5, sampleCount: 2 },
    functionLoss: { value: 9, sampleCount: 1 },
  });
});

test('counts duration bands as categories in their order', async () => {
  const { duration } = await calculateForAttacks(
    { durationBand: 'over_2_h' },
    { durationBand: 'under_5_min' },
    { durationBand: 'over_2_h' },
    {},
  );

  expect(duration.counts.map(({ count }) => count)).toEqual([1, 0, 0, 0, 0, 2]);
  expect(duration.sampleCount).toBe(3);
});

test.each([
  [[], null],
  [['under_5_min', '15_to_30_min', 'over_2_h'], '15_to_30_min'],
  [['5_to_15_min', 'over_2_h'], '5_to_15_min'],
])('the median of %j is %s', async (bands, expectedBand) => {
  const { duration } = await calculateForAttacks(
    ...bands.map((durationBand) => ({ durationBand })),
  );

  expect(duration.medianBand).toBe(expectedBand);
});

test('counts "still cold" as a rewarming band', async () => {
  const { rewarming } = await calculateForAttacks({ rewarmBand: 'still_cold' }, {});

  expect([getCount(rewarming, 'still_cold'), rewarming.sampleCount]).toEqual([1, 1]);
});

test('counts each color, and the attacks that have all three', async () => {
  const { colors } = await calculateForAttacks(
    { colors: ['white', 'blue', 'red'] },
    { colors: ['white', 'red'] },
    { colors: ['none_noticed'] },
    { colors: [] },
  );

  expect(colors.counts.map(({ count }) => count)).toEqual([2, 1, 2, 1]);
  expect(colors).toMatchObject({ allThreeCount: 1, sampleCount: 3 });
});

test('counts a coarse zone separately from the digits', async () => {
  const { zones } = await calculateForAttacks(
    { zones: ['left_thumb', 'nose'] },
    { zones: ['left_thumb'] },
    { zones: ['hands'], incomplete: true, source: 'watch' },
    { zones: [] },
  );

  expect(zones.counts.filter(({ count }) => count > 0)).toEqual([
    { value: 'left_thumb', count: 2 },
    { value: 'nose', count: 1 },
    { value: 'hands', count: 1 },
  ]);
  expect(zones.sampleCount).toBe(3);
});

test('takes the time of day from the clock where the attack was logged', async () => {
  const { timeOfDay } = await calculateForAttacks(
    { startedAt: '2026-01-05T00:10:00+09:00' },
    { startedAt: '2026-01-06T08:59:59+05:45' },
    { startedAt: '2026-01-06T09:00:00+00:00' },
    { startedAt: '2026-01-11T23:30:00-06:00' },
  );

  expect(timeOfDay.counts.map(({ count }) => count)).toEqual([1, 0, 1, 1, 0, 0, 0, 1]);
});

test('ranks the triggers of the range, archived ones included', async () => {
  const wind = buildTrigger({ label: 'Wind' });
  const cycling = buildTrigger({ label: 'Cycling', archived: true });
  const attacks = [
    buildAttack({ triggerIds: [wind.id, cycling.id] }),
    buildAttack({ triggerIds: [cycling.id] }),
    buildAttack(),
    buildAttackOn('2025-12-21', { triggerIds: [wind.id] }),
  ];

  const { triggers } = await calculateInsights({ triggers: [wind, cycling], attacks });

  expect(triggers).toEqual({
    counts: [
      { value: cycling, count: 2 },
      { value: wind, count: 1 },
    ],
    sampleCount: 2,
  });
});

test('counts the attacks on which a medication was noted', async () => {
  const medication = buildMedication();
  const attacks = [buildAttack({ medicationIds: [medication.id] }), buildAttack()];

  const { medications } = await calculateInsights({ medications: [medication], attacks });

  expect(medications).toEqual({ counts: [{ value: medication, count: 1 }], sampleCount: 1 });
});

test('excludes unsure outcomes from the success rate', async () => {
  const { relief } = await calculateInsights({ attacks: buildTwoWeekAttacks() });

  expect(relief.results).toEqual([
    { measure: 'warm_water', helpedCount: 6, ratedCount: 8, unsureCount: 2, successRate: 0.75 },
  ]);
});

test('ranks a measure that is only unsure last, without a rate', async () => {
  const { relief } = await calculateForAttacks({
    reliefEntries: [
      { id: 'a', measure: 'warm_water', outcome: 'unsure' },
      { id: 'b', measure: 'gloves', outcome: 'no_help' },
      { id: 'c', measure: 'massage', outcome: 'helped' },
    ],
  });

  expect(relief.results.map(({ successRate }) => successRate)).toEqual([1, 0, null]);
  expect(relief.sampleCount).toBe(1);
});
