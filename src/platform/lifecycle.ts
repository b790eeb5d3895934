import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, LifecycleState } from '../services/ports/device';

/** iOS reports `unknown` during launch, and then sends a change. */
function convertAppState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const lifecycle: AppLifecycle = {
  getState: () => convertAppState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(convertAppState(status)),
    );
    return () => subscription.remove();
  },
};
