import { chromium } from '@playwright/test';

import type { PageLayout } from '../../src/services/ports/files';
import { findChromium } from './findChromium';

const POINTS_PER_INCH = 72;

function formatInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

/** Prints `html` with scripts and the network disabled. */
export async function printPdf(html: string, page: PageLayout): Promise<Uint8Array> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const tab = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await tab.setContent(html);
    const margin = formatInches(page.margin);
    return await tab.pdf({
      width: formatInches(page.width),
      height: formatInches(page.height),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
      preferCSSPageSize: true,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}
