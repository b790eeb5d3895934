import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';
import type { Chart, ChartSize } from '../../domain/charts/shapes';
import { SelectableChart } from './SelectableChart';

const CHART_HEIGHT = 156;
/** The horizontal padding of a screen and of a card. */
const CARD_CONTENT_INSET = 4 * SPACING.lg;

interface ChartViewProps {
  buildChart: (size: ChartSize) => Chart;
  /** Shown until a value is selected. */
  tapHint?: string;
}

/** Builds a chart for the available width and the system font scale. */
export function ChartView({
  buildChart,
  tapHint = 'Tap the chart for a value',
}: ChartViewProps): ReactElement {
  const window = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  // A hidden screen can report a width of 0.
  const width = measuredWidth || window.width - CARD_CONTENT_INSET;
  const { fontSize, maxFontScale } = TEXT_STYLES.micro;
  const chart = buildChart({
    width,
    height: CHART_HEIGHT,
    fontSize: fontSize * Math.min(window.fontScale, maxFontScale),
  });

  return (
    <View onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}>
      {/* The key clears the selection when the data changes. */}
      <SelectableChart key={chart.summary} chart={chart} viewWidth={width} tapHint={tapHint} />
    </View>
  );
}
