import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { SCHEMA_VERSION } from '../../ledger/schema';
import type { Steps } from '../steps';
import { decodeUtf8 } from '../utf8';
import {
  base64Length,
  fromBase64,
  isBase64,
  toBase64,
  toBinary,
} from './bytes';
import { APP_MARK, type BackupDocument } from './document';
import { BackupRefused } from './refusal';

export const SALT_BYTES = 16;
export const NONCE_PREFIX_BYTES = 16;
const NONCE_BYTES = 24;
const TAG_BYTES = 16;

/** 32 MB, and a few seconds on a phone, whose engine has no compiler for this. */
const COST = { N: 2 ** 15, r: 8, p: 1 };
/** Four times our own. A file cannot ask for more time or memory than this. */
const MAX_N = 2 ** 17;
const MAX_COST = MAX_N * COST.r;
const SLICE_MS = 40;

function base64Of(count: number): z.ZodString {
  return z
    .string()
    .refine(text => isBase64(text) && atob(text).length === count);
}

const parametersSchema = z
  .object({
    kdf: z.literal('scrypt'),
    N: z
      .int()
      .min(2)
      .max(MAX_N)
      .refine(N => Number.isInteger(Math.log2(N))),
    r: z.int().min(1).max(32),
    p: z.int().min(1).max(16),
    salt: base64Of(SALT_BYTES),
    cipher: z.literal('xchacha20-poly1305'),
    noncePrefix: base64Of(NONCE_PREFIX_BYTES),
  })
  .refine(({ N, r, p }) => N * r * p <= MAX_COST);

export type Encryption = z.infer<typeof parametersSchema>;

export interface Envelope {
  parameters: Encryption;
  /** The first is empty once decrypted: it tells a wrong passphrase from a damaged file. */
  chunks: string[];
}

/** Both values must be random, and new for each file. */
export function newEncryption(
  salt: Uint8Array,
  noncePrefix: Uint8Array,
): Encryption {
  return {
    kdf: 'scrypt',
    ...COST,
    salt: toBase64(salt),
    cipher: 'xchacha20-poly1305',
    noncePrefix: toBase64(noncePrefix),
  };
}

/** Runs in slices. `onProgress` may throw to stop it. */
export function deriveKey(
  passphrase: string,
  { N, r, p, salt }: Encryption,
  onProgress?: (fraction: number) => void,
): Promise<Uint8Array> {
  // Keyboards differ in how they compose the same letter.
  const secret = utf8ToBytes(passphrase.normalize('NFKC'));
  return scryptAsync(secret, fromBase64(salt), {
    N,
    r,
    p,
    dkLen: 32,
    asyncTick: SLICE_MS,
    onProgress,
  });
}

/** The nonce holds the chunk's place and whether it is the last, so none can be moved or dropped. */
function cipherFor(
  key: Uint8Array,
  { noncePrefix }: Encryption,
  index: number,
  count: number,
): ReturnType<typeof xchacha20poly1305> {
  const nonce = new Uint8Array(NONCE_BYTES);
  nonce.set(fromBase64(noncePrefix));
  const view = new DataView(nonce.buffer, NONCE_PREFIX_BYTES);
  view.setUint32(0, index);
  view.setUint32(4, index > 0 && index === count - 1 ? 1 : 0);
  return xchacha20poly1305(key, nonce);
}

function openingOf(encryption: Encryption): string {
  const head = JSON.stringify({
    app: APP_MARK,
    schemaVersion: SCHEMA_VERSION,
    encryption,
  });
  return `${head.slice(0, -1)},"chunks":[`;
}

/** No less than the size of the encrypted file, for pieces of these sizes. */
export function encryptedSize(sizes: readonly number[]): number {
  const envelope = 512;
  const punctuation = 4;
  return sizes.reduce(
    (total, size) => total + base64Length(size + TAG_BYTES) + punctuation,
    envelope,
  );
}

/** The encrypted file in pieces, for a backup in pieces that each end on a whole character. */
export function* encrypt(
  pieces: readonly Uint8Array[],
  parameters: Encryption,
  key: Uint8Array,
): Steps<Uint8Array[]> {
  const plain = [new Uint8Array(), ...pieces];
  const lines = [utf8ToBytes(openingOf(parameters))];
  for (const [index, bytes] of plain.entries()) {
    const sealed = cipherFor(key, parameters, index, plain.length).encrypt(
      bytes,
    );
    lines.push(utf8ToBytes(`${index === 0 ? '' : ','}\n"${toBase64(sealed)}"`));
    yield index / plain.length;
  }
  return [...lines, utf8ToBytes('\n]}\n')];
}

/** Null for a plain backup. */
export function envelopeOf(file: BackupDocument): Envelope | null {
  if (file.chunks === undefined || file.settings !== undefined) {
    return null;
  }
  const parameters = parametersSchema.safeParse(file.encryption).data;
  if (!parameters) {
    throw new BackupRefused('unknownEncryption');
  }
  const chunks = z.array(z.string()).min(2).safeParse(file.chunks).data;
  if (!chunks) {
    throw new BackupRefused('damagedEncryption');
  }
  return { parameters, chunks };
}

export function* decrypt(
  { parameters, chunks }: Envelope,
  key: Uint8Array,
): Steps<string> {
  const texts = [];
  for (const [index, chunk] of chunks.entries()) {
    try {
      const bytes = cipherFor(key, parameters, index, chunks.length).decrypt(
        fromBase64(chunk),
      );
      texts.push(decodeUtf8(toBinary(bytes)));
    } catch {
      throw new BackupRefused(
        index === 0 ? 'wrongPassphrase' : 'damagedEncryption',
      );
    }
    yield index / chunks.length;
  }
  return texts.join('');
}
