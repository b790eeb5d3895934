import type { MedicationMark } from '../insights/insights';
import type { Period, Timeline } from '../insights/periods';
import { formatMedication } from '../medication';
import { countDays, type DayRange, DAYS_PER_WEEK, isDayInRange } from '../time/calendar';
import type { DateFormatter } from '../time/dateFormatter';
import { createAxisLabels, createPlot, getColumnX, type Plot } from './axes';
import { createMedicationFlags, getFlagHeight } from './medicationFlags';
import type { Chart, ChartSize, ChartTarget, Shape } from './shapes';

export interface TimelineChartOptions extends ChartSize {
  dateFormatter: DateFormatter;
}

interface TimelineSeries<Item extends Period> {
  timeline: Timeline<Item>;
  marks: readonly MedicationMark[];
  ticks: readonly number[];
  summary: string;
  notes: string[];
  getValue: (period: Item) => number | null;
  describeValue: (period: Item) => string;
  createShapes: (plot: Plot) => Shape[];
}

/** "day", "week" or "4 weeks" */
export function formatPeriodLength({ periodDayCount }: Timeline): string {
  if (periodDayCount === 1) return 'day';
  return periodDayCount === DAYS_PER_WEEK ? 'week' : `${periodDayCount / DAYS_PER_WEEK} weeks`;
}

/** Days and weeks span 12 months at most, so their dates need no year. */
function formatPeriodDates(
  range: DayRange,
  periodDayCount: number,
  { formatDay, formatRange }: DateFormatter,
): string {
  if (periodDayCount > DAYS_PER_WEEK) return formatRange(range);
  if (countDays(range) === 1) return formatDay(range.startDay, 'weekdayDayMonth');
  return `${formatDay(range.startDay, 'dayMonth')} to ${formatDay(range.endDay, 'dayMonth')}`;
}

export function describeMark(
  mark: MedicationMark,
  index: number,
  { formatDay }: DateFormatter,
): string {
  const verb = mark.kind === 'start' ? 'started' : 'stopped';
  const date = formatDay(mark.day, 'dayMonthYear');
  return `${index + 1} · ${formatMedication(mark.medication)} ${verb} ${date}`;
}

/** Adds the axes, medication marks and tap targets that all charts over time share. */
export function buildTimelineChart<Item extends Period>(
  series: TimelineSeries<Item>,
  { dateFormatter, ...size }: TimelineChartOptions,
): Chart {
  const { originDay, periodDayCount, periods } = series.timeline;
  const marks = series.marks.filter(({ day }) =>
    periods.some(({ range }) => isDayInRange(day, range)),
  );
  const plot = createPlot(size, series.ticks, marks.length > 0 ? getFlagHeight(size) : 0);
  const markPositions = marks.map(({ day }) =>
    getColumnX(plot, day - originDay, periods.length * periodDayCount),
  );

  // A partial week has its week's date, or 2 labels could be 1 day apart and read as days.
  const labels = periods.map(({ range }, index) => ({
    x: getColumnX(plot, index, periods.length),
    text:
      periodDayCount > DAYS_PER_WEEK
        ? dateFormatter.formatDay(range.startDay, 'shortMonthYear')
        : dateFormatter.formatDay(originDay + index * periodDayCount, 'dayMonth'),
  }));

  const targets = periods.flatMap((period, index): ChartTarget[] => {
    const value = series.getValue(period);
    if (value === null) return [];
    const dates = formatPeriodDates(period.range, periodDayCount, dateFormatter);
    const x = getColumnX(plot, index, periods.length);
    return [{ x, y: plot.getY(value), description: `${dates}: ${series.describeValue(period)}` }];
  });

  return {
    width: size.width,
    height: size.height,
    shapes: [
      ...plot.shapes,
      ...createAxisLabels(plot, labels),
      ...createMedicationFlags(plot, markPositions),
      ...series.createShapes(plot),
    ],
    summary: series.summary,
    notes: [
      ...series.notes,
      ...marks.map((mark, index) => describeMark(mark, index, dateFormatter)),
    ],
    targets,
    selectionAxis: 'x',
  };
}
