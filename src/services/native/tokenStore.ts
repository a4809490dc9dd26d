import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../device/KeyValueStorage';
import type { TokenStore } from '../device/TokenStore';

const service = 'de.sprechzeit.app.session';

// The iOS keychain survives a reinstall and `storage` does not, so a token without this marker
// belongs to an earlier installation.
const TOKEN_MARKER_KEY = 'hasSessionToken';

export function createTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    async getToken() {
      if ((await storage.getItem(TOKEN_MARKER_KEY)) === null) {
        await resetGenericPassword({ service });
        return null;
      }
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },

    async setToken(token) {
      await storage.setItem(TOKEN_MARKER_KEY, 'true');
      await setGenericPassword('session', token, {
        service,
        // Background fetch reads the token while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },

    async clearToken() {
      await resetGenericPassword({ service });
    },
  };
}
