import fc from 'fast-check';

import { calculateCorrelation, calculatePValue } from '../../src/domain/insights/correlation';
import { MAX_SCATTER_COLUMN_COUNT } from '../../src/domain/insights/temperatureInsights';
import { sumBy } from '../../src/domain/math';
import {
  convertFromCelsius,
  convertToCelsius,
  createTemperature,
} from '../../src/domain/temperature';
import { buildAttack } from '../support/builders';
import { buildTwoWeekAttacks, calculateInsights } from './diaries';

/** [temperature, severity] */
type Pair = [number, number];

async function summarizePairs(pairs: Pair[]) {
  const attacks = pairs.map(([tempC, severity]) => buildAttack({ tempC, severity }));
  return (await calculateInsights({ attacks })).temperature;
}

function correlatePairs(pairs: Pair[]) {
  return calculateCorrelation(
    pairs.map(([temp, severity]) => ({
      severity,
      attackCount: 1,
      minTemp: temp,
      maxTemp: temp,
      tempSum: temp,
      tempSquareSum: temp * temp,
    })),
  );
}

const pairLists = fc
  .array(
    fc.tuple(
      fc.integer({ min: -600, max: 600 }).map((tenths) => tenths / 10),
      fc.integer({ min: 0, max: 10 }),
    ),
    { minLength: 5, maxLength: 60 },
  )
  .filter((pairs) => correlatePairs(pairs) !== null);

test('correlates the attacks that have both a temperature and a severity', async () => {
  const { temperature } = await calculateInsights({ attacks: buildTwoWeekAttacks() });

  expect(temperature).toMatchObject({
    sampleCount: 8,
    correlation: { r: expect.closeTo(-0.9657, 4), isSignificant: true },
  });
});

test('counts a manual temperature', async () => {
  const attack = buildAttack({
    severity: 3,
    temperature: createTemperature('manual', { tempC: 4 }),
  });

  const { temperature } = await calculateInsights({ attacks: [attack] });

  expect(temperature.points).toEqual([{ tempC: 4, severity: 3, attackCount: 1 }]);
});

test.each([
  [4, null],
  [5, expect.objectContaining({ r: 1, slope: 2, intercept: 1 })],
])('applies the minimum of 5 pairs to %i pairs', (pairCount, expectedCorrelation) => {
  const pairs = Array.from({ length: pairCount }, (_, index): Pair => [index, 2 * index + 1]);

  expect(correlatePairs(pairs)).toEqual(expectedCorrelation);
});

test('has no correlation when severity is constant', async () => {
  const { correlation } = await summarizePairs([1, 2, 3, 4, 5].map((tempC) => [tempC, 7]));

  expect(correlation).toBeNull();
});

test('treats temperatures that differ by floating-point error as constant', async () => {
  const tempsC = [0.3, 0.1 + 0.2, 0.3, convertToCelsius(32.54, 'F'), 0.3, 0.3];

  const { correlation } = await summarizePairs(tempsC.map((tempC, index) => [tempC, index]));

  expect(correlation).toBeNull();
});

// The critical values of r at the two-sided 5% level, as tabulated for n − 2 degrees of freedom.
test.each([
  [5, 0.8783],
  [6, 0.8114],
  [7, 0.7545],
  [10, 0.6319],
  [27, 0.3809],
  [102, 0.1946],
  [1002, 0.0619],
])('with %i attacks, p crosses 0.05 at r = %d', (sampleCount, criticalR) => {
  expect(calculatePValue(criticalR - 0.0001, sampleCount)).toBeGreaterThan(0.05);
  expect(calculatePValue(-criticalR - 0.0001, sampleCount)).toBeLessThan(0.05);
});

test('a strong r of few attacks is not significant', () => {
  const pairs = [2, 1, 4, 3, 5].map((severity, tempC): Pair => [tempC, severity]);

  expect(correlatePairs(pairs)).toMatchObject({ r: expect.closeTo(0.8), isSignificant: false });
});

test('r is the same in °C and °F', () => {
  fc.assert(
    fc.property(pairLists, (pairs) => {
      const fahrenheitPairs = pairs.map(([tempC, severity]): Pair => [
        convertFromCelsius(tempC, 'F'),
        severity,
      ]);
      expect(correlatePairs(fahrenheitPairs).r).toBeCloseTo(correlatePairs(pairs).r, 8);
    }),
    { seed: 4 },
  );
});

describe('with 3,000 attacks from −60 to 60°C', () => {
  const pairs = Array.from({ length: 3_000 }, (_, index): Pair => [
    index / 25 - 60,
    (index % 7) + Math.floor(index / 600),
  ]);
  let temperature;
  beforeAll(async () => {
    temperature = await summarizePairs(pairs);
  });

  test('the scatter is bounded', () => {
    expect(temperature.points.length).toBeLessThanOrEqual(MAX_SCATTER_COLUMN_COUNT * 11);
  });

  test('the scatter accounts for every attack', () => {
    expect(sumBy(temperature.points, (point) => point.attackCount)).toBe(3_000);
  });

  test('r equals that of the ungrouped pairs', () => {
    expect(temperature.correlation.r).toBeCloseTo(correlatePairs(pairs).r, 10);
  });
});

test('puts a temperature on the edge of 2 bands into the warmer one', async () => {
  const { bands } = await summarizePairs([
    [-10.1, 10],
    [-5, 9],
    [-0.1, 6],
    [0, 4],
    [20, 1],
  ]);

  expect(bands).toEqual([
    { minTempC: null, maxTempC: -10, severity: { value: 10, sampleCount: 1 } },
    { minTempC: -5, maxTempC: 0, severity: { value: 7.5, sampleCount: 2 } },
    { minTempC: 0, maxTempC: 5, severity: { value: 4, sampleCount: 1 } },
    { minTempC: 20, maxTempC: null, severity: { value: 1, sampleCount: 1 } },
  ]);
});
