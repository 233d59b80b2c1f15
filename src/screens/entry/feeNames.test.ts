import { feesCategoryOf } from '../../ledger/transferFees';
import { i18n, LANGUAGES } from '../../locales';
import { ledgerWith } from '../../testing/records';
import { defaultCategories } from '../categories/defaultCategories';
import { feeNames } from './feeNames';

it.each(LANGUAGES)(
  'makes the same "Fees" as a first run in $name',
  ({ code }) => {
    const fees = feesCategoryOf(ledgerWith(), feeNames(i18n.getFixedT(code)));
    expect(defaultCategories(code)).toContainEqual(fees);
  },
);
