import type { PermissionStatus } from '../../src/services/ports/device';
import { standInStore } from '../standIns/standInStore';

type PermissionName = 'locationPermission' | 'cameraPermission' | 'notificationPermission';

export interface SimulatedPermission {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

/** As on a phone, only an undetermined permission changes when it is requested. */
export function createSimulatedPermission(name: PermissionName): SimulatedPermission {
  return {
    getPermission: async () => standInStore.getState()[name],
    async requestPermission() {
      const states = standInStore.getState();
      if (states[name] !== 'undetermined') return states[name];
      standInStore.setState({ [name]: states.permissionAnswer });
      return states.permissionAnswer;
    },
  };
}
