import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { UNAVAILABLE_COMPARISON_MESSAGES } from '../../domain/insights/findings';
import type { Insights } from '../../domain/insights/insights';
import { formatMedication } from '../../domain/medication';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyHint } from './InsightCard';
import { MedicationComparisonCard } from './MedicationComparisonCard';

export function MedicationCards({ insights }: { insights: Insights }): ReactElement {
  const navigation = useNavigation();
  const { medicationComparisons, unavailableComparisons } = insights;

  if (medicationComparisons.length + unavailableComparisons.length === 0) {
    return (
      <Card title="Before and after a medication">
        <EmptyHint
          icon="medkit-outline"
          text="If you take a medication, add its start date to see the weeks before and after side by side."
        />
        <Button
          label="Open medications"
          variant="secondary"
          onPress={() => navigation.navigate('Medications')}
        />
      </Card>
    );
  }
  return (
    <>
      {medicationComparisons.map((comparison) => (
        <MedicationComparisonCard key={comparison.medication.id} comparison={comparison} />
      ))}
      {unavailableComparisons.map(({ medication, reason }) => (
        <Card key={medication.id} title={formatMedication(medication)}>
          <EmptyHint icon="medkit-outline" text={UNAVAILABLE_COMPARISON_MESSAGES[reason]} />
        </Card>
      ))}
    </>
  );
}
