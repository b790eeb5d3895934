import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { Card } from './Card';

/** Placeholder cards with the heights of the content that is loading. */
export function Skeleton({ cardHeights }: { cardHeights: readonly number[] }): ReactElement {
  const lineColor = { backgroundColor: useColors().surfaceRaised };
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
      {cardHeights.map((height, index) => (
        <Card key={index} style={{ height }}>
          <View style={[styles.line, styles.titleLine, lineColor]} />
          <View style={[styles.line, styles.bodyLine, lineColor]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  line: { minHeight: SPACING.md, borderRadius: RADIUS.sm },
  titleLine: { width: '45%' },
  bodyLine: { flex: 1 },
});
