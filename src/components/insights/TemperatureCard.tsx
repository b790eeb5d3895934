import { type ReactElement, useState } from 'react';

import { MAX_RATING } from '../../domain/attack';
import { buildTemperatureChart } from '../../domain/charts/temperatureChart';
import {
  formatCorrelation,
  formatMean,
  formatTemperatureBand,
} from '../../domain/insights/figures';
import { describeCorrelation } from '../../domain/insights/findings';
import type { TemperatureInsights } from '../../domain/insights/insights';
import { formatCount } from '../../domain/text';
import { useSetting } from '../../hooks/useSettings';
import { ChartView } from '../charts/ChartView';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';
import { BarList } from './BarList';
import { EmptyHint, Finding } from './InsightCard';

const TITLE = 'Temperature and severity';
const VIEWS = ['Every attack', 'Averages'] as const;

export function TemperatureCard({
  temperature,
}: {
  temperature: TemperatureInsights;
}): ReactElement {
  const unit = useSetting('unit');
  const [view, setView] = useState<(typeof VIEWS)[number]>('Every attack');

  if (temperature.sampleCount === 0) {
    return (
      <Card title={TITLE}>
        <EmptyHint
          icon="thermometer-outline"
          text="Add the outdoor temperature and a severity to your attacks to see them side by side."
        />
        <AppText variant="small" color="textSecondary">
          {formatCorrelation(temperature)}
        </AppText>
      </Card>
    );
  }

  const bandRows = temperature.bands.map((band) => ({
    label: formatTemperatureBand(band, unit),
    value: `${formatMean(band.severity)} of ${MAX_RATING}`,
    basis: formatCount(band.severity.sampleCount, 'attack'),
    fraction: (band.severity.value ?? 0) / MAX_RATING,
  }));
  return (
    <Card title={TITLE}>
      <Finding text={describeCorrelation(temperature)} detail={formatCorrelation(temperature)} />
      <SegmentedControl
        role="tab"
        label="Severity by temperature"
        values={VIEWS}
        selectedValue={view}
        getLabel={(label) => label}
        onSelect={setView}
      />
      {view === 'Averages' ? (
        <BarList rows={bandRows} color="temperature" />
      ) : (
        <ChartView buildChart={(size) => buildTemperatureChart(temperature, { ...size, unit })} />
      )}
    </Card>
  );
}
