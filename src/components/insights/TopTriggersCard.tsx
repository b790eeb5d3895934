import type { ReactElement } from 'react';

import { describeTriggers } from '../../domain/insights/findings';
import type { Insights } from '../../domain/insights/insights';
import { BarList, createCountRows } from './BarList';
import { Finding, InsightCard } from './InsightCard';

const MAX_ROW_COUNT = 5;

export function TopTriggersCard({ triggers }: { triggers: Insights['triggers'] }): ReactElement {
  return (
    <InsightCard
      title="Top triggers"
      sampleCount={triggers.sampleCount}
      emptyIcon="flash-outline"
      emptyHint="Note what set off an attack to see which triggers come up most."
    >
      <Finding text={describeTriggers(triggers)} />
      <BarList rows={createCountRows(triggers, ({ label }) => label).slice(0, MAX_ROW_COUNT)} />
    </InsightCard>
  );
}
