import { utf8ToBytes } from '@noble/hashes/utils.js';
import CRC32 from 'crc-32';

/** A file that was read, but is not what was written. */
class DamagedFile extends Error {}

export function checksumOf(text: string): number {
  // The same number as `CRC32.str` gives, several times sooner.
  return CRC32.buf(utf8ToBytes(text));
}

export function verify(text: string, checksum: number): string {
  if (text === '' || checksumOf(text) !== checksum) {
    throw new DamagedFile('The checksum does not match');
  }
  return text;
}

/** A value as JSON, under a first line that holds its checksum. */
export function seal(value: unknown): string {
  const json = JSON.stringify(value);
  return `${checksumOf(json)}\n${json}`;
}

export function unseal(text: string): unknown {
  const lineEnd = text.indexOf('\n');
  return JSON.parse(
    verify(text.slice(lineEnd + 1), Number(text.slice(0, lineEnd))),
  );
}
