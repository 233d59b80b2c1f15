import { runInThisContext } from 'node:vm';

/** Each zone with its hours ahead of UTC in January. São Paulo once skipped a midnight. */
const ZONES: [string, number][] = [
  ['Pacific/Kiritimati', 14],
  ['Asia/Kolkata', 5.5],
  ['Europe/Berlin', 1],
  ['America/Sao_Paulo', -3],
  ['America/Los_Angeles', -8],
  ['Pacific/Pago_Pago', -11],
];

// A test's own `process.env` is a copy, and changing its TZ changes nothing.
const { env } = runInThisContext('process');

/** Declares the tests once for each zone, east and west of UTC. */
export function describeInEachZone(tests: () => void): void {
  describe.each(ZONES)('in %s', (zone, hours) => {
    const original = env.TZ;
    beforeAll(() => {
      env.TZ = zone;
      expect(new Date(2027, 0, 15).getTimezoneOffset()).toBe(-hours * 60);
    });
    afterAll(() => {
      delete env.TZ;
      Object.assign(env, original && { TZ: original });
    });
    tests();
  });
}
