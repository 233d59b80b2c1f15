import { scryptSync } from 'node:crypto';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import fc from 'fast-check';
import { anyLedger } from '../../testing/arbitraries';
import { contentsOf, EXPORTED_AT, readText } from '../../testing/backups';
import { decoded, finish } from '../../testing/steps';
import { parseDocument } from './document';
import {
  decrypt,
  deriveKey,
  encrypt,
  encryptedSize,
  envelopeOf,
  newEncryption,
} from './encryption';
import { piecesWithoutPhotos } from './write';

const cheap = {
  ...newEncryption(new Uint8Array(16).fill(1), new Uint8Array(16).fill(2)),
  N: 16,
};
const PIECES = ['Café ', '寿司 🍣', ' end'];

async function seal(pieces: string[], passphrase = 'open sesame') {
  const bytes = pieces.map(piece => Buffer.from(piece));
  return decoded(
    finish(encrypt(bytes, cheap, await deriveKey(passphrase, cheap))),
  );
}

async function open(text: string, passphrase = 'open sesame') {
  const envelope = envelopeOf(finish(parseDocument(text)));
  if (!envelope) {
    throw new Error('Not encrypted');
  }
  return finish(
    decrypt(envelope, await deriveKey(passphrase, envelope.parameters)),
  );
}

it('carries any ledger under any passphrase, within the size it foretold', async () => {
  await fc.assert(
    fc.asyncProperty(
      anyLedger,
      fc.string({ unit: 'grapheme' }),
      async (ledger, passphrase) => {
        const pieces = piecesWithoutPhotos(ledger, EXPORTED_AT).map(piece =>
          piece(),
        );
        const text = await seal(pieces, passphrase);
        expect(text).not.toContain('amountMinor');
        expect(text.length).toBeLessThanOrEqual(
          encryptedSize(pieces.map(piece => Buffer.byteLength(piece))),
        );
        expect(
          contentsOf(readText(await open(text, passphrase)).ledger),
        ).toEqual(contentsOf(ledger));
      },
    ),
    { numRuns: 40 },
  );
});

it('opens by the documented recipe', async () => {
  const { encryption, chunks } = JSON.parse(await seal(PIECES));
  const { salt, noncePrefix, N, r, p } = encryption;
  const key = scryptSync('open sesame', Buffer.from(salt, 'base64'), 32, {
    N,
    r,
    p,
  });
  const texts = chunks.map((chunk: string, index: number) => {
    const nonce = Buffer.concat([Buffer.from(noncePrefix, 'base64')], 24);
    nonce.writeUInt32BE(index, 16);
    nonce.writeUInt32BE(Number(index === chunks.length - 1), 20);
    return Buffer.from(
      xchacha20poly1305(key, nonce).decrypt(Buffer.from(chunk, 'base64')),
    ).toString();
  });
  expect(texts).toEqual(['', ...PIECES]);
});

it('takes a passphrase however the keyboard composes its letters', async () => {
  expect(await open(await seal(PIECES, 'caf\u00E9'), 'cafe\u0301')).toBe(
    PIECES.join(''),
  );
});

it('tells a wrong passphrase', async () => {
  await expect(open(await seal(PIECES), 'Open sesame')).rejects.toMatchObject({
    refusal: 'wrongPassphrase',
  });
});

it.each<[string, (chunks: string[]) => unknown]>([
  ['the last chunk dropped', chunks => chunks.slice(0, -1)],
  ['all but the first dropped', chunks => chunks.slice(0, 1)],
  ['chunks swapped', ([a, b, c, d]) => [a, c, b, d]],
  ['a chunk altered', ([a, b, c, d]) => [a, b, `AAAA${c?.slice(4)}`, d]],
  ['a chunk that is not base64', ([a, b, , d]) => [a, b, '!', d]],
  ['no list of chunks', () => 'text'],
])('tells damage: %s', async (_name, damage) => {
  const file = JSON.parse(await seal(PIECES));
  const text = JSON.stringify({ ...file, chunks: damage(file.chunks) });
  await expect(open(text)).rejects.toMatchObject({
    refusal: 'damagedEncryption',
  });
});

it.each([
  { N: 2 ** 18 },
  { N: 2 ** 17, p: 2 },
  { N: 1000 },
  { N: 2 ** 19, r: 1 },
  { r: 0 },
  { r: 2 ** 15 },
  { kdf: 'argon2' },
  { salt: '!' },
  { noncePrefix: 'AAAA' },
])('refuses the parameters %j before any work', async parameters => {
  const file = JSON.parse(await seal(PIECES));
  const changed = { ...file, encryption: { ...cheap, ...parameters } };
  expect(() => envelopeOf(changed)).toThrow('unknownEncryption');
});
