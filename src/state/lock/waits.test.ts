import fc from 'fast-check';
import { waitAfter, waitLeft } from './waits';

it('waits 30 s after five wrong tries, and doubles up to 15 minutes', () => {
  const tries = [0, 4, 5, 6, 7, 8, 9, 10, 11, 5000];
  expect(tries.map(count => waitAfter(count) / 1000)).toEqual([
    0, 0, 30, 60, 120, 240, 480, 900, 900, 900,
  ]);
});

it('never leaves less of a wait at an earlier time, nor more than 15 minutes', () => {
  const instant = fc.integer({ min: 0, max: 4e12 });
  const offset = fc.oneof(instant, fc.integer({ min: -1e6, max: 1e6 }));
  fc.assert(
    fc.property(
      fc.nat(30),
      instant,
      offset,
      offset,
      (failedAttempts, end, before, setBack) => {
        const tries = {
          failedAttempts,
          lockedUntil: new Date(end).toISOString(),
        };
        const left = waitLeft(tries, end - before);
        const leftAfterSetBack = waitLeft(
          tries,
          end - before - Math.abs(setBack),
        );
        expect(left).toBeGreaterThanOrEqual(0);
        expect(leftAfterSetBack).toBeGreaterThanOrEqual(left);
        expect(leftAfterSetBack).toBeLessThanOrEqual(900_000);
      },
    ),
  );
});
