import type { Locator, Page } from '@playwright/test';
import {
  account,
  budget,
  expense,
  income,
  ledgerWith,
  transfer,
} from '../src/testing/records';
import { colours } from '../src/theme/colours';
import { expect, test } from './support';
import { expectDrawn } from './support/charts';
import { euros, expectTexts } from './support/figures';
import {
  household,
  householdFigures,
  idOf,
  shown,
  startEmpty,
  startWithHousehold,
  startWithLedger,
  tap,
} from './support/flows';

const FINGER_REST_MS = 200;

async function centreOf(element: Locator) {
  await element.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags one finger, which unlike a mouse can scroll the page. */
async function swipe(page: Page, from: Locator, right: number, down: number) {
  const { x, y } = await centreOf(from);
  const session = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', part: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + right * part, y: y + down * part }],
    });
  await touch('touchStart', 0);
  for (let step = 1; step <= 8; step += 1) {
    await touch('touchMove', step / 8);
  }
  // Lifted in motion it would fling, and the next tap would only stop the fling.
  await page.waitForTimeout(FINGER_REST_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('trends match the household’s figures and draw them', async ({ page }) => {
  const [december, quarter, year] = householdFigures.periods;
  await startWithHousehold(page, '/reports');
  await tap(page, 'reports-trends');
  await expectTexts(page, {
    'trends-net-worth': euros(householdFigures.netWorth),
  });
  await expect(shown(page, 'net-worth-line-2027-01-06')).toHaveAccessibleName(
    `Wed, Jan 6, 2027; Net worth: ${euros(householdFigures.netWorth)}`,
  );

  await tap(page, 'period-previous');
  await expectTexts(page, {
    'trends-income': euros(december.income),
    'trends-expense': euros(december.expense),
    'insight-top': 'Rent',
    'insight-top-detail': euros(december.byCategory.Rent),
    'insight-daily': '€123.76',
  });
  const rent = household.categories.find(
    ({ name }: { name: string }) => name === 'Rent',
  );
  await expectDrawn(shown(page, 'trends-donut'), [rent.colour]);
  await expectDrawn(shown(page, 'cash-flow'), [
    colours.income,
    colours.expense,
  ]);
  await expectDrawn(shown(page, 'net-worth-line'), [colours.transfer]);

  await shown(page, `trends-donut-${idOf('Groceries')}`).tap();
  await shown(page, 'cash-flow-2026-12-01').tap();
  await expectTexts(page, {
    'trends-donut-selected': euros(december.byCategory.Groceries),
    'cash-flow-readout': `December 2026Income${euros(december.income)}Expenses${euros(december.expense)}`,
  });

  await tap(page, 'period-kind', 'option-quarter', 'period-previous');
  await expectTexts(page, { 'trends-expense': euros(quarter.expense) });
  await tap(page, 'period-kind', 'option-year');
  await expectTexts(page, { 'trends-expense': euros(year.expense) });
  await expect(shown(page, 'cash-flow').getByRole('button')).toHaveCount(12);

  await tap(page, 'reports-spending');
  await expectTexts(page, { 'spending-total': euros(year.expense) });
  await expect(page.getByTestId('spending-export')).toHaveCount(0);
  await tap(page, 'tab-settings', 'tab-reports');
  await page.reload();
  await expectTexts(page, { 'spending-total': euros(year.expense) });
  await tap(page, 'reports-export');
  await expect(shown(page, 'period-year')).toBeChecked();
  expect(decodeURIComponent(page.url())).toMatch(/export.*"month":"2026-/);
  await page.goBack();
  await expectDrawn(shown(page, 'spending-donut'), [rent.colour]);
});

test('a sideways drag reads a chart, and an upright one scrolls', async ({
  page,
}) => {
  await startWithHousehold(page, '/reports');
  await tap(page, 'reports-trends');
  const august = shown(page, 'cash-flow-2026-08-01');
  const october = shown(page, 'cash-flow-2026-10-01');
  const readout = shown(page, 'cash-flow-readout');
  const [from, to] = [await centreOf(august), await centreOf(october)];

  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 6 });
  await page.mouse.up();
  await expect(readout).toContainText('October 2026');
  await swipe(page, october, from.x - to.x, 0);
  await expect(readout).toContainText('August 2026');
  await august.tap();
  await expect(readout).toBeHidden();

  for (const chart of [august, shown(page, 'trends-donut')]) {
    const before = await centreOf(chart);
    await swipe(page, chart, 0, 90);
    const { y, height } = (await chart.boundingBox())!;
    expect(y + height / 2).toBeGreaterThan(before.y + 20);
  }
  await expect(readout).toBeHidden();
});

