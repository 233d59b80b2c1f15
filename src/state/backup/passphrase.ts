import { randomBytes } from '@noble/hashes/utils.js';
import {
  decrypt,
  deriveKey,
  encrypt,
  type Encryption,
  type Envelope,
  newEncryption,
  NONCE_PREFIX_BYTES,
  SALT_BYTES,
} from '../../formats/backup/encryption';
import {
  runSteps,
  stopIfCancelled,
  type Watcher,
  watchStretch,
} from '../../services/runSteps';

/** The share of the bar for making the key, which takes longest for all but large files. */
const KEY_SHARE = 0.7;

function keyFor(
  passphrase: string,
  parameters: Encryption,
  watcher: Watcher,
): Promise<Uint8Array> {
  let reported = 0;
  return deriveKey(passphrase, parameters, fraction => {
    stopIfCancelled(watcher);
    // scrypt reports ten thousand times.
    if (fraction - reported >= 0.02) {
      reported = fraction;
      watcher.onProgress?.(fraction * KEY_SHARE);
    }
  });
}

export async function encryptWith(
  passphrase: string,
  pieces: readonly Uint8Array[],
  watcher: Watcher,
): Promise<Uint8Array[]> {
  const parameters = newEncryption(
    randomBytes(SALT_BYTES),
    randomBytes(NONCE_PREFIX_BYTES),
  );
  const key = await keyFor(passphrase, parameters, watcher);
  return runSteps(
    encrypt(pieces, parameters, key),
    watchStretch(watcher, KEY_SHARE, 1),
  );
}

export async function decryptWith(
  passphrase: string,
  envelope: Envelope,
  watcher: Watcher,
): Promise<string> {
  const key = await keyFor(passphrase, envelope.parameters, watcher);
  return runSteps(decrypt(envelope, key), watchStretch(watcher, KEY_SHARE, 1));
}
