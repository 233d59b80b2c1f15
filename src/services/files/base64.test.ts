import fc from 'fast-check';
import { base64ToText, textToBase64 } from './base64';

test('any text is encoded as UTF-8 and comes back the same', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect(textToBase64(text)).toBe(Buffer.from(text).toString('base64'));
      expect(base64ToText(textToBase64(text))).toBe(text);
    }),
  );
});

test('half an emoji does not stop a save', () => {
  const text = '\uDF63a\uD83C🍣\uD83C';
  expect(base64ToText(textToBase64(text))).toBe('\uFFFDa\uFFFD🍣\uFFFD');
});

test('bytes that are not UTF-8 are refused', () => {
  expect(() => base64ToText(Buffer.from([0xc3]).toString('base64'))).toThrow();
});
