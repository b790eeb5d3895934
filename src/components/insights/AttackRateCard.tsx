import type { ReactElement } from 'react';

import { buildAttacksPerWeekChart } from '../../domain/charts/timelineCharts';
import { formatRateBasis } from '../../domain/insights/figures';
import { describeRateChange } from '../../domain/insights/findings';
import type { Insights } from '../../domain/insights/insights';
import { formatDecimal } from '../../domain/text';
import { useDateFormatter } from '../../hooks/useEnvironment';
import { ChartView } from '../charts/ChartView';
import { Card } from '../common/Card';
import { Finding, LeadFigure } from './InsightCard';

export function AttackRateCard({ insights }: { insights: Insights }): ReactElement | null {
  const dateFormatter = useDateFormatter();
  const { rate, previousRate } = insights;
  if (!rate) return null;
  return (
    <Card title="Attacks per week">
      <LeadFigure value={formatDecimal(rate.attacksPerWeek, 1)} caption={formatRateBasis(rate)} />
      {previousRate && <Finding text={describeRateChange(rate, previousRate)} />}
      <ChartView
        buildChart={(size) => buildAttacksPerWeekChart(insights, { ...size, dateFormatter })}
      />
    </Card>
  );
}
