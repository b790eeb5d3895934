import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BORDER_WIDTH, BUTTON_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { useRuntime } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import type { Toast } from '../../stores/overlayStore';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONE_STYLES } from './InlineMessage';
import { TapTarget } from './TapTarget';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 10_000;
const FADE_DURATION_MS = 150;

function getDurationMs(toast: Toast): number {
  return toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
}

/** Shows the current toast at the top, clear of the keyboard, sheets and the main buttons. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { overlayStore } = useRuntime();
  const toast = useStore(overlayStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => overlayStore.setState({ toast: null }), getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [overlayStore, toast]);

  if (!toast) return null;

  function dismissToast(): void {
    overlayStore.setState({ toast: null });
    toast?.action?.onPress();
  }

  const buttonLabel = toast.action?.label ?? 'OK';
  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      style={[styles.position, { top: insets.top + SPACING.sm }]}
    >
      <View style={styles.toast}>
        <Icon name={TONE_STYLES[toast.tone].icon} color={TONE_STYLES[toast.tone].color} />
        <AppText
          role={toast.tone === 'error' ? 'alert' : 'status'}
          variant="control"
          style={styles.message}
        >
          {toast.message}
        </AppText>
        <TapTarget label={buttonLabel} onPress={dismissToast} style={styles.button}>
          <AppText variant="controlStrong" color="textAccent" align="center">
            {buttonLabel}
          </AppText>
        </TapTarget>
      </View>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  position: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  toast: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  button: { paddingHorizontal: SPACING.lg },
}));
