import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { shown } from './support/flows';
import { findOverflow } from './support/overflow';
import { touredHousehold, TOURS } from './support/tour';

// Without motion, nothing is measured while it fades in.
test.use({
  viewport: { width: 320, height: 568 },
  contextOptions: { reducedMotion: 'reduce' },
});

async function seriousFaults(page: Page) {
  // The legacy mode opens no second page. It only skips frames of other origins, and there are none.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`${name}: axe finds no serious fault, and nothing overflows a small phone`, async ({
    page,
  }) => {
    test.slow();
    await tour({
      page,
      backup: touredHousehold,
      look: async (stop, testId) => {
        await expect(shown(page, testId), stop).toBeVisible();
        expect.soft(await seriousFaults(page), stop).toEqual([]);
        expect.soft(await page.evaluate(findOverflow), stop).toEqual([]);
      },
    });
  });
}
