import * as Keychain from 'react-native-keychain';

import type { PreferenceStorage } from '../../application/ports/PreferenceStorage';
import type { SessionStorage } from '../../application/ports/SessionStorage';

const SERVICE = 'app.kilopost.session';
const HAS_SIGNED_IN_KEY = 'hasSignedIn';

async function clearSession(): Promise<void> {
  await Keychain.resetGenericPassword({ service: SERVICE });
}

export function createSessionStorage(preferenceStorage: PreferenceStorage): SessionStorage {
  return {
    async readSession() {
      // The iOS keychain survives an uninstall and the preferences do not, so an entry without
      // the flag belongs to an earlier installation.
      if (preferenceStorage.getItem(HAS_SIGNED_IN_KEY) === null) {
        await clearSession();
        return null;
      }
      const entry = await Keychain.getGenericPassword({ service: SERVICE });
      return entry ? entry.password : null;
    },

    async writeSession(serializedSession) {
      const result = await Keychain.setGenericPassword('session', serializedSession, {
        service: SERVICE,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`the keychain did not store the entry ${SERVICE}`);
      preferenceStorage.setItem(HAS_SIGNED_IN_KEY, 'true');
    },

    clearSession,
  };
}
