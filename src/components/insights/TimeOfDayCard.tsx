import type { ReactElement } from 'react';

import { buildTimeOfDayChart } from '../../domain/charts/timeOfDayChart';
import { describeTimeOfDay } from '../../domain/insights/findings';
import type { Insights } from '../../domain/insights/insights';
import { formatCount } from '../../domain/text';
import { useDateFormatter } from '../../hooks/useEnvironment';
import { ChartView } from '../charts/ChartView';
import { Card } from '../common/Card';
import { Finding } from './InsightCard';

export function TimeOfDayCard({ timeOfDay }: { timeOfDay: Insights['timeOfDay'] }): ReactElement {
  const dateFormatter = useDateFormatter();
  return (
    <Card title="Time of day" detail={formatCount(timeOfDay.sampleCount, 'attack')}>
      <Finding text={describeTimeOfDay(timeOfDay, dateFormatter)} />
      <ChartView
        buildChart={(size) => buildTimeOfDayChart(timeOfDay, { ...size, dateFormatter })}
      />
    </Card>
  );
}
