import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { ReliefEntry } from '../../domain/attack';
import { RELIEF_MEASURE_LABELS, RELIEF_OUTCOME_LABELS } from '../../domain/labels';
import { AppText } from '../common/AppText';
import { RowContainer, RowGroup } from '../common/RowGroup';
import { DetailRow } from './DetailRow';

export function ReliefList({ entries }: { entries: readonly ReliefEntry[] }): ReactElement {
  return (
    <RowGroup>
      <RowContainer>
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          What you tried
        </AppText>
      </RowContainer>
      {entries.map(({ measure, outcome }) => (
        <DetailRow
          key={measure}
          label={RELIEF_MEASURE_LABELS[measure]}
          value={RELIEF_OUTCOME_LABELS[outcome]}
          valueColor={outcome === 'helped' ? 'positive' : 'textPrimary'}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
