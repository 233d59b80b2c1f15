import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

/** Without 0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B and U V, which look alike on paper. */
const ALPHABET = 'ACDEFHJKMNPRTWXY3479';
const RECOVERY_CODE_LENGTH = 12;
/** Bytes from here up would favour the alphabet's first letters. */
const FAIR_BYTES = 256 - (256 % ALPHABET.length);

export interface HashedRecoveryCode {
  recoveryHash: string;
  recoverySalt: string;
}

/** In groups of four, as it is shown. */
export function createRecoveryCode(): string {
  let code = '';
  while (code.length < RECOVERY_CODE_LENGTH) {
    const [byte = FAIR_BYTES] = randomBytes(1);
    if (byte < FAIR_BYTES) {
      code += ALPHABET.charAt(byte % ALPHABET.length);
    }
  }
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}

/** Case, spacing, dashes and full-width letters make no difference. */
function plain(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

export function isWholeRecoveryCode(typed: string): boolean {
  return plain(typed).length === RECOVERY_CODE_LENGTH;
}

function digest(typed: string, salt: string): string {
  return bytesToHex(sha256(utf8ToBytes(`${salt}:${plain(typed)}`)));
}

/** Not keyed by the device's secret: recovery has to work when that is gone. */
export function hashRecoveryCode(code: string): HashedRecoveryCode {
  const recoverySalt = bytesToHex(randomBytes(16));
  return { recoveryHash: digest(code, recoverySalt), recoverySalt };
}

export function matchesRecoveryCode(
  typed: string,
  { recoveryHash, recoverySalt }: HashedRecoveryCode,
): boolean {
  return digest(typed, recoverySalt) === recoveryHash;
}
