import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import type { ChoiceProps } from './ChoiceGrid';
import { TapTarget } from './TapTarget';

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** `tab` segments switch a view, and look quieter than an answer. */
  role?: 'radio' | 'tab';
  /** What is behind the control, which decides the color of its track. */
  backdrop?: 'card' | 'screen';
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
  role = 'radio',
  backdrop = 'card',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedColor = role === 'tab' ? 'textAccent' : 'onSelectedFill';
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, styles[backdrop]]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <TapTarget
            key={value}
            role={role}
            label={getLabel(value)}
            isSelected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles[role]]}
          >
            <AppText
              variant="smallStrong"
              color={isSelected ? selectedColor : 'textSecondary'}
              align="center"
            >
              {getLabel(value)}
            </AppText>
          </TapTarget>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs, borderRadius: RADIUS.card },
  card: { backgroundColor: colors.background },
  screen: { backgroundColor: colors.surface },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: SPACING.xs,
    borderRadius: RADIUS.card - SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  radio: { backgroundColor: colors.selectedFill },
  tab: { borderColor: colors.chartMark, backgroundColor: colors.surfaceRaised },
}));
