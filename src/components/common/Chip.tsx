import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CHIP_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TapTarget } from './TapTarget';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A `button` chip starts an action, such as "Add new", and has no selected state. */
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  leading?: ReactNode;
}

export function Chip({
  label,
  onPress,
  role = 'checkbox',
  isSelected,
  accessibilityLabel = label,
  leading,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const idleColor = role === 'button' ? 'textAccent' : 'textPrimary';
  return (
    <TapTarget
      role={role}
      label={accessibilityLabel}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leading}
      <AppText variant="control" color={isSelected ? 'onSelectedFill' : idleColor} align="center">
        {label}
      </AppText>
      {/* The mark is out of the flow, so that a selection never moves the neighboring chips. */}
      {isSelected && (
        <View style={styles.mark}>
          <Icon name="checkmark" size="sm" color="onSelectedFill" />
        </View>
      )}
    </TapTarget>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexGrow: 1,
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.selectedFill },
  mark: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
}));
