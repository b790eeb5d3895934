import { printToFileAsync } from 'expo-print';

import type { Printer } from '../services/ports/files';

export const printer: Printer = {
  async printToPdf(html, { width, height, margin }) {
    const { uri } = await printToFileAsync({
      html,
      // Android takes whole points.
      width: Math.round(width),
      height: Math.round(height),
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android's WebView otherwise applies the system font scale, which overflows the pages.
      textZoom: 100,
    });
    // On iOS, expo-print resolves with an exception object when the web view returns no data.
    if (!uri) throw new Error('printToFileAsync resolved without a uri');
    return uri;
  },
};
