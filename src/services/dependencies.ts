import type { Database, SqlConnection } from '../data/database';
import type { Appearance, DeviceLocale } from '../domain/settings';
import type { DatePicker } from './ports/datePicker';
import type {
  Analytics,
  AppLifecycle,
  Authenticator,
  Clock,
  DisclaimerCache,
  HapticKind,
  QuickActions,
  ReminderScheduler,
} from './ports/device';
import type { FileExchange, FileStore, Printer } from './ports/files';
import type { PhotoSource } from './ports/photos';
import type { LocationSource, NetworkMonitor, TemperatureSource } from './ports/temperature';
import type { WatchLink } from './ports/watch';

/** Everything that the app requires of a device. Each entry point builds one. */
export interface AppDependencies {
  openConnection: () => Promise<SqlConnection>;
  createId: () => string;
  getLocale: () => DeviceLocale;
  logError: (error: unknown) => void;
  playHaptic: (kind: HapticKind) => void;
  openSystemSettings: () => Promise<void>;
  hideSplashScreen: () => void;
  /** Applies the setting to what the system draws, such as dialogs and scroll indicators. */
  setNativeAppearance: (appearance: Appearance) => void;
  clock: Clock;
  lifecycle: AppLifecycle;
  disclaimerCache: DisclaimerCache;
  analytics: Analytics;
  files: FileStore;
  fileExchange: FileExchange;
  printer: Printer;
  photoSource: PhotoSource;
  location: LocationSource;
  network: NetworkMonitor;
  /** Null when no provider is wired. The app then never asks for location. */
  temperatureSource: TemperatureSource | null;
  watchLink: WatchLink;
  quickActions: QuickActions;
  reminders: ReminderScheduler;
  authenticator: Authenticator;
  DatePicker: DatePicker;
}

/** The dependencies once the database is open. A service picks the members that it uses. */
export interface Services extends AppDependencies {
  database: Database;
  /** True while a picker, share sheet or permission dialog that the app opened is showing. */
  isSystemUiOpen: () => boolean;
}
