import { type ReactElement, type Ref, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../../constants/colors';
import {
  DEFAULT_MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextStyleToken,
  type TextVariant,
} from '../../constants/typography';
import { useColors } from '../../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  ref?: Ref<Text>;
}

/** React Native's Text ignores `aria-live`, and iOS has no live regions. */
function useChangeAnnouncement(liveText: string | undefined): void {
  const previousText = useRef(liveText);
  useEffect(() => {
    if (liveText !== undefined && liveText !== previousText.current) {
      AccessibilityInfo.announceForAccessibility(liveText);
    }
    previousText.current = liveText;
  }, [liveText]);
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const { children, 'aria-live': liveMode } = textProps;
  useChangeAnnouncement(
    liveMode === 'polite' && typeof children === 'string' ? children : undefined,
  );
  const { maxFontScale = DEFAULT_MAX_FONT_SCALE, ...font }: TextStyleToken = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[styles.text, font, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
