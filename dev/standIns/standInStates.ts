import type {
  AuthenticationResult,
  LifecycleState,
  PermissionStatus,
} from '../../src/services/ports/device';

export const STAND_IN_STORAGE_KEY = 'dev.standIns';

/** Ends the message of every injected error, by which browser tests tell it from a defect. */
export const SIMULATED_ERROR_SUFFIX = '(simulated)';

export interface StandInStates {
  /** `stalled` holds reads until the state changes. The last 2 apply at launch. */
  database:
    'working' | 'slow' | 'stalled' | 'read_error' | 'disk_full' | 'open_error' | 'newer_schema';
  /** `none` hands in null, as the release does. A change to or from it applies at launch. */
  temperatureSource: 'fixed' | 'offline' | 'refused' | 'none';
  tempC: number;
  temperatureDelayMs: number;

  // The remaining states apply to the browser preview only.
  isOnline: boolean;
  hasPosition: boolean;
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** The answer to a request for an undetermined permission. */
  permissionAnswer: 'granted' | 'denied';
  /** `samples` supplies drawn photos without a dialog: 1 from the camera, 2 from the library. */
  photoPicker: 'file_chooser' | 'samples' | 'cancelled' | 'error';
  fileStore: 'working' | 'disk_full';
  printer: 'working' | 'stalled' | 'error';
  shareSheet: 'working' | 'error';
  authentication: AuthenticationResult;
  lifecycle: LifecycleState;
  /** Setting it uses the "Attack now" quick action. At launch, that is a cold start. */
  hasPendingQuickAction: boolean;
  isSystemSettingsOpen: boolean;
  /** The times of the scheduled reminders, which the app writes. */
  reminderTimesMs: number[];
  isPanelEnabled: boolean;
}

export const DEFAULT_STAND_IN_STATES: StandInStates = {
  database: 'working',
  temperatureSource: 'fixed',
  tempC: 3,
  temperatureDelayMs: 0,
  isOnline: true,
  hasPosition: true,
  locationPermission: 'undetermined',
  cameraPermission: 'undetermined',
  notificationPermission: 'undetermined',
  permissionAnswer: 'granted',
  photoPicker: 'file_chooser',
  fileStore: 'working',
  printer: 'working',
  shareSheet: 'working',
  authentication: 'success',
  lifecycle: 'active',
  hasPendingQuickAction: false,
  isSystemSettingsOpen: false,
  reminderTimesMs: [],
  isPanelEnabled: true,
};

export function createSimulatedError(message: string): Error {
  return new Error(`${message} ${SIMULATED_ERROR_SUFFIX}`);
}
