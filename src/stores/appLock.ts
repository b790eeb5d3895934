import { createStore, type StoreApi } from 'zustand';

import { updateSettings } from '../data/settings';
import { MINUTE_MS } from '../domain/time/calendar';
import type { AuthenticationResult, LifecycleState, Unsubscribe } from '../services/ports/device';
import type { AppRuntime } from './appRuntime';

/** How long the app may stay in the background behind system UI before it locks. */
export const SYSTEM_UI_TIMEOUT_MS = 2 * MINUTE_MS;

const PASSCODE_REMOVED_MESSAGE = 'App lock is off, because this phone has no passcode.';

export interface AppLockState {
  isLocked: boolean;
  isAppActive: boolean;
  isAuthenticating: boolean;
  /** True when the last authentication failed, as opposed to being cancelled. */
  hasFailed: boolean;
}

export interface AppLock {
  store: StoreApi<AppLockState>;
  /** Follows the app's lifecycle, and prompts once at launch and once per return while locked. */
  start: () => Unsubscribe;
  /** Shows the system prompt, whose own lifecycle changes neither lock nor prompt again. */
  authenticate: (promptMessage: string) => Promise<AuthenticationResult>;
  requestUnlock: () => void;
}

export function createAppLock({
  services,
  settingsStore,
  overlayStore,
}: Pick<AppRuntime, 'services' | 'settingsStore' | 'overlayStore'>): AppLock {
  const { authenticator, clock, database, lifecycle, logError } = services;
  const store = createStore<AppLockState>(() => ({
    isLocked: settingsStore.getState().appLockOn,
    isAppActive: lifecycle.getState() === 'active',
    isAuthenticating: false,
    hasFailed: false,
  }));
  let isPromptDue = store.getState().isLocked;
  /** When system UI sent the unlocked app to the background. */
  let systemUiStartMs: number | null = null;

  async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
    store.setState({ isAuthenticating: true });
    try {
      if (!(await authenticator.isAvailable())) return 'unavailable';
      return await authenticator.authenticate(promptMessage);
    } catch (error) {
      logError(error);
      return 'failed';
    } finally {
      store.setState({ isAuthenticating: false });
    }
  }

  async function unlockApp(): Promise<void> {
    store.setState({ hasFailed: false });
    const result = await authenticate('Unlock Mitten');
    if (result === 'cancelled' || result === 'failed') {
      store.setState({ hasFailed: result === 'failed' });
      return;
    }
    // Android can report the result before its passcode screen has closed.
    if (lifecycle.getState() === 'background') systemUiStartMs = clock.getNowMs();
    store.setState({ isLocked: false });
    if (result === 'unavailable') {
      overlayStore.setState({ toast: { tone: 'error', message: PASSCODE_REMOVED_MESSAGE } });
      await database.write((sql) => updateSettings(sql, { appLockOn: false }));
    }
  }

  function requestUnlock(): void {
    if (!store.getState().isAuthenticating) unlockApp().catch(logError);
  }

  function lockApp(): void {
    if (!settingsStore.getState().appLockOn) return;
    isPromptDue = true;
    store.setState({ isLocked: true, hasFailed: false });
    // The lock screen confirms only a quick action that follows this lock.
    overlayStore.setState({ quickLoggedAtMs: null });
  }

  function handleBackground(): void {
    const { isLocked, isAuthenticating } = store.getState();
    if (!isAuthenticating && !services.isSystemUiOpen()) lockApp();
    else if (!isLocked) systemUiStartMs ??= clock.getNowMs();
  }

  function handleActive(): void {
    if (systemUiStartMs !== null) {
      const absenceMs = clock.getNowMs() - systemUiStartMs;
      systemUiStartMs = null;
      // A negative duration means that the clock was set back, so the real one is unknown.
      if (absenceMs < 0 || absenceMs > SYSTEM_UI_TIMEOUT_MS) lockApp();
    }
    if (isPromptDue) {
      isPromptDue = false;
      requestUnlock();
    }
  }

  function handleLifecycleState(state: LifecycleState): void {
    if (state === 'background') handleBackground();
    if (state === 'active') handleActive();
    // This comes last, so that the privacy cover is never hidden before isLocked is set.
    store.setState({ isAppActive: state === 'active' });
  }

  function start(): Unsubscribe {
    handleLifecycleState(lifecycle.getState());
    return lifecycle.subscribe(handleLifecycleState);
  }

  return { store, start, authenticate, requestUnlock };
}
