import AsyncStorage from '@react-native-async-storage/async-storage';

import {installFacts} from './installFacts';
import type {KeyValueStorage} from './types';

export const storage: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
  // Hidden, so that wiping the app's data does not look like a reinstall.
  getAllKeys: async () =>
    (await AsyncStorage.getAllKeys()).filter(key => !installFacts.ownsKey(key)),
};
