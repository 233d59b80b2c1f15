import { expense, income, ledgerWith, transfer } from '../src/testing/records';
import { expect, test } from './support';
import {
  setStorageFull,
  shown,
  startEmpty,
  startWithLedger,
  tap,
} from './support/flows';
import { listed, scrollListTo, swipeLeft } from './support/lists';

const ledger = ledgerWith([
  expense('2026-11-20', 320, { note: 'Old café' }),
  income('2027-01-04', 250_000, { note: 'Salary' }),
  expense('2027-01-04', 90_000, { note: 'Flat', categoryId: 'rent' }),
  transfer('2027-01-05', 10_000, {
    toAccountId: 'dollars',
    toAmountMinor: 10_875,
  }),
  expense('2027-01-06', 450, {
    id: 'cafe',
    note: 'CAFÉ Rouge',
    accountId: 'savings',
  }),
]);

function expectTitles(page, titles) {
  return expect
    .poll(async () => (await listed(page)).map(text => text.split(', ')[0]))
    .toEqual(titles);
}

function filterBy(page, chip, id) {
  return tap(page, `filter-${chip}`, `option-${id}`, 'options-done');
}

test('lists a month by day, and searches it or all time without losing the field', async ({
  page,
}) => {
  await startWithLedger(page, ledger, '/transactions');
  await expectTitles(page, ['CAFÉ Rouge', 'bank → dollars', 'Flat', 'Salary']);
  expect((await listed(page))[1]).toContain('€100.00, → $108.75');
  expect(await listed(page, '[role="heading"]')).toEqual([
    'Today\n-€4.50',
    'Yesterday',
    'Mon, Jan 4, 2027\n+€1,600.00',
  ]);

  await expect(shown(page, 'match-summary')).toBeHidden();

  await shown(page, 'search').click();
  await page.keyboard.type('cafe');
  await expectTitles(page, ['CAFÉ Rouge']);
  await page.keyboard.type('x');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await page.keyboard.press('Backspace');
  await expect(shown(page, 'search')).toHaveValue('cafe');

  await shown(page, 'period-previous').click();
  await expect(page.getByText('Nothing in this period')).toBeVisible();
  await shown(page, 'empty-action').click();
  await expectTitles(page, ['CAFÉ Rouge', 'Old café']);
  await expect(shown(page, 'match-summary')).toHaveText(
    '2 entries · Expenses €7.70',
  );
  await shown(page, 'search').fill('dollars');
  await expectTitles(page, ['bank → dollars']);
});

test('filters by account, category and type, and hands them to the export', async ({
  page,
}) => {
  await startWithLedger(page, ledger, '/transactions');
  await filterBy(page, 'accounts', 'dollars');
  await expectTitles(page, ['bank → dollars']);
  await filterBy(page, 'categories', 'rent');
  await shown(page, 'empty-action').click();
  await filterBy(page, 'categories', 'rent');
  await expectTitles(page, ['Flat']);
  await shown(page, 'filter-clear').click();
  await filterBy(page, 'types', 'income');
  await expectTitles(page, ['Salary']);
  await expect(shown(page, 'match-summary')).toHaveText(
    '1 entry · Income €2,500.00',
  );

  await shown(page, 'transactions-export').click();
  await expect(page).toHaveURL(/export/);
  expect(
    JSON.parse(new URL(page.url()).searchParams.get('scope')),
  ).toMatchObject({
    period: { kind: 'month', month: '2027-01' },
    types: ['income'],
  });
});

test('each dashboard tile opens its own entries, whatever the tab showed before', async ({
  page,
}) => {
  await startWithLedger(page, ledger);
  for (const [tile, titles] of [
    ['total-income', ['Salary']],
    ['total-income', ['Salary']],
    ['total-expense', ['CAFÉ Rouge', 'Flat']],
  ]) {
    await shown(page, 'tab-dashboard').click();
    await shown(page, tile).click();
    await expectTitles(page, titles);
    await shown(page, 'search').fill('nothing');
    await shown(page, 'period-previous').click();
    await expectTitles(page, []);
  }
});

test('a swipe deletes with undo, a failed delete keeps the row, and the form deletes too', async ({
  page,
}) => {
  const rest = ['bank → dollars', 'Flat', 'Salary'];
  await startWithLedger(page, ledger, '/transactions');
  const row = shown(page, 'entry-cafe');
  await swipeLeft(row);
  await expectTitles(page, rest);
  await shown(page, 'toast-action').click();
  await expectTitles(page, ['CAFÉ Rouge', ...rest]);

  await setStorageFull(page, true);
  await swipeLeft(row);
  await expect(shown(page, 'toast')).toContainText('Couldn’t save');
  await expectTitles(page, ['CAFÉ Rouge', ...rest]);
  await setStorageFull(page, false);

  await row.click();
  await shown(page, 'delete').click();
  await expect(shown(page, 'toast')).toContainText('Transaction deleted');
  await expectTitles(page, rest);
});

test('reused rows delete their own entry, also after a visit to another screen', async ({
  page,
}) => {
  const entries = Array.from({ length: 50 }, (_, index) =>
    expense('2027-01-05', 100, { id: `e${100 + index}`, note: `No. ${index}` }),
  );
  await startWithLedger(page, ledgerWith(entries), '/transactions');
  await shown(page, 'entry-e149').waitFor();
  await scrollListTo(page, 2000);
  await shown(page, 'entry-e121').click();
  await shown(page, 'back').click();
  await shown(page, 'tab-dashboard').click();
  await shown(page, 'tab-transactions').click();
  await expect(shown(page, 'entry-e121')).toBeInViewport();

  for (const id of ['e121', 'e120']) {
    await swipeLeft(shown(page, `entry-${id}`));
    await expect(page.getByTestId(`entry-${id}`)).toHaveCount(0);
  }
  await expect(shown(page, 'entry-e119')).toBeEnabled();
  await shown(page, 'search').fill('No.');
  await expect(shown(page, 'entry-e149')).toBeInViewport();
  expect(await listed(page, '[role="heading"]')).toEqual([
    'Yesterday\n-€48.00',
  ]);
});

test('with no account, the empty list leads to the accounts', async ({
  page,
}) => {
  await startEmpty(page);
  await shown(page, 'tab-transactions').click();
  await shown(page, 'empty-action').click();
  await expect(shown(page, 'add-account')).toBeVisible();
});
