import { getSeverityColor, THEME_COLORS } from '../../src/constants/colors';

const TEXT_TOKENS = [
  'textPrimary',
  'textSecondary',
  'textAccent',
  'temperature',
  'positive',
  'destructive',
];
const BACKGROUND_TOKENS = ['background', 'surface', 'surfaceRaised', 'accentTint'];

// The formulas are those of WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['dark', 'light'])('every %s text token reaches 4.5:1 on every background', (scheme) => {
  const colors = THEME_COLORS[scheme];
  const contrasts = TEXT_TOKENS.flatMap((text) =>
    BACKGROUND_TOKENS.map((background) => calculateContrast(colors[text], colors[background])),
  );
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});

test.each([0, 4, 7, 9])('the number on the tile of severity %i reaches 4.5:1', (severity) => {
  expect(
    calculateContrast(THEME_COLORS.dark.onSelectedFill, getSeverityColor(severity)),
  ).toBeGreaterThanOrEqual(4.5);
});
