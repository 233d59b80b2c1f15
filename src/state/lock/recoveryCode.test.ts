import {
  createRecoveryCode,
  hashRecoveryCode,
  isWholeRecoveryCode,
  matchesRecoveryCode,
} from './recoveryCode';

it('makes distinct codes of 12 characters without look-alikes', () => {
  const codes = Array.from({ length: 200 }, createRecoveryCode);
  expect(new Set(codes).size).toBe(200);
  for (const code of codes) {
    expect(code).toMatch(/^[A-Z\d]{4} [A-Z\d]{4} [A-Z\d]{4}$/);
    expect(code).not.toMatch(/[0OQ1IL2Z5S6G8BUV]/);
  }
});

const hashed = hashRecoveryCode('ACDE F347 9XYW');

it.each(['acdef3479xyw', ' Ac de-F347–9xyW\n', 'ＡＣＤＥ　Ｆ３４７　９ＸＹＷ'])(
  'accepts %j',
  typed => {
    expect(isWholeRecoveryCode(typed)).toBe(true);
    expect(matchesRecoveryCode(typed, hashed)).toBe(true);
  },
);

it.each(['', 'ACDE F347 9XY', 'ACDE F347 9XYA', 'ACDE F347 9XYWA'])(
  'refuses %j',
  typed => {
    expect(matchesRecoveryCode(typed, hashed)).toBe(false);
  },
);

it('salts the hash', () => {
  expect(hashRecoveryCode('ACDE F347 9XYW').recoveryHash).not.toBe(
    hashed.recoveryHash,
  );
});
