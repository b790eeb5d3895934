import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BODY_DRAWING_SIZE, buildBodyDrawing } from '../../domain/charts/bodyChart';
import type { DigitZone, LimbGroup } from '../../domain/zones';
import { DrawingView } from './DrawingView';

interface BodyFigureProps {
  group: LimbGroup;
  /** Returns 0 to 1. */
  getIntensity: (zone: DigitZone) => number;
  /** The accessible name. */
  label: string;
}

/** The left and right hand or foot, as the user sees their own. */
export function BodyFigure({ group, getIntensity, label }: BodyFigureProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.figure}>
      <DrawingView drawing={buildBodyDrawing(group, getIntensity)} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { width: '100%', maxWidth: BODY_DRAWING_SIZE.width, alignSelf: 'center' },
});
