import { fittedFontSize } from './fittedFontSize';

it('keeps the full size while the text fits', () => {
  expect(fittedFontSize('€4,150.00', 145, 20)).toBe(20);
  expect(fittedFontSize('', 145, 20)).toBe(20);
  expect(fittedFontSize('€112,345,678,901.00', Infinity, 20)).toBe(20);
});

it('shrinks a long amount, but not below what can be read', () => {
  expect(fittedFontSize('€112,345,678.00', 145, 20)).toBe(18);
  expect(fittedFontSize('€112,345,678.00', 40, 20)).toBe(12);
});
