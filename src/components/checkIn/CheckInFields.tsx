import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { EpochDay } from '../../domain/time/calendar';
import type { CheckInAnswer } from '../../services/checkIns';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { InlineMessage } from '../common/InlineMessage';
import { RatingScale } from '../common/RatingScale';
import { TapTarget } from '../common/TapTarget';

export const SORE_LABEL = 'Sore on a finger or toe';

export function formatCheckInQuestion(day: EpochDay, today: EpochDay): string {
  const dayText = ['today', 'yesterday'][today - day] ?? 'that day';
  return `How much did Raynaud's get in the way ${dayText}?`;
}

interface CheckInFieldsProps {
  answer: CheckInAnswer;
  onChange: (changes: Partial<CheckInAnswer>) => void;
}

export function CheckInFields({ answer, onChange }: CheckInFieldsProps): ReactElement {
  const { score, hasSore } = answer;
  return (
    <View style={styles.fields}>
      <RatingScale label="Daily score" value={score} onChange={(score) => onChange({ score })} />
      <View style={styles.scaleEnds}>
        <AppText variant="caption" color="textSecondary">
          0 · Not at all
        </AppText>
        <AppText variant="caption" color="textSecondary">
          10 · Extremely
        </AppText>
      </View>
      <TapTarget
        role="checkbox"
        label={SORE_LABEL}
        isSelected={hasSore}
        onPress={() => onChange({ hasSore: !hasSore })}
        style={styles.checkbox}
      >
        <Icon
          name={hasSore ? 'checkbox' : 'square-outline'}
          size="lg"
          color={hasSore ? 'textAccent' : 'textSecondary'}
        />
        <AppText variant="control">{SORE_LABEL}</AppText>
      </TapTarget>
      {score === null && hasSore && <InlineMessage message="Now pick a score to finish." />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.xs },
  scaleEnds: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
  },
});
