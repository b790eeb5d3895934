import { formatMean, formatRateBasis, NO_VALUE } from '../../insights/figures';
import type { DailyScoreInsights, Insights, TemperatureInsights } from '../../insights/insights';
import type { Mean } from '../../insights/statistics';
import { BAND_LABELS } from '../../labels';
import { formatCount, formatDecimal, formatInteger } from '../../text';
import { countDays, type DayRange } from '../../time/calendar';
import { type Markup, markup } from './markup';
import { formatSampleCount } from './panels';

interface Figure {
  value: string;
  label: string;
  basis: string;
}

/** "r = −0.58" */
export function formatCoefficient({ correlation }: TemperatureInsights): string {
  return correlation ? `r = ${formatDecimal(correlation.r, 2)}` : 'not enough data';
}

function createRatingFigure(label: string, mean: Mean): Figure {
  return { value: formatMean(mean), label, basis: formatSampleCount(mean.sampleCount) };
}

function createScoreFigure(label: string, mean: Mean, range: DayRange): Figure {
  const basis = `${formatInteger(mean.sampleCount)} of ${formatCount(countDays(range), 'day')} answered`;
  return { value: formatMean(mean), label, basis };
}

function listMainFigures({ rate, severity, duration, dailyScore }: Insights): Figure[] {
  return [
    {
      value: rate ? formatDecimal(rate.attacksPerWeek, 1) : NO_VALUE,
      label: 'attacks per week',
      basis: rate ? formatRateBasis(rate) : formatSampleCount(0),
    },
    createRatingFigure('mean severity, 0–10', severity),
    {
      value: duration.medianBand ? BAND_LABELS[duration.medianBand] : NO_VALUE,
      label: 'median duration',
      basis: formatSampleCount(duration.sampleCount),
    },
    ...(dailyScore
      ? [createScoreFigure('mean daily score, 0–10', dailyScore.mean, dailyScore.range)]
      : []),
  ];
}

function listDayFigures(dailyScore: DailyScoreInsights): Figure[] {
  const { mean, recentMean, recentRange, attackFreeDayCount, soreDayCount } = dailyScore;
  const basis = `of ${formatInteger(mean.sampleCount)} answered`;
  return [
    createScoreFigure(
      `daily score, last ${formatCount(countDays(recentRange), 'day')}`,
      recentMean,
      recentRange,
    ),
    { value: formatCount(attackFreeDayCount, 'day'), label: 'attack-free', basis },
    { value: formatCount(soreDayCount, 'day'), label: 'with a sore', basis },
  ];
}

function listMinorFigures({ numbness, functionLoss, temperature, dailyScore }: Insights): Figure[] {
  return [
    createRatingFigure('mean numbness', numbness),
    createRatingFigure('mean function loss', functionLoss),
    {
      value: formatCoefficient(temperature),
      label: 'temperature and severity',
      basis: formatSampleCount(temperature.sampleCount),
    },
    ...(dailyScore ? listDayFigures(dailyScore) : []),
  ];
}

function renderFigure({ value, label, basis }: Figure): Markup {
  return markup`<div><strong>${value}</strong><p>${label}</p><p class="caption">${basis}</p></div>`;
}

export function renderKeyFigures(insights: Insights): Markup {
  return markup`
    <div class="figures main">${listMainFigures(insights).map(renderFigure)}</div>
    <div class="figures minor">${listMinorFigures(insights).map(renderFigure)}</div>`;
}
