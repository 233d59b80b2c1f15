import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import type { SecureLock } from './types';

/** HMAC-SHA-256 under the device's secret, as hex. */
export type Signer = (message: string) => Promise<string>;

export interface DeviceSecret {
  /** Null if the secret is gone for good. Rejects on any other failure. */
  load(): Promise<Signer | null>;
  /** Replaces any earlier secret. */
  create(): Promise<Signer>;
}

/**
 * The hash is not stretched: no stretching protects six digits, so its strength
 * is the secret. Its first half names the secret, so that a replaced secret is
 * not taken for a wrong PIN.
 */
export function pinHashing(
  secret: DeviceSecret,
): Pick<SecureLock, 'hashPin' | 'verifyPin'> {
  return {
    async hashPin(pin) {
      // A secret that cannot be read is replaced too, or recovery could never finish.
      const existing = await secret.load().catch(() => null);
      const sign = existing ?? (await secret.create());
      const pinSalt = bytesToHex(randomBytes(16));
      const pinHash = `${await sign(pinSalt)}.${await sign(`${pinSalt}:${pin}`)}`;
      return { pinHash, pinSalt };
    },

    async verifyPin(pin, { pinHash, pinSalt }) {
      const sign = await secret.load();
      const [secretName, hash] = pinHash.split('.');
      if (!sign || (await sign(pinSalt)) !== secretName) return 'secretGone';
      return (await sign(`${pinSalt}:${pin}`)) === hash ? 'match' : 'wrong';
    },
  };
}
