import type { ReactElement } from 'react';

import type { DurationBand, RewarmBand } from '../../domain/attack';
import { describeBands } from '../../domain/insights/findings';
import type { Distribution } from '../../domain/insights/statistics';
import { BAND_LABELS } from '../../domain/labels';
import { BarList, createCountRows } from './BarList';
import { Finding, InsightCard } from './InsightCard';

interface BandDistributionCardProps {
  title: string;
  emptyHint: string;
  bands: Distribution<DurationBand | RewarmBand>;
}

export function BandDistributionCard({
  title,
  emptyHint,
  bands,
}: BandDistributionCardProps): ReactElement {
  return (
    <InsightCard
      title={title}
      sampleCount={bands.sampleCount}
      emptyIcon="hourglass-outline"
      emptyHint={emptyHint}
    >
      <Finding text={describeBands(bands)} />
      <BarList rows={createCountRows(bands, (band) => BAND_LABELS[band])} />
    </InsightCard>
  );
}
