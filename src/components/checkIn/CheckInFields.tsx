import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHIP_HEIGHT, SPACING } from '../../constants/layout';
import type { EpochDay } from '../../domain/time/calendar';
import type { CheckInAnswer } from '../../services/checkIns';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { RatingScale } from '../common/RatingScale';
import { TapTarget } from '../common/TapTarget';

export const SORE_LABEL = 'Sore on a finger or toe';

export function formatCheckInQuestion(day: EpochDay, today: EpochDay): string {
  const dayText = ['today', 'yesterday'][today - day] ?? 'that day';
  return `How much did Raynaud's get in the way ${dayText}?`;
}

function SaveStatus({ score, hasSore }: CheckInAnswer): ReactElement | null {
  if (score !== null) {
    return (
      <View style={styles.status}>
        <Icon name="checkmark-circle" size="sm" color="positive" />
        <AppText variant="captionStrong" color="positive">
          Saved
        </AppText>
      </View>
    );
  }
  return hasSore ? (
    <AppText variant="captionStrong" color="textAccent">
      Now pick a score
    </AppText>
  ) : null;
}

interface CheckInFieldsProps {
  answer: CheckInAnswer;
  onChange: (changes: Partial<CheckInAnswer>) => void;
  /** A button that appears once there is a score. */
  action: { label: string; accessibilityLabel?: string; onPress: () => void };
}

/** The status and the action share existing rows, so that an answer moves no target. */
export function CheckInFields({ answer, onChange, action }: CheckInFieldsProps): ReactElement {
  const { hasSore } = answer;
  return (
    <View style={styles.fields}>
      <RatingScale
        label="Daily score"
        value={answer.score}
        onChange={(score) => onChange({ score })}
      />
      <View aria-live="polite" collapsable={false} style={styles.row}>
        <AppText variant="caption" color="textSecondary">
          0 is not at all, 10 is extremely
        </AppText>
        <SaveStatus {...answer} />
      </View>
      <View style={[styles.row, styles.actionRow]}>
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
        {answer.score !== null && <Chip role="button" {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xl,
    rowGap: SPACING.xs,
  },
  actionRow: { minHeight: CHIP_HEIGHT, alignContent: 'center', alignItems: 'center' },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  checkbox: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
