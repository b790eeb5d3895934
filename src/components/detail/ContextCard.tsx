import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { NOT_RECORDED_LABEL } from '../../domain/labels';
import { formatMedication } from '../../domain/medication';
import type { AttackDetail } from '../../services/attacks/loadAttackDetail';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

function TextSection({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      <AppText selectable color="textSecondary">
        {text || NOT_RECORDED_LABEL}
      </AppText>
    </View>
  );
}

/** Triggers, medications and notes, and relief when there is none for ReliefList to show. */
export function ContextCard({ attack, triggers, medications }: AttackDetail): ReactElement {
  return (
    <Card>
      {attack.reliefEntries.length === 0 && <TextSection title="What you tried" text="" />}
      <TextSection title="Triggers" text={triggers.map(({ label }) => label).join(' · ')} />
      <TextSection title="Medications" text={medications.map(formatMedication).join('\n')} />
      <TextSection title="Notes" text={attack.notes.trim()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
});
