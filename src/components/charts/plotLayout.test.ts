import fc from 'fast-check';
import { niceTicks } from '../../formats/chartGeometryAxis';
import { columnShapes } from './columnShapes';
import { lineShapes } from './lineShapes';
import { labelledSteps, scaleOf, stepAt } from './plotLayout';
import { DIMMED } from './shapes';

const series = [
  { label: 'In', colour: 'income' },
  { label: 'Out', colour: 'expense' },
];
const steps = <Value>(rows: Value[][]) =>
  rows.map((values, index) => ({
    id: `${index}`,
    label: '',
    title: '',
    values,
  }));

// 100 points a step, and a point of height for each unit of value, up from y = 108.
const scale = scaleOf([0, 100], 2, 208, 116);
const topOf = (path: string) => Number(/Q\S+ (\S+)/.exec(path)?.[1]);

it('finds the step under a finger and never lets labels touch', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 120 }),
      fc.integer({ min: 15, max: 70 }),
      (count, labelWidth) => {
        const any = scaleOf([0], count, 290, 180);
        expect(stepAt(any, count, -50)).toBe(0);
        expect(stepAt(any, count, 999)).toBe(count - 1);
        const labelled = labelledSteps(any, count, labelWidth);
        expect(labelled[0]).toBe(0);
        labelled.forEach((index, place) => {
          expect(stepAt(any, count, any.x(index))).toBe(index);
          const before = labelled[place - 1] ?? -Infinity;
          expect(any.x(index) - any.x(before)).toBeGreaterThan(
            labelWidth - 1e-6,
          );
        });
      },
    ),
  );
});

it('stacks or groups columns, and dims those out of focus', () => {
  const columns = steps([
    [30, 50],
    [0, 10],
  ]);
  const stacked = columnShapes({ series, columns }, scale, 1);
  expect(
    stacked.map(bar => [bar.colour, topOf(bar.path), bar.opacity]),
  ).toEqual([
    ['income', 78, DIMMED],
    ['expense', 28, DIMMED],
    ['expense', 98, 1],
  ]);
  const grouped = columnShapes({ series, columns, grouped: true }, scale, -1);
  expect(grouped.map(bar => topOf(bar.path))).toEqual([78, 58, 98]);
});

it('stops a line where its values do', () => {
  const points = steps([
    [10, 20],
    [40, null],
  ]);
  const strokes = lineShapes({ series, points }, scale, -1).filter(
    shape => shape.strokeWidth,
  );
  expect(strokes.map(({ path }) => path)).toEqual(['M54 98L154 68']);
});

it('draws empty, flat and negative lines with finite numbers', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -2, max: 2 })), values => {
      const ticks = niceTicks(Math.min(0, ...values), Math.max(0, ...values));
      const shapes = lineShapes(
        { series, points: steps(values.map(value => [value])) },
        scaleOf(ticks, values.length, 290, 180),
        -1,
      );
      expect(shapes.map(({ path }) => path).join()).not.toMatch(/NaN|Infinity/);
    }),
  );
});
