import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';

import { watchModule } from '../../modules/mitten-watch';
import type { AppDependencies } from '../services/dependencies';
import { authenticator } from './authenticator';
import { disclaimerCache } from './disclaimerCache';
import { fileExchange } from './fileExchange';
import { fileStore } from './fileStore';
import { playHaptic } from './haptics';
import { lifecycle } from './lifecycle';
import { clock, getLocale } from './localization';
import { location } from './location';
import { logError } from './logError';
import { NativeDatePicker } from './NativeDatePicker';
import { createNetworkMonitor } from './network';
import { photoSource } from './photoSource';
import { printer } from './printer';
import { createQuickActions } from './quickActions';
import { reminders } from './reminders';
import { openSqlConnection } from './sqlConnection';
import { createWatchLink } from './watchLink';

/** The dependencies that could send something off the device. The entry point chooses them. */
type Providers = Pick<AppDependencies, 'temperatureSource' | 'analytics'>;

/** Call it once, before the first render. The splash screen then stays until hideSplashScreen. */
export function createDeviceDependencies(providers: Providers): AppDependencies {
  preventAutoHideAsync().catch(logError);
  return {
    ...providers,
    openConnection: openSqlConnection,
    createId: randomUUID,
    getLocale,
    logError,
    playHaptic,
    openSystemSettings: openSettings,
    hideSplashScreen: hide,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    clock,
    lifecycle,
    disclaimerCache,
    files: fileStore,
    fileExchange,
    printer,
    photoSource,
    location,
    network: createNetworkMonitor(),
    watchLink: createWatchLink(watchModule),
    quickActions: createQuickActions(),
    reminders,
    authenticator,
    DatePicker: NativeDatePicker,
  };
}
