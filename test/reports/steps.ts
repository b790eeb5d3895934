import { listReports } from '../../src/data/reports';
import { pressButton, renderTab } from '../support/app';
import { buildAttack } from '../support/builders';
import type { DeviceOptions, TestDevice } from '../support/device';

/** The diary has one attack today unless `options` lists others. */
export async function openReportsTab(options?: DeviceOptions) {
  const device = await renderTab('Reports', { attacks: [buildAttack()], ...options });
  return device;
}

export async function openPdfOptions(options?: DeviceOptions) {
  const device = await openReportsTab(options);
  await pressButton('New PDF report');
  return device;
}

export async function openCsvOptions(options?: DeviceOptions) {
  const device = await openReportsTab(options);
  await pressButton(/^Export CSV/);
  return device;
}

export function listStoredReports(device: TestDevice) {
  return device.runSql(listReports);
}

export function readSharedText(device: TestDevice) {
  const [filePath] = device.fileExchange.shareFile.mock.lastCall;
  return Buffer.from(device.files.storedFiles.get(filePath)).toString();
}
