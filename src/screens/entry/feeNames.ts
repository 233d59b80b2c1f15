import type { TFunction } from 'i18next';
import type { FeeNames } from '../../ledger/transferFees';
import { LANGUAGES } from '../../locales';

export function feeNames(t: TFunction): FeeNames {
  return {
    own: t('categories.defaults.fees'),
    known: LANGUAGES.map(({ texts }) => texts.categories.defaults.fees),
  };
}
