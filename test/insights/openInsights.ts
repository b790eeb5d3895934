import { openTab, renderApp } from '../support/app';
import type { DeviceOptions } from '../support/device';

export async function openInsights(options?: DeviceOptions) {
  const device = await renderApp(options);
  await openTab('Insights');
  return device;
}
