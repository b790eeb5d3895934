import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { RELIEF_MEASURES, RELIEF_OUTCOMES, type ReliefMeasure } from '../../domain/attack';
import { RELIEF_MEASURE_LABELS, RELIEF_OUTCOME_LABELS } from '../../domain/labels';
import { hasMeasure, toggleMeasure, toggleOutcome } from '../../domain/logging/relief';
import { useAnswer } from '../../hooks/logging/useAttackForm';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Grid } from '../common/Grid';
import { SegmentedControl } from '../common/SegmentedControl';

function formatQuestion(measure: ReliefMeasure): string {
  const subject = measure === 'other' ? 'the other thing' : RELIEF_MEASURE_LABELS[measure];
  return `Did ${subject.toLowerCase()} help?`;
}

export function ReliefCard(): ReactElement {
  const { createId } = useServices();
  const [entries, setEntries] = useAnswer('reliefEntries');

  return (
    <Card title="What did you try?">
      <Grid columnCount={4}>
        {RELIEF_MEASURES.map((measure) => (
          <Chip
            key={measure}
            label={RELIEF_MEASURE_LABELS[measure]}
            isSelected={hasMeasure(entries, measure)}
            onPress={() => setEntries(toggleMeasure(entries, measure, createId))}
          />
        ))}
      </Grid>
      {entries.map(({ measure, outcome }) => (
        <View key={measure} style={styles.question}>
          <AppText variant="small" color="textSecondary">
            {formatQuestion(measure)}
          </AppText>
          <SegmentedControl
            label={formatQuestion(measure)}
            values={RELIEF_OUTCOMES}
            selectedValue={outcome}
            getLabel={(value) => RELIEF_OUTCOME_LABELS[value]}
            onSelect={(value) => setEntries(toggleOutcome(entries, measure, value))}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm },
});
