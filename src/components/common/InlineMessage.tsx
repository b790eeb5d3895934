import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type MessageTone = 'info' | 'success' | 'error';

export const TONE_STYLES: Record<MessageTone, { icon: IconName; color: ColorName }> = {
  info: { icon: 'information-circle-outline', color: 'textSecondary' },
  success: { icon: 'checkmark-circle', color: 'positive' },
  error: { icon: 'alert-circle', color: 'destructive' },
};

interface InlineMessageProps {
  message: string;
  tone?: MessageTone;
}

/** A hint or error beside what it refers to. Screen readers announce an error when it appears. */
export function InlineMessage({ message, tone = 'info' }: InlineMessageProps): ReactElement {
  const { icon, color } = TONE_STYLES[tone];

  useEffect(() => {
    if (tone === 'error') AccessibilityInfo.announceForAccessibility(message);
  }, [message, tone]);

  return (
    <View style={styles.message}>
      <Icon name={icon} color={color} />
      <AppText role={tone === 'error' ? 'alert' : undefined} variant="small" color={color}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
});
