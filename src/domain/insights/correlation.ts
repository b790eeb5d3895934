import { clampValue, sumBy } from '../math';

export const MIN_CORRELATION_SAMPLE_COUNT = 5;
const SIGNIFICANCE_LEVEL = 0.05;

// Readings have a resolution of 0.1°, so a smaller spread is floating-point error, as from a
// conversion between units.
const MIN_TEMPERATURE_SPREAD = 0.005;

/** The sufficient statistics of some attacks that have the same severity. */
export interface TemperatureGroup {
  severity: number;
  attackCount: number;
  minTemp: number;
  maxTemp: number;
  tempSum: number;
  tempSquareSum: number;
}

export interface Correlation {
  /** Pearson's r. */
  r: number;
  /** True when the two-sided t-test rejects r = 0 at the 5% level. */
  isSignificant: boolean;
  /** The least-squares line: severity = intercept + slope × temperature. */
  slope: number;
  intercept: number;
}

/**
 * Returns the two-sided p-value of t = r √(df ÷ (1 − r²)) with df = sampleCount − 2. For an integer
 * df, Student's distribution is a finite series in θ = atan(t ÷ √df), and here sin θ = |r|.
 */
export function calculatePValue(r: number, sampleCount: number): number {
  const degreesOfFreedom = sampleCount - 2;
  const isOdd = degreesOfFreedom % 2 === 1;
  const sine = Math.abs(r);
  const cosineSquared = 1 - r * r;

  let seriesSum = 0;
  let term = isOdd ? Math.sqrt(cosineSquared) : 1;
  for (let power = isOdd ? 1 : 0; power <= degreesOfFreedom - 2; power += 2) {
    seriesSum += term;
    term *= (cosineSquared * (power + 1)) / (power + 2);
  }
  return 1 - (isOdd ? (2 / Math.PI) * (Math.asin(sine) + sine * seriesSum) : sine * seriesSum);
}

function hasConstantVariable(groups: readonly TemperatureGroup[]): boolean {
  const temperatureSpread =
    Math.max(...groups.map((group) => group.maxTemp)) -
    Math.min(...groups.map((group) => group.minTemp));
  const severities = new Set(groups.map((group) => group.severity));
  return temperatureSpread < MIN_TEMPERATURE_SPREAD || severities.size === 1;
}

/** Returns null when there are fewer than 5 attacks, or when either variable is constant. */
export function calculateCorrelation(groups: readonly TemperatureGroup[]): Correlation | null {
  const sampleCount = sumBy(groups, (group) => group.attackCount);
  if (sampleCount < MIN_CORRELATION_SAMPLE_COUNT || hasConstantVariable(groups)) return null;

  const meanTemp = sumBy(groups, (group) => group.tempSum) / sampleCount;
  const meanSeverity = sumBy(groups, (group) => group.severity * group.attackCount) / sampleCount;
  const tempSumOfSquares =
    sumBy(groups, (group) => group.tempSquareSum) - sampleCount * meanTemp ** 2;
  const severitySumOfSquares = sumBy(
    groups,
    (group) => group.attackCount * (group.severity - meanSeverity) ** 2,
  );
  const sumOfProducts = sumBy(
    groups,
    (group) => (group.tempSum - group.attackCount * meanTemp) * (group.severity - meanSeverity),
  );

  // Rounding can put the r of a perfect line just outside [−1, 1].
  const unclampedR = sumOfProducts / Math.sqrt(tempSumOfSquares * severitySumOfSquares);
  const r = clampValue(unclampedR, -1, 1);
  const slope = sumOfProducts / tempSumOfSquares;
  return {
    r,
    isSignificant: calculatePValue(r, sampleCount) < SIGNIFICANCE_LEVEL,
    slope,
    intercept: meanSeverity - slope * meanTemp,
  };
}