test('insights leave a card payment out and badge a missing rate', async ({
  page,
}) => {
  const ledger = ledgerWith(
    [
      expense('2026-10-10', 500, { accountId: 'yen' }),
      expense('2026-11-10', 24_000),
      income('2026-12-01', 100_000),
      expense('2026-12-02', 30_000, { accountId: 'card' }),
      transfer('2026-12-20', 30_000, { toAccountId: 'card' }),
    ],
    {
      accounts: [
        account('bank'),
        account('card', { type: 'card' }),
        account('yen', { currency: 'JPY' }),
      ],
      budgets: [budget('2026-12', 25_000)],
    },
  );
  await startWithLedger(page, ledger, '/reports');
  await tap(page, 'reports-trends', 'period-previous');
  await expectTexts(page, {
    'insight-top': 'food',
    'insight-daily': '€9.68',
    'insight-change': '+25%',
    'insight-budgets': '1 of 1',
    'insight-budgets-detail': 'food: €50.00 over',
    'trends-expense': '€300.00',
    'trends-net': '+€700.00',
    'trends-net-worth': '€460.00',
  });
  for (const day of ['19', '20']) {
    await expect(
      shown(page, `net-worth-line-2026-12-${day}`),
    ).toHaveAccessibleName(/€460\.00/);
  }

  await tap(page, 'period-previous');
  await expectTexts(page, {
    'insight-change-detail': 'The figures are incomplete.',
  });
  await tap(page, 'rate-missing');
  await expect(page).toHaveURL(/rates\/edit\?currency=JPY/);
});

test('periods with nothing in them say so', async ({ page }) => {
  await startWithLedger(
    page,
    ledgerWith([], { accounts: [account('bank')] }),
    '/reports',
  );
  await tap(page, 'reports-trends');
  await expectTexts(page, {
    'insight-top-detail': 'No spending in this period.',
    'insight-daily': '€0.00',
    'insight-change-detail': 'Nothing to compare.',
    'trends-net-worth': '€0.00',
  });
  for (const steps of [
    ['period-kind', 'option-custom'],
    ['period-kind', 'option-year'],
    ['period-next'],
  ]) {
    await tap(page, ...steps);
    expect(await shown(page, 'reports').innerHTML()).not.toMatch(
      /NaN|Infinity|∞/,
    );
  }
  await expectTexts(page, {
    'insight-daily-detail': 'This period has not begun.',
  });
});

test('without an account, trends lead to adding one', async ({ page }) => {
  await startEmpty(page);
  await page.goto('/reports');
  await tap(page, 'reports-trends');
  await page.getByRole('button', { name: 'Add an account' }).click();
  await expect(page).toHaveURL(/accounts/);
});

test('the dashboard’s lines end on the month’s totals', async ({ page }) => {
  const [december] = householdFigures.periods;
  await startWithHousehold(page);
  await tap(page, 'period-previous');
  await expectDrawn(shown(page, 'month-trend'), [
    colours.income,
    colours.expense,
  ]);
  await shown(page, 'month-trend-2026-12-31').tap();
  await expectTexts(page, {
    'month-trend-readout': `Thu, Dec 31, 2026Income${euros(december.income)}Expenses${euros(december.expense)}`,
  });
});
