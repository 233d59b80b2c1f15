import type { Page } from '@playwright/test';
import { account, ledgerWith } from '../src/testing/records';
import { billRule, transferRule, withRules } from '../src/testing/rules';
import { expect, test } from './support';
import { choose, expectBalances } from './support/entries';
import { setStorageFull, shown, startWithLedger } from './support/flows';

async function reopenOn(page: Page, day: string, path = '/recurring') {
  await page.clock.setSystemTime(`${day}T09:00Z`);
  await page.goto(path);
}

const onlyRule = (page: Page) =>
  shown(page, 'recurring').getByTestId(/^rule-(?!add)/);

/** Checks the dates of the rows on an account's page, newest first. */
async function expectPosted(page: Page, days: string[], accountId = 'bank') {
  await page.goto(`/accounts/${accountId}`);
  const rows = page.getByTestId(/^entry-.*\d{4}-\d\d-\d\d$/);
  await expect(page.getByRole('heading', { name: accountId })).toBeVisible();
  await expect
    .poll(async () =>
      (
        await rows.evaluateAll(all =>
          all.map(row => row.dataset.testid?.slice(-10)),
        )
      ).sort(),
    )
    .toEqual(days);
}

for (const [year, february] of [
  [2027, 28],
  [2028, 29],
]) {
  test(`a bill on the 31st falls on ${february} February ${year} and then on the 31st again`, async ({
    page,
  }) => {
    await startWithLedger(page, ledgerWith());
    await reopenOn(page, `${year}-01-30`);
    await shown(page, 'rule-add').click();
    await shown(page, 'entry-amount').fill('800');
    await choose(page, 'entry-category', 'rent');
    await shown(page, 'rule-name').fill('Flat');
    await shown(page, 'schedule-start').fill(`${year}-01-31`);
    await shown(page, 'save').click();
    await expect(shown(page, 'toast')).toContainText('saved');

    await reopenOn(page, `${year}-03-01`);
    await expect(shown(page, 'toast')).toContainText(
      'Posted 2 recurring entries: Flat',
    );
    await expect(onlyRule(page)).toContainText('Next Mar 31');
    await expectPosted(page, [`${year}-01-31`, `${year}-02-${february}`]);
  });
}

test('a repeating transfer catches up and spends nothing', async ({ page }) => {
  await startWithLedger(page, ledgerWith(), '/recurring/new');
  await shown(page, 'entry-type-transfer').click();
  await shown(page, 'transfer-amount').fill('100');
  await choose(page, 'transfer-to', 'savings');
  await shown(page, 'schedule-start').fill('2027-01-31');
  await shown(page, 'save').click();
  await expect(shown(page, 'toast')).toContainText('saved');

  await reopenOn(page, '2027-03-01', '/');
  await expect(shown(page, 'due-bills')).toContainText('Next Mar 31');
  await shown(page, 'period-previous').click();
  await expect(shown(page, 'total-expense')).toHaveText('€0.00');
  await expectPosted(page, ['2027-01-31', '2027-02-28'], 'savings');
  await expectBalances(page, { bank: '-€200.00', savings: '€200.00' });
});

