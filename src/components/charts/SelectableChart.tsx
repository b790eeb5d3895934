import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';
import {
  type Chart,
  findNearestTargetIndex,
  type Point,
  type Shape,
} from '../../domain/charts/shapes';
import { useDependencies } from '../../hooks/useServices';
import { AppText } from '../common/AppText';
import { DrawingView } from './DrawingView';

interface SelectableChartProps {
  chart: Chart;
  /** The width on screen, to which the chart is scaled. */
  viewWidth: number;
  tapHint: string;
}

function createSelectionMarker({ x, y }: Point): Shape[] {
  const center = { kind: 'circle', cx: x, cy: y } as const;
  return [
    { ...center, r: 8, fill: 'textPrimary', opacity: 0.25 },
    { ...center, r: 4.5, fill: 'textPrimary', stroke: 'surface', strokeWidth: 1.5 },
  ];
}

/** A tap anywhere shows the nearest value. A second tap on the same value clears it. */
export function SelectableChart({ chart, viewWidth, tapHint }: SelectableChartProps): ReactElement {
  const { playHaptic } = useDependencies();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const touchedIndex = useRef(0);
  const target = selectedIndex === null ? undefined : chart.targets[selectedIndex];
  const shapes = target ? [...chart.shapes, ...createSelectionMarker(target)] : chart.shapes;

  // The selection waits for onPress, so that a touch which becomes a scroll selects nothing.
  function recordTouch({ nativeEvent }: GestureResponderEvent): void {
    const scale = chart.width / viewWidth;
    const point = { x: nativeEvent.locationX * scale, y: nativeEvent.locationY * scale };
    touchedIndex.current = findNearestTargetIndex(chart, point);
  }

  function toggleSelection(): void {
    playHaptic('selection');
    setSelectedIndex(touchedIndex.current === selectedIndex ? null : touchedIndex.current);
  }

  return (
    <View style={styles.container}>
      <Pressable
        role="img"
        aria-label={chart.summary}
        onPressIn={recordTouch}
        onPress={toggleSelection}
      >
        <DrawingView drawing={{ ...chart, shapes }} />
      </Pressable>
      <View style={styles.legend}>
        <AppText
          aria-live="polite"
          variant={target ? 'smallStrong' : 'caption'}
          style={styles.readout}
          color={target ? 'textAccent' : 'textSecondary'}
        >
          {target?.description ?? tapHint}
        </AppText>
        {chart.notes.map((note) => (
          <AppText key={note} variant="caption" color="textSecondary">
            {note}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  legend: { gap: SPACING.xs / 2 },
  // The hint is as tall as a value, so that a tap moves nothing.
  readout: { lineHeight: TEXT_STYLES.smallStrong.lineHeight },
});
