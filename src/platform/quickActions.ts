import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { addListener, initial, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { QuickActions } from '../services/ports/device';
import { logError } from './logError';

const ACTION_ID = 'attack_now';
const USED_TOKEN_STORAGE_KEY = 'usedQuickActionToken';

function installAction(): Promise<void> {
  return setItems([
    {
      id: ACTION_ID,
      title: 'Attack now',
      // The Android icon is declared in app.json.
      icon: Platform.OS === 'ios' ? 'symbol:bolt.fill' : 'attack_now',
      params: { token: randomUUID() },
    },
  ]);
}

/**
 * Android repeats the launching intent when it restores a killed app from Recents, which would log
 * an attack that never happened. Each launch installs a new token, so a repeat has a used one.
 */
async function deliverLaunchAction(listener: () => void): Promise<void> {
  if (initial?.id !== ACTION_ID) return;
  const token = String(initial.params?.token);
  if (token === (await AsyncStorage.getItem(USED_TOKEN_STORAGE_KEY))) return;
  listener();
  await AsyncStorage.setItem(USED_TOKEN_STORAGE_KEY, token);
}

export function createQuickActions(): QuickActions {
  let isInstalled = false;
  return {
    subscribe(listener) {
      if (!isInstalled) {
        isInstalled = true;
        installAction().catch(logError);
        deliverLaunchAction(listener).catch(logError);
      }
      const subscription = addListener(({ id }) => {
        if (id === ACTION_ID) listener();
      });
      return () => subscription.remove();
    },
  };
}
