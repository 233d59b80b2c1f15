/**
 * Long, pure work as a generator. It yields the share that is done, from 0 to 1,
 * wherever it may be paused, and returns its result. `runSteps` runs it.
 */
export type Steps<Result> = Generator<number, Result, void>;

/** Some work as a stretch of a larger job's progress: `yield* stretch(work, 0.5, 1)`. */
export function* stretch<Result>(
  steps: Steps<Result>,
  from: number,
  to: number,
): Steps<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    yield from + step.value * (to - from);
  }
}

/** Converts a list a batch at a time, and gives one result for each batch. */
export function* inBatches<Item, Result>(
  items: readonly Item[],
  size: number,
  convert: (batch: Item[]) => Result,
): Steps<Result[]> {
  const results = [];
  for (let start = 0; start < items.length; start += size) {
    results.push(convert(items.slice(start, start + size)));
    yield Math.min(1, (start + size) / items.length);
  }
  return results;
}
