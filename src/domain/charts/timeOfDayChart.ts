import { formatTimeBlock } from '../insights/figures';
import type { Insights } from '../insights/insights';
import { formatCount } from '../text';
import { createAxisLabels, createCountTicks, createPlot, getColumnX } from './axes';
import { createBars } from './marks';
import type { Chart } from './shapes';
import type { TimelineChartOptions } from './timelineFrame';

export function buildTimeOfDayChart(
  { counts }: Insights['timeOfDay'],
  { dateFormatter, ...size }: TimelineChartOptions,
): Chart {
  const plot = createPlot(size, createCountTicks(counts.map(({ count }) => count)));
  const targets = counts.map(({ value, count }, index) => ({
    x: getColumnX(plot, index, counts.length),
    y: plot.getY(count),
    description: `${formatTimeBlock(value, dateFormatter)}: ${formatCount(count, 'attack')}`,
  }));
  // A label marks the left edge of its bar, where the block starts.
  const labels = counts
    .map(({ value }, index) => ({
      x: getColumnX(plot, index - 0.5, counts.length),
      text: dateFormatter.formatMinuteOfDay(value).replace(':00 ', ' '),
    }))
    .filter((_, index) => index % 2 === 0);
  const bars = counts.map(({ count }) => ({ value: count }));

  return {
    width: size.width,
    height: size.height,
    shapes: [...plot.shapes, ...createAxisLabels(plot, labels), ...createBars(plot, bars)],
    summary: `Bar chart of attacks by time of day. ${targets.map((target) => target.description).join('. ')}.`,
    notes: [],
    targets,
    selectionAxis: 'x',
  };
}
