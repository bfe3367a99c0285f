import * as Keychain from 'react-native-keychain';
import type { TokenVault } from '../../ports/token-vault';

/** Each server has its own entry, so that a token never travels to another. */
export function createTokenVault(serverUrl: string): TokenVault {
  const entry = { service: serverUrl };
  return {
    async read() {
      const credentials = await Keychain.getGenericPassword(entry);
      return credentials ? credentials.password : null;
    },
    async write(token) {
      await Keychain.setGenericPassword('refresh-token', token, {
        ...entry,
        // Readable while a sync ends in a pocket, and never restored onto a second phone.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async clear() {
      await Keychain.resetGenericPassword(entry);
    },
  };
}
