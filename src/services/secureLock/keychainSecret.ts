import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import {
  bytesToHex,
  hexToBytes,
  randomBytes,
  utf8ToBytes,
} from '@noble/hashes/utils.js';
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { DeviceSecret, Signer } from './pinHashing';

const service = 'app.offlinebudgetplanner.pin-secret';

/**
 * When Android has lost its key, the library makes a new one and fails to
 * decrypt with it. Only the message tells that from a passing error.
 */
const isKeyLost = (error: unknown): boolean =>
  error instanceof Error &&
  error.message.includes('Authentication tag verification failed');

function signerOf(secret: string): Signer {
  return async message =>
    bytesToHex(hmac(sha256, hexToBytes(secret), utf8ToBytes(message)));
}

export async function removeKeychainSecret(): Promise<void> {
  await resetGenericPassword({ service });
}

export const keychainSecret: DeviceSecret = {
  async load() {
    try {
      const item = await getGenericPassword({ service });
      return item ? signerOf(item.password) : null;
    } catch (error) {
      if (isKeyLost(error)) return null;
      throw error;
    }
  },

  async create() {
    // Android would otherwise encrypt with the old key, which may be broken.
    await removeKeychainSecret();
    const secret = bytesToHex(randomBytes(32));
    await setGenericPassword('secret', secret, {
      service,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    return signerOf(secret);
  },
};
