import { memo, type ReactElement } from 'react';

import { MIN_CHART_ATTACK_COUNT } from '../../domain/insights/insights';
import type { InsightsData } from '../../hooks/insights/useInsights';
import { useSetting } from '../../hooks/useSettings';
import { SectionHeader } from '../common/SectionHeader';
import { AttackRateCard } from './AttackRateCard';
import { BandDistributionCard } from './BandDistributionCard';
import { BodyMapCard } from './BodyMapCard';
import { CalendarCard } from './CalendarCard';
import { DailyScoreCard } from './DailyScoreCard';
import { InsightsEmptyState } from './InsightsEmptyState';
import { MedicationCards } from './MedicationCards';
import { ReliefResultsCard } from './ReliefResultsCard';
import { SeverityCard } from './SeverityCard';
import { TemperatureCard } from './TemperatureCard';
import { TimeOfDayCard } from './TimeOfDayCard';
import { TopTriggersCard } from './TopTriggersCard';

interface InsightSectionsProps extends InsightsData {
  onShowAll: () => void;
}

/** Memoized, so that the range picker responds to a tap without redrawing the previous charts. */
export const InsightSections = memo(function InsightSections({
  insights,
  hasEarlierAttacks,
  onShowAll,
}: InsightSectionsProps): ReactElement {
  const isDailyScoreOn = useSetting('dailyScoreOn');
  const hasCharts = insights.attackCount >= MIN_CHART_ATTACK_COUNT;

  return (
    <>
      {hasCharts ? (
        <AttackRateCard insights={insights} />
      ) : (
        <InsightsEmptyState
          attackCount={insights.attackCount}
          hasEarlierAttacks={hasEarlierAttacks}
          onShowAll={onShowAll}
        />
      )}

      <SectionHeader title="Day by day" />
      <CalendarCard />
      {isDailyScoreOn && <DailyScoreCard insights={insights} />}

      {hasCharts && (
        <>
          <SectionHeader title="What your attacks are like" />
          <SeverityCard insights={insights} />
          <BodyMapCard zones={insights.zones} />
          <BandDistributionCard
            title="How long attacks last"
            bands={insights.duration}
            emptyHint="Pick a duration when you log an attack to see how long yours tend to last."
          />
          <BandDistributionCard
            title="Time to warm up"
            bands={insights.rewarming}
            emptyHint="Pick a rewarming time when you log an attack to see how long it tends to take."
          />

          <SectionHeader title="When they come" />
          <TemperatureCard temperature={insights.temperature} />
          <TopTriggersCard triggers={insights.triggers} />
          <TimeOfDayCard timeOfDay={insights.timeOfDay} />

          <SectionHeader title="What you've tried" />
          <ReliefResultsCard relief={insights.relief} />
          <MedicationCards insights={insights} />
        </>
      )}

      {/* A comparison has its own days, so it holds even when the range has few attacks. */}
      {!hasCharts && insights.medicationComparisons.length > 0 && (
        <>
          <SectionHeader title="What you've tried" />
          <MedicationCards insights={insights} />
        </>
      )}
    </>
  );
});
