import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACING } from '../../constants/layout';
import { CONDITION_TYPE_LABELS } from '../../domain/labels';
import { CONDITION_TYPES, type ConditionType } from '../../domain/settings';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { RowContent } from '../common/ListRow';
import { TapTarget } from '../common/TapTarget';

const DESCRIPTIONS: Record<ConditionType, string> = {
  primary: "Raynaud's on its own",
  secondary: 'Linked to another condition',
  unsure: "I don't know, or haven't been told",
};

export function ConditionTypePicker(): ReactElement {
  const styles = useStyles();
  const selectedType = useSetting('conditionType');
  const updateSettings = useUpdateSettings();
  return (
    <View role="radiogroup" aria-label="Condition type" style={styles.options}>
      {CONDITION_TYPES.map((type) => {
        const isSelected = type === selectedType;
        return (
          <TapTarget
            key={type}
            role="radio"
            label={CONDITION_TYPE_LABELS[type]}
            hint={DESCRIPTIONS[type]}
            isSelected={isSelected}
            onPress={() => updateSettings({ conditionType: isSelected ? null : type })}
            style={[styles.option, isSelected && styles.selected]}
          >
            <RowContent title={CONDITION_TYPE_LABELS[type]} description={DESCRIPTIONS[type]}>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size="lg"
                color={isSelected ? 'textAccent' : 'outline'}
              />
            </RowContent>
          </TapTarget>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  options: { gap: SPACING.sm },
  option: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.chartMark, backgroundColor: colors.accentTint },
}));
