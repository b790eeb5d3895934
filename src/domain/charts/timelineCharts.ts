import type { AttackPeriod, DailyScoreInsights, Insights } from '../insights/insights';
import type { Period, Timeline } from '../insights/periods';
import type { Mean } from '../insights/statistics';
import { formatCount, formatDecimal } from '../text';
import { countDays, DAYS_PER_WEEK } from '../time/calendar';
import { createCountTicks, RATING_TICKS } from './axes';
import { createBars, createLine } from './marks';
import type { Chart } from './shapes';
import { buildTimelineChart, formatPeriodLength, type TimelineChartOptions } from './timelineFrame';

type TimelineInsights = Pick<Insights, 'timeline' | 'medicationMarks'>;

function summarizeValues(title: string, values: readonly (number | null)[]): string {
  const presentValues = values.filter((value) => value !== null);
  const latestValue = presentValues.at(-1);
  if (latestValue === undefined) return `${title}. No data.`;
  const format = (value: number): string => formatDecimal(value, Number.isInteger(value) ? 0 : 1);
  const lowest = format(Math.min(...presentValues));
  const highest = format(Math.max(...presentValues));
  return `${title}. Lowest ${lowest}, highest ${highest}, latest ${format(latestValue)}.`;
}

export function buildAttacksPerWeekChart(
  { timeline, medicationMarks }: TimelineInsights,
  options: TimelineChartOptions,
): Chart {
  const isWeekly = timeline.periodDayCount === DAYS_PER_WEEK;
  const values = timeline.periods.map((period) => period.attacksPerWeek);
  const notes: string[] = [];
  if (!isWeekly) notes.push(`Each bar is the weekly average of ${formatPeriodLength(timeline)}`);
  if (timeline.periods.some((period) => period.isPartial)) {
    notes.push(`Dashed: only part of ${isWeekly ? 'a week' : 'that time'}`);
  }

  function describeValue({ attackCount, attacksPerWeek, isPartial, range }: AttackPeriod): string {
    const total = formatCount(attackCount, 'attack');
    if (!isWeekly) return `${formatDecimal(attacksPerWeek, 1)} a week (${total})`;
    return isPartial ? `${total} in ${formatCount(countDays(range), 'day')}` : total;
  }

  const bars = timeline.periods.map(({ attacksPerWeek, isPartial }) => ({
    value: attacksPerWeek,
    isPartial,
  }));
  return buildTimelineChart(
    {
      timeline,
      marks: medicationMarks,
      ticks: createCountTicks(values),
      summary: summarizeValues('Bar chart of attacks per week', values),
      notes,
      getValue: (period) => period.attacksPerWeek,
      describeValue,
      createShapes: (plot) => createBars(plot, bars),
    },
    options,
  );
}

function buildRatingChart<Item extends Period>(
  series: {
    title: string;
    timeline: Timeline<Item>;
    marks: Insights['medicationMarks'];
    sampleNoun: string;
    getMean: (period: Item) => Mean;
  },
  options: TimelineChartOptions,
): Chart {
  const { title, timeline, marks, sampleNoun, getMean } = series;
  const values = timeline.periods.map((period) => getMean(period).value);
  const isDaily = timeline.periodDayCount === 1;
  const periodLength = formatPeriodLength(timeline);
  const periodPhrase = timeline.periodDayCount === DAYS_PER_WEEK ? 'a week' : periodLength;

  function describeValue(period: Item): string {
    const { value, sampleCount } = getMean(period);
    if (isDaily) return `${value} of 10`;
    return `${formatDecimal(value ?? 0, 1)} of 10 (${formatCount(sampleCount, sampleNoun)})`;
  }

  return buildTimelineChart(
    {
      timeline,
      marks,
      ticks: RATING_TICKS,
      summary: summarizeValues(`Line chart of ${title} per ${periodLength}`, values),
      notes: isDaily ? [] : [`Each point is the average of ${periodPhrase}`],
      getValue: (period) => getMean(period).value,
      describeValue,
      createShapes: (plot) => createLine(plot, values),
    },
    options,
  );
}

export function buildSeverityChart(
  { timeline, medicationMarks }: TimelineInsights,
  options: TimelineChartOptions,
): Chart {
  return buildRatingChart(
    {
      title: 'average severity',
      timeline,
      marks: medicationMarks,
      sampleNoun: 'attack',
      getMean: (period) => period.severity,
    },
    options,
  );
}

export function buildDailyScoreChart(
  { timeline }: DailyScoreInsights,
  marks: Insights['medicationMarks'],
  options: TimelineChartOptions,
): Chart {
  return buildRatingChart(
    { title: 'daily score', timeline, marks, sampleNoun: 'day', getMean: (period) => period.score },
    options,
  );
}
