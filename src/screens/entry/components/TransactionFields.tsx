import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/forms/AmountField';
import type { FieldProps } from '../../../components/forms/Field';
import { Stack } from '../../../components/ui/Stack';
import { findById } from '../../../ledger/ledger';
import type { CategoryKind } from '../../../ledger/schema';
import { AccountField, CategoryField } from '../../common/recordFields';
import { useFieldRules } from '../../common/useFieldRules';
import { AccountsNeeded } from './AccountsNeeded';
import { RecentCategories } from './RecentCategories';
import type { SectionProps } from './sectionProps';

interface TransactionFieldsProps extends SectionProps {
  kind: CategoryKind;
  amountAction?: FieldProps['action'];
  underAmount?: ReactNode;
}

export function TransactionFields({
  ledger,
  kind,
  values,
  onChange,
  showErrors,
  amountAction,
  underAmount,
  children,
}: TransactionFieldsProps): ReactElement {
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
        action={amountAction}
        value={amount}
        onChange={text => onChange({ amount: text })}
      />
      {underAmount}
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
