import type { Page } from '@playwright/test';

import { DEFAULT_MAX_FONT_SCALE, TEXT_STYLES } from '../../src/constants/typography';
import { VIEWPORTS } from './environment';
import { waitUntilSettled } from './preview';

const MAX_WINDOW_HEIGHT = 8_000;
const MAX_GROWTH_STEP_COUNT = 3;

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  width: keyof typeof VIEWPORTS;
  hasLargeText?: boolean;
}

/** Large text is last, because a page keeps it. */
export const VARIANTS: readonly Variant[] = [
  { name: 'dark-390', colorScheme: 'dark', width: 390 },
  { name: 'light-390', colorScheme: 'light', width: 390 },
  { name: 'dark-320', colorScheme: 'dark', width: 320 },
  { name: 'light-320', colorScheme: 'light', width: 320 },
  { name: 'large-text-320', colorScheme: 'dark', width: 320, hasLargeText: true },
];

const FONT_SCALES_BY_SIZE: Record<number, number> = Object.fromEntries(
  Object.values(TEXT_STYLES).flatMap((style) =>
    'maxFontScale' in style ? [[style.fontSize, style.maxFontScale]] : [],
  ),
);

/** Maps a family of react-native-web's font stack to Inter. It is skipped if Inter is absent. */
const INTER_FONT_FACES = Object.entries({
  400: 'Inter-Regular',
  500: 'Inter-Medium',
  600: 'Inter-SemiBold',
  700: 'Inter-Bold',
})
  .map(
    ([weight, fontName]) =>
      `@font-face { font-family: "Segoe UI"; font-weight: ${weight}; src: local("${fontName}"); }`,
  )
  .join('\n');

export async function installInterFont(page: Page): Promise<void> {
  await page.addInitScript((css) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(css);
    document.adoptedStyleSheets.push(sheet);
  }, INTER_FONT_FACES);
}

/** react-native-web ignores the system font scale, so this scales present and future text. */
async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(
    ({ scalesBySize, defaultScale }) => {
      const sheet = new CSSStyleSheet();
      document.adoptedStyleSheets.push(sheet);
      const scaleElements = (): void => {
        sheet.replaceSync('');
        const rules = new Set<string>();
        for (const element of document.querySelectorAll('[dir], [dir] span, input, textarea')) {
          const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
          if (/ionicons/i.test(fontFamily) || element.querySelector('div')) continue;
          const scale = scalesBySize[parseFloat(fontSize)] ?? defaultScale;
          const key = `${fontSize}/${lineHeight}`;
          element.setAttribute('data-text-size', key);
          rules.add(`[data-text-size="${key}"] {
            font-size: calc(${fontSize} * ${scale}) !important;
            line-height: calc(${lineHeight} * ${scale}) !important;
          }`);
        }
        sheet.replaceSync([...rules].join('\n'));
      };
      scaleElements();
      new MutationObserver(scaleElements).observe(document.body, {
        subtree: true,
        childList: true,
      });
    },
    { scalesBySize: FONT_SCALES_BY_SIZE, defaultScale: DEFAULT_MAX_FONT_SCALE },
  );
}

export async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(VIEWPORTS[variant.width]);
  if (variant.hasLargeText) await enlargeText(page);
  await waitUntilSettled(page);
}

/** Returns the hidden height of the frontmost scroll view. */
function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.6);
    let hiddenHeight = 0;
    for (; element; element = element.parentElement) {
      if (/auto|scroll/.test(getComputedStyle(element).overflowY)) {
        hiddenHeight = Math.max(hiddenHeight, element.scrollHeight - element.clientHeight);
      }
    }
    return hiddenHeight;
  });
}

/** Grows the window until its scrolled content fits. A paged list stops at the maximum height. */
export async function growWindow(page: Page, variant: Variant): Promise<void> {
  let { height } = VIEWPORTS[variant.width];
  for (let step = 0; step < MAX_GROWTH_STEP_COUNT && height < MAX_WINDOW_HEIGHT; step += 1) {
    const hiddenHeight = await measureHiddenHeight(page);
    if (hiddenHeight <= 1) return;
    height = Math.min(MAX_WINDOW_HEIGHT, height + hiddenHeight);
    await page.setViewportSize({ width: variant.width, height });
    await waitUntilSettled(page);
  }
}
