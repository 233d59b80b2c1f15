import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { IconBadge } from '../../../components/ui/IconBadge';
import { ListRow } from '../../../components/ui/ListRow';
import type { Day } from '../../../ledger/calendar';
import { findById } from '../../../ledger/ledger';
import type { RuleStatus } from '../../../ledger/scheduleStatus';
import { useLedgerPart } from '../../../state/LedgerProvider';
import { useToday } from '../../../state/useToday';
import { useAppNavigation } from '../../common/routes';

interface RuleRowProps extends Partial<ComponentProps<typeof ListRow>> {
  status: RuleStatus;
}

/** A rule with its amount and next date, which opens its form. */
export function RuleRow({ status, ...row }: RuleRowProps): ReactElement | null {
  const { rule } = status;
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const when = useWhen(status);
  const accounts = useLedgerPart(ledger => ledger.accounts);
  const category = useLedgerPart(ledger =>
    findById(ledger.categories, rule.categoryId),
  );
  const account = findById(accounts, rule.accountId);
  // A row can outlive its account for one render, while a restore replaces the ledger.
  if (!account) {
    return null;
  }
  const to = rule.kind === 'transfer' && findById(accounts, rule.toAccountId);
  const place = to ? `${account.name} → ${to.name}` : account.name;
  const minor = rule.kind === 'expense' ? -rule.amountMinor : rule.amountMinor;
  return (
    <ListRow
      title={rule.name}
      subtitle={[
        t(`recurring.frequencies.${rule.frequency}`),
        ...(place === rule.name ? [] : [place]),
      ].join(' · ')}
      leading={
        <IconBadge
          icon={category?.icon ?? 'swap-horizontal-outline'}
          colour={category?.colour ?? 'transfer'}
        />
      }
      value={formats.money(minor, account.currency, { signed: !to })}
      valueColour={'date' in status ? rule.kind : 'muted'}
      valueDetail={when}
      onPress={() => navigation.navigate('Rule', { id: rule.id })}
      testID={`rule-${rule.id}`}
      {...row}
    />
  );
}

function useWhen(status: RuleStatus): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const name = (day: Day): string =>
    day.slice(0, 4) === today.slice(0, 4)
      ? formats.dayShort(day)
      : formats.day(day);
  if (!('date' in status)) {
    return t(
      `recurring.status.${status.state === 'ended' ? 'ended' : 'paused'}`,
    );
  }
  if (status.date === today) {
    return t('recurring.status.dueToday');
  }
  return t(`recurring.status.${status.date < today ? 'due' : 'next'}`, {
    date: name(status.date),
  });
}
