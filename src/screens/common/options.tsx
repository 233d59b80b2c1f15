import { useTranslation } from 'react-i18next';
import { useFormats } from '../../components/format/useFormats';
import type { Option } from '../../components/forms/OptionList';
import { IconBadge } from '../../components/ui/IconBadge';
import { balanceOf } from '../../ledger/balances';
import type { Account, Category } from '../../ledger/schema';
import { LANGUAGES } from '../../locales';
import { useLedger, useLedgerPart } from '../../state/LedgerProvider';
import { ACCOUNT_ICONS } from './accountIcon';

const BADGE_SIZE = 32;

export const LANGUAGE_OPTIONS: Option[] = LANGUAGES.map(({ code, name }) => ({
  id: code,
  label: name,
}));

function archivedLast<Item extends { archived: boolean }>(
  records: readonly Item[],
): Item[] {
  return [...records].sort((a, b) => Number(a.archived) - Number(b.archived));
}

export function useAccountOptions(
  offers: (account: Account) => boolean,
): Option[] {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedger();
  return archivedLast(ledger.accounts.filter(offers)).map(account => ({
    id: account.id,
    label: account.name,
    detail: account.archived ? t('common.archived') : undefined,
    leading: (
      <IconBadge
        icon={ACCOUNT_ICONS[account.type]}
        colour={account.colour}
        size={BADGE_SIZE}
      />
    ),
    trailing: formats.money(balanceOf(ledger, account.id), account.currency),
  }));
}

export function useCategoryOptions(
  offers: (category: Category) => boolean,
  unsaved?: Category,
): Option[] {
  const { t } = useTranslation();
  const stored = useLedgerPart(ledger => ledger.categories);
  const categories = unsaved
    ? [unsaved, ...stored.filter(({ id }) => id !== unsaved.id)]
    : stored;
  return archivedLast(categories.filter(offers)).map(category => ({
    id: category.id,
    label: category.name,
    detail: category.archived ? t('common.archived') : undefined,
    leading: (
      <IconBadge
        icon={category.icon}
        colour={category.colour}
        size={BADGE_SIZE}
      />
    ),
  }));
}
