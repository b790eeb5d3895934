import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DisclaimerCache } from '../services/ports/device';

const STORAGE_KEY = 'disclaimerAccepted';

export const disclaimerCache: DisclaimerCache = {
  isAccepted: async () => (await AsyncStorage.getItem(STORAGE_KEY)) === 'true',
  setAccepted: (isAccepted) =>
    isAccepted ? AsyncStorage.setItem(STORAGE_KEY, 'true') : AsyncStorage.removeItem(STORAGE_KEY),
};
