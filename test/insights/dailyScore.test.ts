import { buildAttacksOn, buildCheckIn, buildRange } from '../support/builders';
import { calculateInsights } from './diaries';

const DIARY = {
  attacks: buildAttacksOn('2026-01-04', '2026-01-10'),
  checkIns: [
    buildCheckIn('2025-12-21', { score: 10, hasSore: true }),
    buildCheckIn('2026-01-04', { score: 9, hasSore: true }),
    buildCheckIn('2026-01-05', { score: 3 }),
    buildCheckIn('2026-01-18', { score: 0 }),
  ],
};

test('is null when no day of the range is answered', async () => {
  const { dailyScore } = await calculateInsights({ checkIns: [buildCheckIn('2025-12-21')] });

  expect(dailyScore).toBeNull();
});

test('averages the answered days of the range, and counts a score of 0', async () => {
  const { dailyScore } = await calculateInsights(DIARY);

  expect(dailyScore.mean).toEqual({ value: 4, sampleCount: 3 });
});

test('averages the last 14 days of the range', async () => {
  const { dailyScore } = await calculateInsights(DIARY, { today: '2026-06-01' });

  expect(dailyScore.recentMean).toEqual({ value: 1.5, sampleCount: 2 });
});

test('keeps the recent mean inside a range of fewer than 14 days', async () => {
  const { dailyScore } = await calculateInsights(DIARY, { from: '2026-01-12' });

  expect(dailyScore.recentRange).toEqual(buildRange('2026-01-12', '2026-01-18'));
});

test('counts a day as attack-free only when it is answered and has no attack', async () => {
  const { dailyScore } = await calculateInsights(DIARY);

  expect(dailyScore.attackFreeDayCount).toBe(2);
});

test('counts the days with a sore', async () => {
  const { dailyScore } = await calculateInsights(DIARY);

  expect(dailyScore.soreDayCount).toBe(1);
});

test('has a value per day over a short range, with gaps, even without attacks', async () => {
  const checkIns = [buildCheckIn('2026-01-16', { score: 2 }), buildCheckIn('2026-01-18')];

  const { dailyScore } = await calculateInsights({ checkIns });

  expect(dailyScore.timeline.periods.map(({ score }) => score.value)).toEqual([2, null, 3]);
});

test('has weekly means over a long range', async () => {
  const checkIns = [
    buildCheckIn('2025-09-01'),
    buildCheckIn('2026-01-12', { score: 2 }),
    buildCheckIn('2026-01-18', { score: 5 }),
  ];

  const { dailyScore } = await calculateInsights({ checkIns }, { from: '2025-10-19' });

  expect(dailyScore.timeline.periods.at(-1).score).toEqual({ value: 3.5, sampleCount: 2 });
});
