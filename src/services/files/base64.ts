import { decodeUtf8 } from '../../formats/utf8';

// The engine's built-ins do the work: on Hermes a UTF-8 codec written in
// JavaScript is some twenty times slower, and there is no TextDecoder.

const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Encodes text as UTF-8. Half of a surrogate pair becomes U+FFFD. */
export function textToBase64(text: string): string {
  const wellFormed = text.replace(SURROGATES, match =>
    match.length === 2 ? match : '\uFFFD',
  );
  return btoa(unescape(encodeURIComponent(wellFormed)));
}

/** Throws if the bytes are not UTF-8. */
export function base64ToText(base64: string): string {
  return decodeUtf8(atob(base64));
}
