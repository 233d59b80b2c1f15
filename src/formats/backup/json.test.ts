import fc from 'fast-check';
import { finish } from '../../testing/steps';
import { parseJsonObject } from './json';

const awkward = fc.string({ unit: fc.constantFrom(...'"\\,[]{}: a') });
const value = fc.oneof(
  fc.jsonValue({ maxDepth: 3 }),
  fc.array(fc.oneof(awkward, fc.dictionary(awkward, awkward))),
  fc.dictionary(awkward, fc.array(awkward)),
);
const objectText = fc
  .tuple(fc.dictionary(awkward, value, { maxKeys: 4 }), fc.nat(1))
  .map(([object, indent]) => JSON.stringify(object, null, indent));

function outcomeOf(parse: () => unknown) {
  try {
    return JSON.stringify(parse());
  } catch {
    return 'refused';
  }
}

function expectAsJsonParse(text: string, sliceLength: number) {
  expect(outcomeOf(() => finish(parseJsonObject(text, sliceLength)))).toBe(
    outcomeOf(() => JSON.parse(text)),
  );
}

it('gives what JSON.parse gives, wherever the slices fall', () => {
  fc.assert(fc.property(objectText, fc.nat(30), expectAsJsonParse));
});

it('refuses just the damaged texts that JSON.parse refuses', () => {
  fc.assert(
    fc.property(
      objectText,
      fc.record({ place: fc.nat(), removed: fc.nat(2) }),
      fc.constantFrom('', ...'"\\,[]{}:1'),
      fc.nat(10),
      (text, { place, removed }, added, sliceLength) => {
        const at = 1 + (place % text.length);
        const damaged = text.slice(0, at) + added + text.slice(at + removed);
        expectAsJsonParse(damaged, sliceLength);
      },
    ),
    { numRuns: 1000 },
  );
});

it.each([
  '{"a":[1,]}',
  '{"a":[,1]}',
  '{"a":[1, ,2]}',
  '{"a":{"b":1,}}',
  '{"a":[1,2}}',
  '{"a":[1]}[2]',
  '{"a":[1],"a":{"b":2,"b":3}}',
  '{"__proto__":[1],"a":{"b":1,"__proto__":{"c":2}}}',
])('agrees with JSON.parse on %s', text => expectAsJsonParse(text, 0));

it('pauses all along a long list', () => {
  const text = JSON.stringify({ list: Array(10_000).fill('x'.repeat(100)) });
  const shares = [0, ...parseJsonObject(text), 1];
  const strides = shares.slice(1).map((share, index) => share - shares[index]);
  expect(Math.max(...strides)).toBeLessThan(0.15);
});
