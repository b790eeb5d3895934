import type { AppDependencies } from '../src/services/dependencies';
import { createPreviewDependencies } from './preview/createPreviewDependencies';
import { applyStandIns } from './standIns/applyStandIns';
import { restoreStandInStates } from './standIns/standInStore';

export async function loadDependencies(): Promise<AppDependencies> {
  await restoreStandInStates();
  return applyStandIns(await createPreviewDependencies());
}
