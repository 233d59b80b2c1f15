import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { createStore, del, get, set } from 'idb-keyval';
import { pinHashing, type DeviceSecret, type Signer } from './pinHashing';
import type { SecureLock } from './types';

const SECRET = 'pin-secret';
const store = createStore('budget-planner-keys', 'keys');

function signerOf(key: CryptoKey): Signer {
  return async message => {
    const mac = await crypto.subtle.sign('HMAC', key, utf8ToBytes(message));
    return bytesToHex(new Uint8Array(mac));
  };
}

/** A key that the page can sign with but never read. */
const webCryptoSecret: DeviceSecret = {
  async load() {
    const key = await get<CryptoKey>(SECRET, store);
    return key ? signerOf(key) : null;
  },
  async create() {
    const algorithm: HmacKeyGenParams = { name: 'HMAC', hash: 'SHA-256' };
    const key = await crypto.subtle.generateKey(algorithm, false, ['sign']);
    await set(SECRET, key, store);
    return signerOf(key);
  },
};

let lastReading = { page: performance.now(), wall: Date.now(), steady: 0 };

/** The page's clock can pause in sleep and the wall clock can go back, so the further one counts. */
function steadyNow(): number {
  const page = performance.now();
  const wall = Date.now();
  const passed = Math.max(page - lastReading.page, wall - lastReading.wall);
  lastReading = { page, wall, steady: lastReading.steady + passed };
  return lastReading.steady;
}

export const secureLock: SecureLock = {
  ...pinHashing(webCryptoSecret),
  biometricAvailable: async () => false,
  enableBiometrics: () => Promise.reject(new Error('No biometrics here')),
  disableBiometrics: async () => {},
  biometricPrompt: async () => 'refused',
  erase: () => del(SECRET, store),
  // A page has no say in how the browser previews its tab.
  coverInSwitcher: () => {},
  steadyNow,
};
