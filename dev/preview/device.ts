import type { DeviceLocale } from '../../src/domain/settings';
import type {
  AppLifecycle,
  Authenticator,
  Clock,
  QuickActions,
  ReminderScheduler,
} from '../../src/services/ports/device';
import type { LocationSource, NetworkMonitor } from '../../src/services/ports/temperature';
import { standInStore, subscribeToStandIn } from '../standIns/standInStore';
import { createSimulatedPermission } from './permissions';

const SIMULATED_POSITION = { lat: 53.79648, lon: -1.54785 };

export const previewClock: Clock = {
  getNowMs: () => Date.now(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export function getPreviewLocale(): DeviceLocale {
  const { locale, hour12 } = new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
  const regionCode = new Intl.Locale(locale).region ?? null;
  // Browsers do not expose the system's unit and week start.
  const isUnitedStates = regionCode === 'US';
  return {
    languageTag: locale,
    regionCode,
    uses24HourClock: hour12 !== true,
    temperatureUnit: isUnitedStates ? 'F' : 'C',
    firstWeekday: isUnitedStates ? 0 : 1,
  };
}

export const previewLifecycle: AppLifecycle = {
  getState: () => standInStore.getState().lifecycle,
  subscribe: (listener) => subscribeToStandIn('lifecycle', listener),
};

export const previewLocation: LocationSource = {
  ...createSimulatedPermission('locationPermission'),
  getCoordinates: async () => (standInStore.getState().hasPosition ? SIMULATED_POSITION : null),
};

export const previewNetwork: NetworkMonitor = {
  isConnected: async () => standInStore.getState().isOnline,
  subscribe: (listener) => subscribeToStandIn('isOnline', listener),
};

export const previewReminders: ReminderScheduler = {
  ...createSimulatedPermission('notificationPermission'),
  async replaceReminders(reminders) {
    standInStore.setState({ reminderTimesMs: reminders.map(({ fireAtMs }) => fireAtMs) });
  },
};

export const previewAuthenticator: Authenticator = {
  isAvailable: async () => standInStore.getState().authentication !== 'unavailable',
  authenticate: async () => standInStore.getState().authentication,
};

export const previewQuickActions: QuickActions = {
  subscribe(listener) {
    function deliverPendingAction(): void {
      if (!standInStore.getState().hasPendingQuickAction) return;
      standInStore.setState({ hasPendingQuickAction: false });
      listener();
    }
    deliverPendingAction();
    return subscribeToStandIn('hasPendingQuickAction', deliverPendingAction);
  },
};

export async function openPreviewSystemSettings(): Promise<void> {
  standInStore.setState({ isSystemSettingsOpen: true, lifecycle: 'background' });
}
