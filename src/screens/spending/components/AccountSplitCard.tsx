import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { Card } from '../../../components/ui/Card';
import { IconBadge } from '../../../components/ui/IconBadge';
import { ListRow } from '../../../components/ui/ListRow';
import { splitByAccount } from '../../../ledger/categoryDetail';
import type { Breakdown } from '../../../ledger/drillDown';
import { useLedger } from '../../../state/LedgerProvider';
import { ACCOUNT_ICONS } from '../../common/accountIcon';
import { useBaseMoney } from '../hooks/useBaseMoney';

export function AccountSplitCard({
  breakdown,
}: {
  breakdown: Breakdown;
}): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const money = useBaseMoney();
  const ledger = useLedger();
  const portions = splitByAccount(ledger, breakdown);
  if (portions.length === 0) {
    return null;
  }
  return (
    <Card list title={t('spending.byAccount')}>
      {portions.map(({ account, lacksRate, ...portion }) => {
        const own = formats.money(portion.ownMinor, account.currency);
        const isForeign = account.currency !== ledger.settings.baseCurrency;
        return (
          <ListRow
            key={account.id}
            title={account.name}
            subtitle={[
              lacksRate
                ? t('common.rateMissing')
                : formats.percent(portion.share),
              t('common.entries', { count: portion.count }),
            ].join(' · ')}
            leading={
              <IconBadge
                icon={ACCOUNT_ICONS[account.type]}
                colour={account.colour}
              />
            }
            value={lacksRate ? own : money(portion.amountMinor)}
            valueColour={lacksRate ? 'warning' : 'text'}
            valueDetail={isForeign && !lacksRate ? own : undefined}
            valueTestID={`split-${account.id}`}
          />
        );
      })}
    </Card>
  );
}
