import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { AttackFields } from '../../domain/attack';
import { formatColorSummary } from '../../domain/colorSummary';
import { capitalizeText } from '../../domain/text';
import { isCoarseZone } from '../../domain/zones';
import { formatZoneSummary } from '../../domain/zoneSummary';
import { useFormState } from '../../hooks/logging/useAttackForm';
import { AppText } from '../common/AppText';
import { TappableCard } from '../common/Card';
import { Icon } from '../common/Icon';

const TITLE = 'Same as last time';

/** Fills in the zones and colors of `previousAttack`. */
export function RepeatCard({ previousAttack }: { previousAttack: AttackFields }): ReactElement {
  const { colors } = previousAttack;
  // Only the watch records coarse zones.
  const zones = previousAttack.zones.filter((zone) => !isCoarseZone(zone));
  const changeAnswers = useFormState((state) => state.changeAnswers);
  const isApplied = useFormState(
    ({ draft: { answers } }) =>
      answers.zones.join() === zones.join() && answers.colors.join() === colors.join(),
  );
  const summary = capitalizeText(
    [formatZoneSummary(zones), formatColorSummary(colors)].filter(Boolean).join(' · '),
  );

  return (
    <TappableCard
      label={`${TITLE}, ${summary}`}
      onPress={() => changeAnswers({ zones, colors })}
      style={styles.card}
    >
      <Icon name={isApplied ? 'checkmark-circle' : 'repeat'} size="lg" />
      <View style={styles.text}>
        <AppText variant="cardTitle">{TITLE}</AppText>
        <AppText variant="small" color="textSecondary">
          {summary}
        </AppText>
      </View>
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  text: { flex: 1 },
});
