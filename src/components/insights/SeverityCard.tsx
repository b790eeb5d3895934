import type { ReactElement } from 'react';

import { buildSeverityChart } from '../../domain/charts/timelineCharts';
import { formatMean } from '../../domain/insights/figures';
import type { Insights } from '../../domain/insights/insights';
import { formatCount } from '../../domain/text';
import { useDateFormatter } from '../../hooks/useEnvironment';
import { ChartView } from '../charts/ChartView';
import { FigureTiles } from './FigureTiles';
import { InsightCard, LeadFigure } from './InsightCard';

export function SeverityCard({ insights }: { insights: Insights }): ReactElement {
  const dateFormatter = useDateFormatter();
  const figures = [
    { label: 'Numbness', mean: insights.numbness },
    { label: 'Loss of function', mean: insights.functionLoss },
  ]
    .filter(({ mean }) => mean.sampleCount > 0)
    .map(({ label, mean }) => ({
      label,
      value: formatMean(mean),
      basis: formatCount(mean.sampleCount, 'attack'),
    }));

  return (
    <InsightCard
      title="Severity"
      sampleCount={insights.severity.sampleCount}
      emptyIcon="pulse-outline"
      emptyHint="Rate an attack's severity from 0 to 10 to see how it changes from week to week."
    >
      <LeadFigure value={formatMean(insights.severity)} caption="of 10, on average" />
      <ChartView buildChart={(size) => buildSeverityChart(insights, { ...size, dateFormatter })} />
      {figures.length > 0 && <FigureTiles figures={figures} />}
    </InsightCard>
  );
}
