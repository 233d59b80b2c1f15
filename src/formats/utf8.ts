/**
 * Takes one byte per character, as `atob` gives them, and throws if they are not UTF-8.
 * Hermes has no TextDecoder, and these built-ins are far quicker there than a loop.
 */
export function decodeUtf8(bytes: string): string {
  return decodeURIComponent(escape(bytes));
}
