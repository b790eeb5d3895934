import { Platform } from 'react-native';

import { noOpAnalytics } from '../src/platform/analytics';
import type { AppDependencies } from '../src/services/dependencies';
import { applyScheduledDiarySetup } from './demo/applyDiarySetup';
import { createPreviewDependencies } from './preview/createPreviewDependencies';
import { applyStandIns } from './standIns/applyStandIns';
import { restoreStandInStates } from './standIns/standInStore';

async function createPhoneDependencies(): Promise<AppDependencies> {
  // Several native modules warn or throw when a browser imports them.
  const { createDeviceDependencies } = await import('../src/platform/createDeviceDependencies');
  const dependencies = createDeviceDependencies({
    temperatureSource: null,
    analytics: noOpAnalytics,
  });
  await applyScheduledDiarySetup(dependencies, null);
  return dependencies;
}

export async function loadDependencies(): Promise<AppDependencies> {
  await restoreStandInStates();
  return applyStandIns(
    await (Platform.OS === 'web' ? createPreviewDependencies() : createPhoneDependencies()),
  );
}