test('a failed write, reopening and a clock set back never post twice', async ({
  page,
}) => {
  await startWithLedger(page, withRules(billRule('2027-01-31')), '/recurring');
  await expect(onlyRule(page)).toContainText('Next Jan 31');
  await setStorageFull(page, true);
  await page.clock.setSystemTime('2027-05-01T09:00Z');
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(shown(page, 'toast')).toContainText('could not be posted');
  await setStorageFull(page, false);
  await shown(page, 'toast-action').click();
  await expect(shown(page, 'toast')).toContainText('Posted 4');

  for (const day of ['2027-05-01', '2027-02-01', '2027-05-01']) {
    await reopenOn(page, day);
    await expect(onlyRule(page)).toContainText('Next May 31');
  }
  await expectPosted(page, [
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('a transfer across currencies asks, to confirm with other amounts or skip', async ({
  page,
}) => {
  const fee = { amountMinor: 100, categoryId: 'food' };
  const rule = transferRule('2026-11-20', { toAccountId: 'yen', fee });
  await startWithLedger(page, withRules(rule));
  await expect(shown(page, 'due-bills')).toContainText('1 more waiting');

  await shown(page, 'confirm-saving').click();
  const received = shown(page, 'transfer-received');
  await expect(received).toHaveValue(String(rule.toAmountMinor));
  await shown(page, 'due-amount').fill('50');
  await expect(received).toHaveValue(String(rule.toAmountMinor / 2));
  await shown(page, 'due-amount').fill('100');
  await shown(page, 'transfer-received').fill('163.5');
  await shown(page, 'sheet-save').click();
  await expect(shown(page, 'transfer-received-error')).toContainText(
    'decimals',
  );
  await shown(page, 'transfer-received').fill('16342');
  await shown(page, 'due-fee').fill('2.50');
  await shown(page, 'sheet-save').click();
  await expect(shown(page, 'toast')).toContainText('Nov 20, 2026');

  await shown(page, 'skip-saving').click();
  await expect(shown(page, 'toast')).toContainText('Skipped');
  await expect(shown(page, 'due-bills')).toContainText('Next Jan 20');
  await expectBalances(page, { bank: '-€102.50', yen: '¥16,342' });
});

test('a past start says what it will post; pausing, editing and deleting leave that alone', async ({
  page,
}) => {
  await startWithLedger(page, ledgerWith(), '/recurring');
  await shown(page, 'rule-add').click();
  await shown(page, 'entry-amount').fill('10');
  await choose(page, 'entry-category', 'food');
  await shown(page, 'frequency-weekly').click();
  await shown(page, 'schedule-start').fill('2026-01-07');
  await shown(page, 'schedule-end').fill('2025-12-31');
  await shown(page, 'save').click();
  await expect(shown(page, 'schedule-end-error')).toBeVisible();
  await shown(page, 'schedule-end').fill('2027-12-31');
  await expect(shown(page, 'schedule-outlook')).toContainText(
    'post 53 entries',
  );
  await page.getByRole('button', { name: 'Save and post 53 entries' }).click();
  await expect(shown(page, 'toast')).toContainText('Posted 53');

  await onlyRule(page).click();
  await shown(page, 'rule-pause').click();
  await shown(page, 'entry-amount').fill('25');
  await shown(page, 'save').click();
  await expect(shown(page, 'toast')).toContainText('saved');

  await reopenOn(page, '2027-03-02');
  await expect(onlyRule(page)).toContainText('Paused');
  await onlyRule(page).click();
  await shown(page, 'rule-pause').click();
  await expect(shown(page, 'schedule-outlook')).toContainText('Mar 3, 2027');
  await shown(page, 'delete').click();
  await expect(page.getByText('Nothing repeats yet')).toBeVisible();
  await expect(shown(page, 'toast')).toContainText('Deleted');
  await expectBalances(page, { bank: '-€530.00' });
});

test('a rule on an archived account pauses, says so and skips that time', async ({
  page,
}) => {
  const ledger = ledgerWith([], {
    accounts: [account('bank'), account('savings', { archived: true })],
    recurringRules: [transferRule('2026-10-15')],
  });
  await startWithLedger(page, ledger, '/recurring');
  await expect(onlyRule(page)).toContainText('savings is archived');

  await reopenOn(page, '2027-03-01', '/accounts/savings');
  await page.getByRole('button', { name: 'Unarchive' }).click();
  await expect(shown(page, 'toast')).toBeVisible();
  await reopenOn(page, '2027-03-15');
  await expect(shown(page, 'toast')).toContainText('Posted 1');
  await expectPosted(page, ['2027-03-15']);
});

test('a bill that asks is confirmed with another amount, and that can be undone', async ({
  page,
}) => {
  const rule = billRule('2027-01-02', { autoPost: false, accountId: 'yen' });
  await startWithLedger(page, withRules(rule), '/recurring');
  for (const amount of ['700', '81234']) {
    await shown(page, 'confirm-bill').click();
    await shown(page, 'due-amount').fill(amount);
    await shown(page, 'sheet-save').click();
    await expect(shown(page, 'toast')).toContainText('Posted Rent');
    await expect(onlyRule(page)).toContainText('Next Feb 2');
    if (amount === '700') {
      await shown(page, 'toast-action').click();
    }
  }
  await expectBalances(page, { yen: '-¥81,234' });
});

test('the dashboard shows the next three bills', async ({ page }) => {
  const bills = ['20', '09', '15', '11'].map(day =>
    billRule(`2027-01-${day}`, { id: day, name: `Bill ${day}` }),
  );
  await startWithLedger(page, withRules(...bills));
  await expect(shown(page, 'due-bills').getByTestId(/^rule-/)).toHaveText([
    /Bill 09/,
    /Bill 11/,
    /Bill 15/,
  ]);
});
