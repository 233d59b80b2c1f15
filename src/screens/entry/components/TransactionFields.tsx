import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/forms/AmountField';
import { Stack } from '../../../components/ui/Stack';
import { findById } from '../../../ledger/ledger';
import type { CategoryKind } from '../../../ledger/schema';
import { AccountField, CategoryField } from '../../common/recordFields';
import { useFieldRules } from '../../common/useFieldRules';
import { AccountsNeeded } from './AccountsNeeded';
import { RecentCategories } from './RecentCategories';
import type { SectionProps } from './sectionProps';

export function TransactionFields({
  ledger,
  kind,
  values,
  onChange,
  showErrors,
  children,
}: SectionProps & { kind: CategoryKind }): ReactElement {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const { amount, accountId, categoryIds } = values;
  const account = findById(ledger.accounts, accountId);
  const currency = account?.currency ?? ledger.settings.baseCurrency;
  const category = {
    kind,
    value: categoryIds[kind],
    onChange: (id: string) =>
      onChange({ categoryIds: { ...categoryIds, [kind]: id } }),
  };
  const chooseAccount = (id: string): void => onChange({ accountId: id });
  const errors = showErrors
    ? {
        amount: rules.checkAmount(amount, currency),
        category: category.value ? undefined : t('entry.chooseCategory'),
        account: account ? undefined : t('entry.chooseAccount'),
      }
    : {};

  return (
    <>
      <AccountsNeeded
        needed={!account && ledger.accounts.every(({ archived }) => archived)}
        message={t('entry.needsAccount')}
        onCreated={chooseAccount}
      />
      <AmountField
        hero
        autoFocus={amount === '' && account !== undefined}
        label={t('common.amount')}
        testID="entry-amount"
        colour={kind}
        currency={currency}
        error={errors.amount}
        value={amount}
        onChange={text => onChange({ amount: text })}
      />
      <Stack gap="xs">
        <CategoryField
          {...category}
          label={t('common.category')}
          testID="entry-category"
          error={errors.category}
        />
        <RecentCategories {...category} ledger={ledger} />
      </Stack>
      <AccountField
        label={t('common.account')}
        testID="entry-account"
        error={errors.account}
        value={accountId}
        onChange={chooseAccount}
      />
      {children}
    </>
  );
}
