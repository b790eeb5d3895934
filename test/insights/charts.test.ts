import fc from 'fast-check';

import { createRoundTicks, estimateTextWidth } from '../../src/domain/charts/axes';
import { buildBodyChart } from '../../src/domain/charts/bodyChart';
import { findNearestTargetIndex } from '../../src/domain/charts/shapes';
import { buildTemperatureChart } from '../../src/domain/charts/temperatureChart';
import {
  buildAttacksPerWeekChart,
  buildSeverityChart,
} from '../../src/domain/charts/timelineCharts';
import { createWeeklyTimeline } from '../../src/domain/insights/periods';
import { parseIsoDate } from '../../src/domain/time/calendar';
import { createDateFormatter } from '../../src/domain/time/dateFormatter';
import { buildAttack, buildAttackOn, buildAttacksOn, buildMedication } from '../support/builders';
import { buildTwoWeekAttacks, calculateInsights } from './diaries';

const dateFormatter = createDateFormatter({ languageTag: 'en-GB', uses24HourClock: true });
const OPTIONS = { width: 326, height: 156, fontSize: 11, dateFormatter, unit: 'C' } as const;

const listShapes = (chart, kind) => chart.shapes.filter((shape) => shape.kind === kind);

test.each([
  [0, 14, [0, 5, 10, 15]],
  [0, 2, [0, 1, 2]],
  [0, 130, [0, 50, 100, 150]],
  [-6, 9, [-10, -5, 0, 5, 10]],
  [3, 3, [3, 4]],
])('encloses %d to %d in round ticks', (min, max, expectedTicks) => {
  expect(createRoundTicks(min, max, 4)).toEqual(expectedTicks);
});

test('labels never collide or leave the chart, for any span, width and medication dates', () => {
  const endDay = parseIsoDate('2026-01-18');
  const layouts = fc.record({
    dayCount: fc.oneof(fc.nat(60), fc.nat(400), fc.nat(8_000)),
    width: fc.integer({ min: 240, max: 700 }),
    fontSize: fc.constantFrom(9, 11, 14.3),
    markPercents: fc.array(fc.nat(100), { maxLength: 12 }),
  });

  fc.assert(
    fc.property(layouts, ({ dayCount, markPercents, ...size }) => {
      const timeline = createWeeklyTimeline({ startDay: endDay - dayCount, endDay }, 1);
      const periods = timeline.periods.map((period) => ({
        ...period,
        attackCount: 9,
        attacksPerWeek: 9,
      }));
      const medicationMarks = markPercents
        .map((percent) => endDay - Math.round((dayCount * percent) / 100))
        .sort((first, second) => first - second)
        .map((day) => ({ medication: buildMedication(), kind: 'start', day }));
      const chart = buildAttacksPerWeekChart(
        { timeline: { ...timeline, periods }, medicationMarks },
        { ...OPTIONS, ...size },
      );

      const rowEnds = new Map();
      for (const { x, y, text, textAnchor } of listShapes(chart, 'text')) {
        if (textAnchor !== 'middle') continue;
        const halfWidth = estimateTextWidth(text, size.fontSize) / 2;
        expect(x - halfWidth).toBeGreaterThanOrEqual(rowEnds.get(y) ?? 0);
        expect(x + halfWidth).toBeLessThanOrEqual(size.width + 0.001);
        rowEnds.set(y, x + halfWidth);
      }
    }),
    { seed: 4, numRuns: 60 },
  );
});

test('draws only a partial week with a dashed outline', async () => {
  const insights = await calculateInsights(
    { attacks: buildAttacksOn('2026-01-05', '2026-01-12') },
    { to: '2026-01-14' },
  );

  const chart = buildAttacksPerWeekChart(insights, OPTIONS);

  const dashedBars = listShapes(chart, 'rect').filter((bar) => bar.strokeDasharray);
  expect(dashedBars.map((bar) => bar.x + bar.width / 2)).toEqual([
    expect.closeTo(chart.targets[1].x),
  ]);
});

test('breaks the severity line at a week without attacks', async () => {
  const attacks = ['2025-12-22', '2025-12-29', '2026-01-12'].map((isoDate) =>
    buildAttackOn(isoDate, { severity: 5 }),
  );

  const chart = buildSeverityChart(await calculateInsights({ attacks }), OPTIONS);

  expect(listShapes(chart, 'path')[0].d.match(/[ML]/g)).toEqual(['M', 'L', 'M']);
});

test.each([
  ['attacks per week', buildAttacksPerWeekChart],
  ['severity', buildSeverityChart],
])('marks a medication start at its day on the %s chart', async (_, buildChart) => {
  const medications = [buildMedication({ startDay: parseIsoDate('2026-01-15') })];
  const insights = await calculateInsights({ attacks: buildTwoWeekAttacks(), medications });

  const chart = buildChart(insights, OPTIONS);

  // Thursday is the middle of the second week.
  const verticalLines = listShapes(chart, 'line').filter((line) => line.x1 === line.x2);
  expect(verticalLines.map((line) => line.x1)).toEqual([expect.closeTo(chart.targets[1].x)]);
  expect(chart.notes).toContain('1 · Nifedipine 30 mg started 15 Jan 2026');
});

test('a tap far above a bar selects that bar', async () => {
  const insights = await calculateInsights({ attacks: buildTwoWeekAttacks() });
  const chart = buildAttacksPerWeekChart(insights, OPTIONS);

  const index = findNearestTargetIndex(chart, { x: 320, y: 0 });

  expect(chart.targets[index].description).toBe('12 Jan to 18 Jan: 5 attacks');
});

test('a tap on the scatter selects the nearest point, in the chosen unit', async () => {
  const { temperature } = await calculateInsights({ attacks: buildTwoWeekAttacks() });
  const chart = buildTemperatureChart(temperature, { ...OPTIONS, unit: 'F' });

  const index = findNearestTargetIndex(chart, { x: 326, y: 156 });

  expect(chart.targets[index].description).toBe('48°F, severity 0: 1 attack');
});

test.each([
  [[1, 2, 3, 4, 5], 1],
  [[2, 1, 4, 3, 5], 0],
])('draws a trend line only for a significant r: %j', async (severities, expectedLineCount) => {
  const attacks = severities.map((severity, tempC) => buildAttack({ severity, tempC }));
  const { temperature } = await calculateInsights({ attacks });

  const chart = buildTemperatureChart(temperature, OPTIONS);

  expect(listShapes(chart, 'path')).toHaveLength(expectedLineCount);
});

test.each([
  ['hands', ['Left little finger', 'Left thumb', 'Right thumb', 'Right little finger']],
  ['feet', ['Left little toe', 'Left big toe', 'Right big toe', 'Right little toe']],
])('draws the %s with the first digits toward each other', (group, expectedNames) => {
  const { targets } = buildBodyChart(group, { counts: [], sampleCount: 0 });

  const names = targets
    .sort((first, second) => first.x - second.x)
    .map(({ description }) => description.split(':')[0]);

  expect([names[0], names[4], names[5], names[9]]).toEqual(expectedNames);
});

test('shades only the digits that had attacks, the most frequent fully', () => {
  const counts = [
    { value: 'left_thumb', count: 1 },
    { value: 'right_thumb', count: 2 },
    { value: 'nose', count: 50 },
  ];

  const { shapes } = buildBodyChart('hands', { counts, sampleCount: 50 });

  const shading = shapes.filter(({ fill, opacity }) => fill === 'chartMark' && opacity > 0);
  expect(shading.map(({ opacity }) => opacity)).toEqual([expect.closeTo(0.59), 1]);
});
