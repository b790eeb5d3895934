import type { ReactElement } from 'react';

import { formatReliefResult } from '../../domain/insights/figures';
import { describeRelief } from '../../domain/insights/findings';
import type { Insights } from '../../domain/insights/insights';
import { RELIEF_MEASURE_LABELS } from '../../domain/labels';
import { BarList } from './BarList';
import { Finding, InsightCard } from './InsightCard';

export function ReliefResultsCard({ relief }: { relief: Insights['relief'] }): ReactElement {
  const rows = relief.results.map((result) => ({
    label: RELIEF_MEASURE_LABELS[result.measure],
    value: result.successRate === null ? 'Not rated' : `${Math.round(result.successRate * 100)}%`,
    basis: formatReliefResult(result),
    fraction: result.successRate ?? 0,
  }));
  return (
    <InsightCard
      title="What helped"
      sampleCount={relief.sampleCount}
      emptyIcon="heart-outline"
      emptyHint="Note what you tried in an attack, and whether it helped, to see how often each did."
    >
      <Finding text={describeRelief(relief)} />
      <BarList rows={rows} color="positive" />
    </InsightCard>
  );
}
