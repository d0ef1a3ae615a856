import { Storage } from 'expo-sqlite/kv-store';

import type { PreferenceStorage } from '../../application/ports/PreferenceStorage';

export const nativePreferenceStorage: PreferenceStorage = {
  getItem: key => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
};
