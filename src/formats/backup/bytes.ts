/** One character for each byte. */
export function toBinary(bytes: Uint8Array): string {
  // A call takes only so many arguments.
  const pieces = [];
  for (let start = 0; start < bytes.length; start += 4096) {
    pieces.push(
      Reflect.apply(
        String.fromCharCode,
        null,
        bytes.subarray(start, start + 4096),
      ),
    );
  }
  return pieces.join('');
}

export function toBase64(bytes: Uint8Array): string {
  return btoa(toBinary(bytes));
}

export function fromBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

export function base64Length(bytes: number): number {
  return 4 * Math.ceil(bytes / 3);
}

/** Searches for a wrong character, as matching a whole photo could exhaust the engine's stack. */
export function isBase64(value: unknown): value is string {
  return (
    typeof value === 'string' &&
    value.length % 4 === 0 &&
    !/[^A-Za-z0-9+/]/.test(value.slice(0, -2)) &&
    /^(?:[A-Za-z0-9+/][A-Za-z0-9+/=]|==)$/.test(value.slice(-2))
  );
}
