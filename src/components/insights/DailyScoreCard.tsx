import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { buildDailyScoreChart } from '../../domain/charts/timelineCharts';
import { DAILY_SCORE_LABEL, formatMean } from '../../domain/insights/figures';
import type { DailyScoreInsights, Insights } from '../../domain/insights/insights';
import { formatCount, formatInteger } from '../../domain/text';
import { countDays } from '../../domain/time/calendar';
import { useDateFormatter, useToday } from '../../hooks/useEnvironment';
import { ChartView } from '../charts/ChartView';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { type Figure, FigureTiles } from './FigureTiles';
import { EmptyHint, Finding, LeadFigure } from './InsightCard';

function listFigures(dailyScore: DailyScoreInsights): Figure[] {
  const { range, mean, recentRange, recentMean, attackFreeDayCount, soreDayCount } = dailyScore;
  return [
    {
      label: `Last ${formatCount(countDays(recentRange), 'day')}`,
      value: formatMean(recentMean),
      basis: `${recentMean.sampleCount} answered`,
    },
    {
      label: 'Days answered',
      value: formatInteger(mean.sampleCount),
      basis: `of ${formatInteger(countDays(range))}`,
    },
    { label: 'Attack-free days', value: formatInteger(attackFreeDayCount) },
    { label: 'Days with a sore', value: formatInteger(soreDayCount) },
  ];
}

export function DailyScoreCard({ insights }: { insights: Insights }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const dateFormatter = useDateFormatter();
  const { dailyScore, medicationMarks } = insights;

  if (!dailyScore) {
    return (
      <Card title={DAILY_SCORE_LABEL}>
        <EmptyHint
          icon="moon-outline"
          text="Score how much Raynaud's got in the way each day, to see the good days as well as the bad."
        />
        <Button
          label="Score today"
          variant="secondary"
          onPress={() => navigation.navigate('Day', { day: today })}
        />
      </Card>
    );
  }
  return (
    <Card title={DAILY_SCORE_LABEL} detail={formatCount(dailyScore.mean.sampleCount, 'day')}>
      <LeadFigure value={formatMean(dailyScore.mean)} caption="of 10, on average" />
      <Finding text="How much Raynaud's got in the way" />
      <ChartView
        buildChart={(size) =>
          buildDailyScoreChart(dailyScore, medicationMarks, { ...size, dateFormatter })
        }
      />
      <FigureTiles figures={listFigures(dailyScore)} />
    </Card>
  );
}
