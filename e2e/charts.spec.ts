import { expect, test } from './support';
import { shown, startWithHousehold } from './support/flows';

test('figures stay when the drawing engine cannot load', async ({
  page,
  faults,
}) => {
  await page.route('**/canvaskit-*.wasm', route => route.abort());
  await startWithHousehold(page, '/reports');
  await shown(page, 'reports-trends').click();
  const chart = shown(page, 'cash-flow');
  await expect(chart).toContainText('The chart could not be drawn');
  await shown(page, 'cash-flow-2026-12-01').tap();
  await expect(shown(page, 'cash-flow-readout')).toContainText('€3,836.51');
  // The engine reports its own failure, and nothing else may fail with it.
  expect(faults.splice(0).filter(fault => !/wasm/.test(fault))).toEqual([]);
});
