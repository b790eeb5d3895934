import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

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
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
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
