import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { BORDER_WIDTH, BUTTON_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook, useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TapTarget } from './TapTarget';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onSelectedFill',
  secondary: 'textAccent',
  destructive: 'destructive',
  plain: 'textAccent',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isDisabled,
  isBusy,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const contentColor = CONTENT_COLORS[variant];
  return (
    <TapTarget
      label={accessibilityLabel}
      onPress={onPress}
      haptic="impact"
      isDisabled={isDisabled}
      isBusy={isBusy}
      style={[styles.button, styles[variant]]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[colors.buttonGradientStart, colors.buttonGradientEnd]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[contentColor]} />
      ) : (
        icon && <Icon name={icon} color={contentColor} />
      )}
      <AppText variant="cardTitle" color={contentColor} align="center">
        {label}
      </AppText>
    </TapTarget>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.selectedFill },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.chartMark,
  },
  destructive: { borderWidth: BORDER_WIDTH, borderColor: colors.destructive },
  plain: {},
}));
