import type { Chart } from '../../charts/shapes';
import { buildTemperatureChart } from '../../charts/temperatureChart';
import {
  buildAttacksPerWeekChart,
  buildDailyScoreChart,
  buildSeverityChart,
} from '../../charts/timelineCharts';
import { describeMark, type TimelineChartOptions } from '../../charts/timelineFrame';
import {
  type Insights,
  type MedicationMark,
  MIN_CHART_ATTACK_COUNT,
} from '../../insights/insights';
import { NOT_RECORDED_LABEL } from '../../labels';
import { formatCount } from '../../text';
import { formatCoefficient } from './keyFigures';
import { type Markup, markup } from './markup';
import { getContentBox } from './pageGeometry';
import { formatSampleCount, getPanelWidth, renderCaption, renderPanel } from './panels';
import type { PdfContext } from './pdfContext';
import { renderDrawing } from './svgDrawing';
import { truncateList, type UserList } from './userLists';

const AXIS_FONT_SIZE = 9;
/** The share of the content height that one drawing takes. */
const HEIGHT_FRACTIONS = { besideSummary: 0.132, alone: 0.178 };

/** Each chart numbers the marks in its own range, so all get those of the shortest range. */
function listChartMarks({ medicationMarks, rate, attackCount }: Insights): MedicationMark[] {
  if (rate === null || attackCount < MIN_CHART_ATTACK_COUNT) return [];
  return medicationMarks.filter(({ day }) => day >= rate.range.startDay);
}

function createChartOptions(context: PdfContext, hasSummary: boolean): TimelineChartOptions {
  const { width, height } = getContentBox(context.paper);
  return {
    width: hasSummary ? getPanelWidth(context.paper) : width,
    height: Math.floor(height * HEIGHT_FRACTIONS[hasSummary ? 'besideSummary' : 'alone']),
    fontSize: AXIS_FONT_SIZE,
    dateFormatter: context.dateFormatter,
  };
}

/** The legend of the numbered marks, which the charts share. */
export function createMarkList(insights: Insights, context: PdfContext): UserList {
  return {
    title: 'Numbered marks on the charts',
    items: listChartMarks(insights).map((mark, index) => ({
      label: describeMark(mark, index, context.dateFormatter),
    })),
    maxLineCount: 4,
    labelWidth: getPanelWidth(context.paper),
  };
}

function describeMissingChart(attackCount: number, sampleCount: number): string {
  if (attackCount === 0) return 'No attacks logged';
  return sampleCount === 0 ? NOT_RECORDED_LABEL : `A chart needs ${MIN_CHART_ATTACK_COUNT} attacks`;
}

/** With the summary the charts form 2 columns. Alone, each takes the page's width. */
export function renderChartPanels(
  insights: Insights,
  context: PdfContext,
  hasSummary: boolean,
): Markup {
  const { attackCount, severity, temperature, dailyScore } = insights;
  const options = createChartOptions(context, hasSummary);
  const markList = createMarkList(insights, context);
  const markLabels = markList.items.map(({ label }) => label);
  const medicationMarks = listChartMarks(insights);
  const timelineInsights = { timeline: insights.timeline, medicationMarks };

  function renderChart(chart: Chart): Markup[] {
    const notes = chart.notes.filter((note) => !markLabels.includes(note));
    return [renderDrawing(chart), renderCaption(notes.join(' · '))];
  }

  function renderAttackChart(chart: Chart, sampleCount: number): Markup[] {
    if (sampleCount > 0 && attackCount >= MIN_CHART_ATTACK_COUNT) return renderChart(chart);
    const reason = describeMissingChart(attackCount, sampleCount);
    return [markup`<p class="no-chart" style="line-height:${chart.height}px">${reason}</p>`];
  }

  const attacksPanel = renderPanel(
    'Attacks per week',
    formatSampleCount(attackCount),
    renderAttackChart(buildAttacksPerWeekChart(timelineInsights, options), attackCount),
  );
  const severityPanel = renderPanel(
    'Severity',
    formatSampleCount(severity.sampleCount),
    renderAttackChart(buildSeverityChart(timelineInsights, options), severity.sampleCount),
  );
  const scorePanel =
    dailyScore &&
    renderPanel(
      'Daily score',
      `how much Raynaud's got in the way, ${formatCount(dailyScore.mean.sampleCount, 'day')}`,
      renderChart(buildDailyScoreChart(dailyScore, medicationMarks, options)),
    );
  const temperatureChart = buildTemperatureChart(temperature, {
    ...options,
    width: dailyScore ? options.width : getContentBox(context.paper).width,
    unit: context.settings.unit,
  });
  const temperaturePanel = renderPanel(
    'Temperature and severity',
    `${formatCoefficient(temperature)}, ${formatSampleCount(temperature.sampleCount)}`,
    renderAttackChart(temperatureChart, temperature.sampleCount),
  );

  const legend = truncateList(markList);
  const legendLines = [legend.items.map(({ label }) => renderCaption(label)), legend.caption];
  return markup`
    <div class="panels ${!hasSummary && 'stacked'}">
      ${attacksPanel}${severityPanel}<div class="legend">${legendLines}</div>
    </div>
    <div class="panels ${!hasSummary && 'stacked'}">${scorePanel}${temperaturePanel}</div>`;
}
