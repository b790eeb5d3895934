import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticKind } from '../services/ports/device';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(kind: HapticKind): void {
  // A device without haptics can reject on every tap, and each tap also has a visible response.
  HAPTIC_PLAYERS[kind]().catch(() => undefined);
}
