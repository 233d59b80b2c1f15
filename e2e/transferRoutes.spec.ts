import { feeExpense } from '../src/ledger/fees';
import { ledgerWith, transfer } from '../src/testing/records';
import { expect, test } from './support';
import { shown, startWithLedger } from './support/flows';
import { listed, swipeLeft } from './support/lists';

const charged = transfer('2027-01-03', 30_000, {
  id: 'charged',
  note: 'Extra',
});
const ledger = ledgerWith([
  transfer('2026-12-01', 10_000),
  transfer('2027-01-01', 30_000),
  transfer('2027-01-02', 30_000),
  charged,
  feeExpense(charged, { amountMinor: 150, categoryId: 'food' }),
  transfer('2027-01-04', 5000, {
    fromAccountId: 'savings',
    toAccountId: 'bank',
  }),
  transfer('2027-01-05', 10_000, { toAccountId: 'yen', toAmountMinor: 16_250 }),
]);

test.beforeEach(async ({ page }) => {
  await startWithLedger(page, ledger, '/reports');
  await page.getByText('Transfers', { exact: true }).click();
});

test('sums a period by route, and each route opens its transfers', async ({
  page,
}) => {
  await expect(shown(page, 'transfers-moved')).toHaveText('€1,050.00');
  await expect(shown(page, 'transfers-fees')).toHaveText('€1.50');
  await expect(shown(page, 'route-bank-savings')).toHaveAccessibleName(
    'bank → savings, 3 times · €1.50 in fees, €900.00',
  );

  await shown(page, 'route-bank-savings').click();
  await expect(shown(page, 'route-sent')).toHaveText('€900.00');
  await expect
    .poll(() => listed(page))
    .toEqual([
      'Jan 3, 2027, Extra · €1.50 fee, €300.00',
      'Jan 2, 2027, €300.00',
      'Jan 1, 2027, €300.00',
    ]);
  await shown(page, 'period-all').click();
  await expect(shown(page, 'route-sent')).toHaveText('€1,000.00');
  await expect(shown(page, 'route-average')).toHaveText('€250.00');

  await swipeLeft(shown(page, 'entry-charged'));
  await expect(shown(page, 'route-fees')).toHaveText('€0.00');
  await shown(page, 'route-savings-bank').click();
  await expect(shown(page, 'route-sent')).toHaveText('€50.00');
  await shown(page, 'back').click();
  await expect(shown(page, 'transfers-moved')).toHaveText('€750.00');
});

test('a route across currencies shows both amounts and their rate, and starts another transfer', async ({
  page,
}) => {
  await expect(shown(page, 'route-bank-yen')).toHaveAccessibleName(
    'bank → yen, 1 time, €100.00, → ¥16,250',
  );
  await shown(page, 'route-bank-yen').click();
  await expect(shown(page, 'route-received')).toHaveText('¥16,250');
  await expect(page.getByText('On average 1 EUR = 162.5 JPY')).toBeVisible();

  await shown(page, 'route-add').click();
  await shown(page, 'transfer-amount').fill('100');
  await shown(page, 'transfer-received').fill('15750');
  await shown(page, 'save').click();
  await expect(page.getByText('On average 1 EUR = 160 JPY')).toBeVisible();
});

test('the period decides what is summed and what "See all" lists', async ({
  page,
}) => {
  await shown(page, 'period-next').click();
  await expect(page.getByText('No transfers in this period')).toBeVisible();
  await shown(page, 'period-previous').click();
  await shown(page, 'period-previous').click();
  await expect(shown(page, 'transfers-moved')).toHaveText('€100.00');
  await shown(page, 'transfers-all').click();
  await expect
    .poll(() => listed(page))
    .toEqual(['bank → savings, Transfer, €100.00']);
});
