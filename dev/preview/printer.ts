import type { Printer } from '../../src/services/ports/files';
import { PRINT_ENDPOINT_PATH, type PrintRequest } from '../chromium/printRequest';
import { createSimulatedError } from '../standIns/standInStates';
import { standInStore, waitWhileStalled } from '../standIns/standInStore';

/** A web page cannot produce PDF bytes, so the dev server prints with Chromium. */
export const previewPrinter: Printer = {
  async printToPdf(html, page) {
    await waitWhileStalled('printer');
    if (standInStore.getState().printer === 'error') throw createSimulatedError('printing failed');
    const response = await fetch(PRINT_ENDPOINT_PATH, {
      method: 'POST',
      body: JSON.stringify({ html, page } satisfies PrintRequest),
    });
    if (!response.ok) {
      throw new Error(`print endpoint returned ${response.status}: ${await response.text()}`);
    }
    return URL.createObjectURL(await response.blob());
  },
};
