import { BODY_DRAWING_SIZE, buildBodyChart } from '../../charts/bodyChart';
import { formatReliefResult } from '../../insights/figures';
import type { Insights } from '../../insights/insights';
import {
  findMedian,
  getCount,
  getMaxCount,
  listModes,
  type ValueCount,
} from '../../insights/statistics';
import { BAND_LABELS, COLOR_LABELS, NOT_RECORDED_LABEL, RELIEF_MEASURE_LABELS } from '../../labels';
import { formatInteger } from '../../text';
import { FACE_ZONES, LIMB_GROUPS, listGroupZones, type Zone } from '../../zones';
import { formatZone } from '../../zoneSummary';
import { type Markup, markup, type MarkupValue } from './markup';
import { type BarStyle, formatSampleCount, renderBars, renderCaption, renderPanel } from './panels';
import { renderDrawing } from './svgDrawing';
import {
  createMedicationList,
  createTriggerList,
  formatNotedCount,
  truncateList,
} from './userLists';

const BODY_DRAWING_HEIGHT = 92;
const BODY_LABEL_FONT_SIZE = 9;
const MAX_NAMED_DIGIT_COUNT = 2;

function renderSampledPanel(title: string, sampleCount: number, content: MarkupValue): Markup {
  const shownContent = sampleCount === 0 ? renderCaption(NOT_RECORDED_LABEL) : content;
  return renderPanel(title, formatSampleCount(sampleCount), shownContent);
}

/** A full bar is every attack of the sample. */
function renderCountBars(
  items: readonly { label: string; count?: number }[],
  sampleCount: number,
  barStyle: BarStyle = 'counts',
): Markup {
  const rows = items.map(({ label, count = 0 }) => ({
    label,
    fraction: count / sampleCount,
    valueText: formatInteger(count),
  }));
  return renderBars(rows, barStyle);
}

function formatZoneCounts(counts: readonly ValueCount<Zone>[]): string {
  return counts
    .filter(({ count }) => count > 0)
    .map(({ value, count }) => `${formatZone(value).toLowerCase()} ${formatInteger(count)}`)
    .join(', ');
}

function describeTopDigits(counts: readonly ValueCount<Zone>[]): string {
  const topZones = listModes(counts);
  return topZones.length > MAX_NAMED_DIGIT_COUNT
    ? `${topZones.length} digits, ${formatInteger(getMaxCount(counts))} each`
    : formatZoneCounts(counts.filter(({ value }) => topZones.includes(value)));
}

function renderDigitsPanel({ zones }: Insights): Markup {
  const scale = BODY_DRAWING_HEIGHT / BODY_DRAWING_SIZE.height;
  const drawings = LIMB_GROUPS.map((group) => {
    const chart = buildBodyChart(group, zones);
    const shapes = chart.shapes.map((shape) =>
      shape.kind === 'text' ? { ...shape, fontSize: BODY_LABEL_FONT_SIZE / scale } : shape,
    );
    return renderDrawing({ ...chart, shapes }, scale);
  });

  const listCounts = (values: readonly Zone[]): ValueCount<Zone>[] =>
    values.map((value) => ({ value, count: getCount(zones, value) }));
  const digitText = describeTopDigits(listCounts(LIMB_GROUPS.flatMap(listGroupZones)));
  const faceText = formatZoneCounts(listCounts(FACE_ZONES));
  const coarseText = formatZoneCounts(listCounts(LIMB_GROUPS));
  const otherTexts = [
    faceText && `Face: ${faceText}`,
    coarseText && `No digit named: ${coarseText}`,
  ];

  return renderSampledPanel('Digits affected', zones.sampleCount, [
    markup`<div class="limbs">${drawings}</div>`,
    renderCaption(digitText && `Darker is more often. Most: ${digitText}`),
    renderCaption(otherTexts.filter(Boolean).join(' · ')),
  ]);
}

function renderDurationPanel({ duration, rewarming }: Insights): Markup {
  const items = duration.counts.map(({ value, count }) => ({ label: BAND_LABELS[value], count }));
  const rewarmBand = findMedian(rewarming);
  return renderSampledPanel('Duration', duration.sampleCount, [
    renderCountBars(items, duration.sampleCount),
    rewarmBand &&
      renderCaption(
        `Median rewarming: ${BAND_LABELS[rewarmBand].toLowerCase()}, ${formatSampleCount(rewarming.sampleCount)}`,
      ),
  ]);
}

function renderColorsPanel({ colors }: Insights): Markup {
  const items = [
    ...colors.counts.map(({ value, count }) => ({ label: COLOR_LABELS[value], count })),
    { label: 'White, blue and red', count: colors.allThreeCount },
  ];
  const bars = renderCountBars(items, colors.sampleCount);
  return renderSampledPanel('Color phases', colors.sampleCount, bars);
}

function renderReliefPanel({ relief }: Insights): Markup {
  const rows = relief.results.map((result) => ({
    label: RELIEF_MEASURE_LABELS[result.measure],
    fraction: result.successRate ?? 0,
    valueText: formatReliefResult(result),
  }));
  return renderSampledPanel('Relief', relief.sampleCount, renderBars(rows, 'relief'));
}

function renderTriggersPanel(insights: Insights): Markup {
  const { sampleCount } = insights.triggers;
  const { items, caption } = truncateList(createTriggerList(insights));
  return renderSampledPanel('Triggers', sampleCount, [
    renderCountBars(items, sampleCount, 'triggers'),
    caption,
  ]);
}

function renderMedicationsPanel(insights: Insights): Markup {
  const { items, caption } = truncateList(createMedicationList(insights));
  const rows = items.map(
    ({ label, count = 0 }) => markup`<div class="row">
      <span class="line">${label}</span><span class="value">${formatNotedCount(count)}</span>
    </div>`,
  );
  return renderPanel(
    'Medications',
    formatSampleCount(insights.medications.sampleCount),
    rows.length === 0 ? renderCaption(NOT_RECORDED_LABEL) : [rows, caption],
  );
}

export function renderSummaryPanels(insights: Insights): Markup {
  return markup`
    <div class="panels">${renderDigitsPanel(insights)}${renderDurationPanel(insights)}</div>
    <div class="panels">${renderTriggersPanel(insights)}${renderReliefPanel(insights)}</div>
    <div class="panels">${renderColorsPanel(insights)}${renderMedicationsPanel(insights)}</div>`;
}
