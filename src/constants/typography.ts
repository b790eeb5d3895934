export interface TextStyleToken {
  fontSize: number;
  lineHeight: number;
  fontWeight: '400' | '500' | '600' | '700';
  letterSpacing?: number;
  /**
   * Caps the system font scale, for text that is already large or sits in a fixed shape. A capped
   * style has a fontSize that no other style uses, by which the screenshot run recognizes it.
   */
  maxFontScale?: number;
}

export const DEFAULT_MAX_FONT_SCALE = 2;

export const TEXT_STYLES = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: '700', maxFontScale: 1.3 },
  figure: { fontSize: 32, lineHeight: 38, fontWeight: '700', maxFontScale: 1.5 },
  screenTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', maxFontScale: 1.4 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700', maxFontScale: 1.5 },
  digit: { fontSize: 18, lineHeight: 24, fontWeight: '600', maxFontScale: 1.6 },
  barTitle: { fontSize: 17, lineHeight: 22, fontWeight: '600', maxFontScale: 1.2 },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  control: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  controlStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  /** Labels inside a drawn shape that cannot grow, such as a finger or a calendar day. */
  shapeLabel: {
    fontSize: 13,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: -0.2,
    maxFontScale: 1,
  },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0.6 },
  /** Tab and axis labels. */
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '500', maxFontScale: 1.3 },
} as const satisfies Record<string, TextStyleToken>;

export type TextVariant = keyof typeof TEXT_STYLES;
