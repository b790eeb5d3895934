import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import {
  RELIEF_MEASURES,
  RELIEF_OUTCOMES,
  type ReliefMeasure,
  type ReliefOutcome,
} from '../../domain/attack';
import { RELIEF_MEASURE_LABELS, RELIEF_OUTCOME_LABELS } from '../../domain/labels';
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
  const isSelected = (measure: ReliefMeasure): boolean =>
    entries.some((entry) => entry.measure === measure);

  function toggleMeasure(measure: ReliefMeasure): void {
    setEntries(
      isSelected(measure)
        ? entries.filter((entry) => entry.measure !== measure)
        : [...entries, { id: createId(), measure, outcome: 'unsure' }],
    );
  }

  function setOutcome(measure: ReliefMeasure, outcome: ReliefOutcome): void {
    setEntries(entries.map((entry) => (entry.measure === measure ? { ...entry, outcome } : entry)));
  }

  return (
    <Card title="What did you try?">
      <Grid columnCount={4}>
        {RELIEF_MEASURES.map((measure) => (
          <Chip
            key={measure}
            label={RELIEF_MEASURE_LABELS[measure]}
            isSelected={isSelected(measure)}
            onPress={() => toggleMeasure(measure)}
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
            onSelect={(value) => setOutcome(measure, value === outcome ? 'unsure' : value)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm },
});
