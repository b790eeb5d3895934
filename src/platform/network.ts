import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services/ports/temperature';

/** An unknown state counts as connected, so that a request is attempted. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google host. configure drops existing listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected: async () => isConnected(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isConnected(state))),
  };
}
