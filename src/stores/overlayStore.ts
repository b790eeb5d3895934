import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  message: string;
  tone: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface OverlayState {
  toast: Toast | null;
  openSheetCount: number;
  /** When the quick action last recorded an attack, which the lock screen confirms. */
  quickLoggedAtMs: number | null;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>(() => ({
    toast: null,
    openSheetCount: 0,
    quickLoggedAtMs: null,
  }));
}
