import type { Locator, Page } from '@playwright/test';
import { shown } from './flows';

/** The texts of the entry list's rows and day headings from top to bottom. A recycling list keeps them in any order in the page. */
export function listed(page: Page, selector = '[data-testid^="entry-"]') {
  return shown(page, 'entry-list')
    .locator(selector)
    .evaluateAll(rows =>
      rows
        .sort(
          (a, b) =>
            a.getBoundingClientRect().top - b.getBoundingClientRect().top,
        )
        .map(
          row => row.getAttribute('aria-label') ?? row.parentElement.innerText,
        ),
    );
}

export async function scrollListTo(page: Page, top: number) {
  await shown(page, 'entry-list').evaluate((list, offset) => {
    list.scrollTop = offset;
  }, top);
}

export async function swipeLeft(row: Locator, distance = 200) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const [startX, middleY] = [x + width - 30, y + height / 2];
  await mouse.move(startX, middleY);
  await mouse.down();
  await mouse.move(startX - distance, middleY, { steps: 12 });
  await mouse.up();
}
