import { inBatches, type Steps, stretch } from '../formats/steps';
import { Cancelled, runSteps } from './runSteps';

let now = 0;
beforeEach(() => {
  jest.spyOn(performance, 'now').mockImplementation(() => now);
});
afterEach(() => jest.restoreAllMocks());

const doubled = (msPerBatch: number, seen: number[] = []): Steps<number[][]> =>
  inBatches([1, 2, 3, 4], 1, batch => {
    now += msPerBatch;
    seen.push(...batch);
    return batch.map(item => item * 2);
  });

it('runs quick work without a pause', async () => {
  const onProgress = jest.fn();
  expect(await runSteps(doubled(1), { onProgress })).toEqual([
    [2],
    [4],
    [6],
    [8],
  ]);
  expect(onProgress).not.toHaveBeenCalled();
});

it('reports slow work as a share of the whole job', async () => {
  const onProgress = jest.fn();
  await runSteps(stretch(doubled(300), 0.5, 1), { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0.625, 0.75, 0.875, 1]);
});

it('reports only a few times a second', async () => {
  const onProgress = jest.fn();
  await runSteps(doubled(100), { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 1]);
});

it('lets a touch in between slices, and does no more once cancelled', async () => {
  const controller = new AbortController();
  const seen: number[] = [];
  setTimeout(() => controller.abort(), 0);
  await expect(
    runSteps(doubled(100, seen), { signal: controller.signal }),
  ).rejects.toThrow(Cancelled);
  expect(seen).toEqual([1]);
});
