import AxeBuilder from '@axe-core/playwright';
import { budget, category, expense, ledgerWith } from '../src/testing/records';
import { expect, test } from './support';
import { expectDrawn } from './support/charts';
import { euros } from './support/figures';
import {
  householdFigures,
  idOf,
  shown,
  startWithHousehold,
  startWithLedger,
  tap,
} from './support/flows';
import { addUp, idsOf, spendingAt } from './support/spending';

const DECEMBER = spendingAt({ kind: 'month', month: '2026-12' });
const [RENT, GROCERIES, TRAVEL] = ['#6366F1', '#22C55E', '#EC4899'];

test('the household’s month, quarter and year match its known figures', async ({
  page,
}) => {
  await startWithHousehold(page);
  await tap(page, 'period-previous', 'top-categories');
  const ways = [
    [],
    ['period-kind', 'option-quarter', 'period-previous'],
    ['period-kind', 'option-year'],
  ];
  for (const [index, period] of householdFigures.periods.entries()) {
    await tap(page, ...ways[index]);
    await expect(shown(page, 'spending-total')).toHaveText(
      euros(period.expense),
    );
    for (const [name, minor] of Object.entries(period.byCategory)) {
      await expect(shown(page, `category-amount-${idOf(name)}`)).toHaveText(
        euros(minor),
      );
    }
    await tap(page, 'spending-income');
    await expect(shown(page, 'spending-total')).toHaveText(
      euros(period.income),
    );
    await tap(page, 'spending-expense');
  }
  await page.reload();
  await expect(shown(page, 'period-label')).toHaveText('2026');
  await tap(page, 'period-current');
  await expect(shown(page, 'period-label')).toHaveText('2027');
  await expect(shown(page, 'period-current')).toBeHidden();
});

test('the dashboard shows the top five and the rest, and Reports the same overview', async ({
  page,
}) => {
  await startWithHousehold(page);
  await tap(page, 'period-previous');
  await expect(page.getByTestId(/^top-category-/)).toHaveText([
    /^Rent€1,120.00/,
    /^Groceries/,
    /^Travel/,
    /^Shopping/,
    /^Eating out/,
    /^5 more categories€632.58/,
  ]);
  await page.goto('/reports');
  await tap(page, 'period-previous');
  await expect(shown(page, 'spending-total')).toHaveText('€3,836.51');
});

test('the charts draw, and a slice and its row select each other', async ({
  page,
}) => {
  await startWithHousehold(page, DECEMBER);
  const [travel, rent] = [idOf('Travel'), idOf('Rent')];
  await expectDrawn(shown(page, 'spending-donut'), [RENT, GROCERIES, TRAVEL]);
  await expectDrawn(shown(page, 'spending-columns'), [RENT, GROCERIES, TRAVEL]);
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze())
      .violations,
  ).toEqual([]);

  await tap(page, `category-select-${rent}`);
  await expect(shown(page, 'spending-donut-selected')).toHaveText('€1,120.00');
  await tap(page, `spending-donut-${travel}`);
  await expect(shown(page, `category-select-${travel}`)).toBeChecked();
  await expect(shown(page, `category-select-${rent}`)).not.toBeChecked();
  await expect(
    shown(page, 'spending-columns-2026-12-01'),
  ).not.toHaveAccessibleName(/Rent/);

  await tap(page, 'selection-open');
  await expect(shown(page, 'drill-total')).toHaveText('€556.33');
  await expectDrawn(shown(page, 'category-months'), [TRAVEL]);
  await tap(page, 'show-entries');
  await expect(page.getByTestId(/^valued-/).first()).toBeInViewport();
  await expect.poll(() => addUp(page, /^valued-/)).toBe(55_633);
  expect(await addUp(page, /^split-/)).toBe(55_633);
});

test('a column and a day open the entries that add up to them', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1600 });
  await startWithHousehold(page, DECEMBER);
  for (const id of [
    'spending-columns-2026-12-08',
    'spending-days-2026-12-13',
  ]) {
    const spoken = await shown(page, id).getAttribute('aria-label');
    const figure = spoken.match(/€[\d,.]+$/)[0];
    await tap(page, id);
    await expect(shown(page, 'drill-total')).toHaveText(figure);
    await expect
      .poll(async () => euros(await addUp(page, /^valued-/)))
      .toBe(figure);
    await page.goBack();
  }
});

