import type { AppDependencies, Services } from '../services/dependencies';
import { startServices } from '../services/startServices';
import { createEnvironmentStore, type EnvironmentStore } from './environmentStore';
import { createOverlayStore, type OverlayStore } from './overlayStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';

/** The services and stores of one launch. */
export interface AppRuntime {
  services: Services;
  settingsStore: SettingsStore;
  environmentStore: EnvironmentStore;
  overlayStore: OverlayStore;
}

export async function startAppRuntime(dependencies: AppDependencies): Promise<AppRuntime> {
  const services = await startServices(dependencies);
  try {
    return {
      services,
      settingsStore: await createSettingsStore(services),
      environmentStore: createEnvironmentStore(services),
      overlayStore: createOverlayStore(),
    };
  } catch (error) {
    await services.database.close();
    throw error;
  }
}
