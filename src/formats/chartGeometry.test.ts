import fc from 'fast-check';
import {
  arcAt,
  arcPath,
  barPath,
  FULL_TURN,
  pointOn,
  sliceAngles,
  splitSlivers,
} from './chartGeometry';

const ring = { centre: { x: 100, y: 100 }, inner: 70, outer: 100 };
const anyValues = fc.array(
  fc.oneof(
    fc.nat(100),
    fc.maxSafeNat().map(n => n % 1e13),
  ),
  {
    maxLength: 60,
  },
);
const slicesOf = (values: number[]) => values.map(value => ({ value }));
const split = (values: number[]) => splitSlivers(values, value => value);

describe('slices', () => {
  it('run clockwise from the top and skip what has no value', () => {
    expect(sliceAngles(slicesOf([30, 0, 10]))).toEqual([
      { value: 30, start: 0, end: FULL_TURN * 0.75 },
      { value: 10, start: FULL_TURN * 0.75, end: FULL_TURN },
    ]);
    expect(sliceAngles(slicesOf([0, 0]))).toEqual([]);
  });

  it('fill the ring, and each is found under its own middle', () => {
    fc.assert(
      fc.property(anyValues, values => {
        const arcs = sliceAngles(slicesOf(values));
        arcs.forEach((arc, index) => {
          expect(arc.end).toBe(arcs[index + 1]?.start ?? FULL_TURN);
          expect(arcPath(ring, arc)).not.toMatch(/NaN|Infinity/);
          if (arc.end - arc.start > 1e-6) {
            const middle = pointOn(ring.centre, 85, (arc.start + arc.end) / 2);
            expect(arcAt(arcs, ring, middle)).toBe(arc);
          }
        });
      }),
    );
  });

  it('are not found in the hole or outside the ring', () => {
    const arcs = sliceAngles(slicesOf([1]));
    expect(arcAt(arcs, ring, ring.centre)).toBeUndefined();
    expect(arcAt(arcs, ring, { x: 0, y: 0 })).toBeUndefined();
  });

  it('take the long way round only when they are more than half', () => {
    expect(arcPath(ring, { start: 0, end: 2 })).toContain('A100 100 0 0 1');
    expect(arcPath(ring, { start: 0, end: 4 })).toContain('A100 100 0 1 1');
  });

  it('make a closed ring when there is only one', () => {
    expect(arcPath(ring, { start: 0, end: FULL_TURN })).toBe(
      'M100 0A100 100 0 1 1 100 200A100 100 0 1 1 100 0Z' +
        'M100 30A70 70 0 1 0 100 170A70 70 0 1 0 100 30Z',
    );
  });
});

describe('slivers', () => {
  it('join when there are two or more', () => {
    expect(split([5, 900, 0, 90, 4])).toEqual({
      shown: [900, 90],
      slivers: [5, 4],
    });
    expect(split([900, 90, 5])).toEqual({ shown: [900, 90, 5], slivers: [] });
  });

  it('leave some slices when all are small', () => {
    expect(split(Array(60).fill(1)).shown).toHaveLength(9);
  });

  it('lose nothing and leave ten slices at most', () => {
    fc.assert(
      fc.property(anyValues, values => {
        const { shown, slivers } = split(values);
        expect([...shown, ...slivers]).toEqual(
          values.filter(value => value > 0).sort((a, b) => b - a),
        );
        expect(shown.length + Math.sign(slivers.length)).toBeLessThan(11);
      }),
    );
  });
});

it('rounds a bar no more than its height allows', () => {
  expect(barPath({ x: 0, y: 10 }, 20, 2, 4)).toBe(
    'M0 12L0 12Q0 10 2 10L18 10Q20 10 20 12L20 12Z',
  );
});
