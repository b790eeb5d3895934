import type { AnalyticsEvent } from '../../domain/analyticsEvents';

export type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Clock {
  getNowMs(): number;
  /** The device's current IANA time zone. */
  getTimeZone(): string;
}

/** `inactive` is the iOS state under the app switcher or a system dialog. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

/** Mirrors `disclaimerAccepted`, and is readable before the database opens. */
export interface DisclaimerCache {
  isAccepted(): Promise<boolean>;
  setAccepted(isAccepted: boolean): Promise<void>;
}

export interface Analytics {
  track(name: AnalyticsEvent): void;
}

export interface QuickActions {
  /**
   * Installs the home screen's "Attack now" action. `listener` runs once per use, including the
   * use that launched the app.
   */
  subscribe(listener: () => void): Unsubscribe;
}

export interface Reminder {
  fireAtMs: number;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Cancels every scheduled reminder, then schedules `reminders` as local notifications. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
}

/** `unavailable` means that the device has no passcode. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface Authenticator {
  /** True when the device has a passcode, with or without biometrics. */
  isAvailable(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
