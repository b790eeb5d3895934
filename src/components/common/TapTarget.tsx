import { type ReactElement, type ReactNode, useId, useRef } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE } from '../../constants/layout';
import { useDependencies } from '../../hooks/useServices';
import type { HapticKind } from '../../services/ports/device';
import { acceptTouch } from './strayTaps';

export type TapRole = 'button' | 'link' | 'checkbox' | 'radio' | 'switch' | 'tab';

interface TapTargetProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
  role?: TapRole;
  /** Announced as checked, or as selected for a tab. */
  isSelected?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  hint?: string;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The base of every control: minimum size, role, state, pressed feedback and haptic. */
export function TapTarget({
  label,
  onPress,
  children,
  role = 'button',
  isSelected,
  isDisabled = false,
  isBusy = false,
  hint,
  haptic = 'selection',
  style,
  testID,
}: TapTargetProps): ReactElement {
  const { playHaptic } = useDependencies();
  const controlId = useId();
  const isTouchIgnored = useRef(false);

  function handlePress(): void {
    if (isTouchIgnored.current) {
      // A screen reader activates a control without a touch, so the flag must not outlast this one.
      isTouchIgnored.current = false;
      return;
    }
    playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'tab' ? undefined : isSelected}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-busy={isBusy}
      accessibilityHint={hint}
      disabled={isDisabled || isBusy}
      testID={testID}
      onPressIn={(event) => {
        isTouchIgnored.current = !acceptTouch(controlId, event);
      }}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
