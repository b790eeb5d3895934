import { MAX_RATING } from '../attack';
import type { Correlation } from '../insights/correlation';
import { formatCorrelation } from '../insights/figures';
import type { ScatterPoint, TemperatureInsights } from '../insights/insights';
import { clampValue } from '../math';
import { convertFromCelsius, formatTemperature, type TemperatureUnit } from '../temperature';
import { formatCount, formatDecimal } from '../text';
import { createAxisLabels, createPlot, createRoundTicks, RATING_TICKS } from './axes';
import type { Chart, ChartSize, Shape } from './shapes';

const HORIZONTAL_INSET = 10;

export interface TemperatureChartOptions extends ChartSize {
  unit: TemperatureUnit;
}

/** Returns the ends of the regression line, cut to the observed temperatures and to 0 to 10. */
function getTrendEnds(
  { slope, intercept }: Correlation,
  tempsC: readonly number[],
): { tempC: number; severity: number }[] {
  return [Math.min(...tempsC), Math.max(...tempsC)].map((tempC) => {
    const severity = clampValue(intercept + slope * tempC, 0, MAX_RATING);
    return { severity, tempC: (severity - intercept) / slope };
  });
}

function describePoint(point: ScatterPoint, unit: TemperatureUnit): string {
  const temperature = formatTemperature(point.tempC, unit);
  const position = point.attackCount === 1 ? temperature : `About ${temperature}`;
  return `${position}, severity ${point.severity}: ${formatCount(point.attackCount, 'attack')}`;
}

export function buildTemperatureChart(
  temperature: TemperatureInsights,
  { unit, ...size }: TemperatureChartOptions,
): Chart {
  const { points, correlation } = temperature;
  const plot = createPlot(size, RATING_TICKS);
  const tempsC = points.length > 0 ? points.map((point) => point.tempC) : [0];
  const ticks = createRoundTicks(
    convertFromCelsius(Math.min(...tempsC), unit),
    convertFromCelsius(Math.max(...tempsC), unit),
    7,
  );
  const minTick = Math.min(...ticks);
  const maxTick = Math.max(...ticks);
  const axisWidth = plot.right - plot.left - 2 * HORIZONTAL_INSET;
  const getTickX = (value: number): number =>
    plot.left + HORIZONTAL_INSET + (axisWidth * (value - minTick)) / (maxTick - minTick);
  const getX = (tempC: number): number => getTickX(convertFromCelsius(tempC, unit));

  const maxCount = Math.max(1, ...points.map((point) => point.attackCount));
  const maxRadius = Math.min(7, (plot.bottom - plot.top) / MAX_RATING / 2);
  const dots = points.map(({ tempC, severity, attackCount }): Shape => ({
    kind: 'circle',
    cx: getX(tempC),
    cy: plot.getY(severity),
    // The area is proportional to the count, down to the smallest legible dot.
    r: Math.max(1.5, maxRadius * Math.sqrt(attackCount / Math.max(2, maxCount))),
    fill: 'temperature',
    opacity: 0.7,
  }));

  const trend: Shape[] = [];
  const notes = maxCount > 1 ? ['A larger dot is more attacks'] : [];
  if (correlation?.isSignificant) {
    const ends = getTrendEnds(correlation, tempsC).map(
      ({ tempC, severity }) => `${getX(tempC).toFixed(1)},${plot.getY(severity).toFixed(1)}`,
    );
    trend.push({ kind: 'path', d: `M${ends.join('L')}`, stroke: 'chartMark', strokeWidth: 2 });
  }

  const labels = ticks.map((tick) => ({
    x: getTickX(tick),
    text: `${formatDecimal(tick, 0)}°${tick === maxTick ? unit : ''}`,
  }));
  return {
    width: size.width,
    height: size.height,
    shapes: [...plot.shapes, ...createAxisLabels(plot, labels), ...dots, ...trend],
    summary: `Scatter chart of severity against outdoor temperature. ${formatCorrelation(temperature)}.`,
    notes,
    targets: points.map((point) => ({
      x: getX(point.tempC),
      y: plot.getY(point.severity),
      description: describePoint(point, unit),
    })),
    selectionAxis: 'xy',
  };
}