test.describe('in March', () => {
  test.use({ now: '2027-03-15T12:00' });

  test('rows show change and budget, and sort by them', async ({ page }) => {
    const ledger = ledgerWith(
      [
        expense('2027-01-05', 10_000),
        expense('2027-01-06', 4000, { categoryId: 'Books' }),
        expense('2027-02-05', 12_500),
        expense('2027-02-06', 3000, { categoryId: 'Gym' }),
      ],
      {
        categories: [
          category('food', { name: 'Food' }),
          ...['Gym', 'Books', 'Gifts'].map(id => category(id)),
        ],
        budgets: [
          budget('2027-02', 12_000),
          budget('2027-02', 5000, { categoryId: 'Gifts' }),
        ],
      },
    );
    await startWithLedger(page, ledger, '/spending');
    await expect(shown(page, 'spending-empty')).toBeVisible();
    await tap(page, 'period-previous');
    await expect(shown(page, 'category-open-food')).toHaveAccessibleName(
      'Food, €125.00, 80.6%, 1 entry, Change: +25%, €125.00 of €120.00, €5.00 over',
    );
    await expect(shown(page, 'category-change-Gym')).toHaveText('new');
    await expect(shown(page, 'what-changed').getByRole('button')).toContainText(
      [
        'Gym is new, with €30.00.',
        'Food rose by €25.00 (+25%).',
        'Books fell from €40.00 to nothing.',
      ],
    );

    const order = () => idsOf(page, 'category-row-');
    expect(await order()).toEqual(['food', 'Gym', 'Gifts']);
    await tap(page, 'sort', 'option-change');
    await expect.poll(order).toEqual(['Gym', 'food', 'Gifts']);
    await tap(page, 'sort', 'option-budget');
    await expect.poll(order).toEqual(['food', 'Gifts', 'Gym']);
  });
});

test('a custom range includes both its ends, and steps by its length', async ({
  page,
}) => {
  const days = ['2026-08-31', '2026-09-01', '2026-09-30', '2026-10-01'];
  const entries = days.map((day, at) => expense(day, 100 * 10 ** at));
  await startWithLedger(page, ledgerWith(entries), '/spending');
  await tap(page, 'period-kind', 'option-custom');
  await shown(page, 'period-from').fill('2026-09-01');
  await shown(page, 'period-to').fill('2026-09-30');
  await expect(shown(page, 'spending-total')).toHaveText('€110.00');
  await tap(page, 'period-next');
  await expect(shown(page, 'spending-total')).toHaveText('€1,000.00');
});

test('sixty categories with long names and huge amounts all show, uncut', async ({
  page,
}) => {
  const categories = Array.from({ length: 60 }, (_, at) =>
    category(`c${at}`, { name: `Haftpflichtversicherungen${at}` }),
  );
  const entries = categories.map(({ id }, at) =>
    expense('2027-01-05', at === 0 ? 10 ** 13 : 100, { categoryId: id }),
  );
  await startWithLedger(page, ledgerWith(entries, { categories }), '/spending');
  await expect(page.getByTestId(/^category-amount-/)).toHaveCount(60);
  const { x, width } = await shown(page, 'category-amount-c0').boundingBox();
  expect(x + width).toBeLessThan(390);
  await tap(page, 'category-select-c7');
  await expect(shown(page, 'spending-donut-selected')).toHaveText('€1.00');
  await expect(
    shown(page, 'spending-donut-other-categories'),
  ).toHaveAccessibleName('59 more categories: €59.00');
});

test('the "other" slice selects its rows and opens their entries', async ({
  page,
}) => {
  const categories = ['food', 'tea', 'gum'].map(id => category(id));
  const entries = [9700, 160, 140].map((minor, at) =>
    expense('2027-01-05', minor, { categoryId: categories[at].id }),
  );
  await startWithLedger(page, ledgerWith(entries, { categories }), '/spending');
  await tap(page, 'spending-donut-other-categories');
  await expect(shown(page, 'category-select-gum')).toBeChecked();
  await tap(page, 'selection-open');
  await expect(page.getByTestId(/^valued-/)).toHaveText(['€1.40', '€1.60']);
});
