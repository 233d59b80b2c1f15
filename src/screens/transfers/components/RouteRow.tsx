import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { IconBadge } from '../../../components/ui/IconBadge';
import { ListRow } from '../../../components/ui/ListRow';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Tag } from '../../../components/ui/Tag';
import { getById } from '../../../ledger/ledger';
import type { RouteTotal } from '../../../ledger/routeTotals';
import { useLedgerPart } from '../../../state/LedgerProvider';
import { ACCOUNT_ICONS } from '../../common/accountIcon';
import { joinDetails, routeTitle } from '../../common/rowTexts';

interface RouteRowProps {
  route: RouteTotal;
  /** All that was moved, in the base currency. With it, a bar shows this route's share. */
  ofMinor?: number;
  card?: boolean;
  onPress: () => void;
}

export function RouteRow({
  route,
  ofMinor,
  ...row
}: RouteRowProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const accounts = useLedgerPart(ledger => ledger.accounts);
  const from = getById(accounts, route.fromAccountId);
  const to = getById(accounts, route.toAccountId);
  const { count, sentMinor, receivedMinor, feeMinor, baseMinor } = route;
  const fees = formats.money(feeMinor, from.currency);
  return (
    <ListRow
      {...row}
      title={routeTitle(from, to)}
      subtitle={joinDetails(
        t('transfers.times', { count }),
        feeMinor > 0 && t('transfers.inFees', { amount: fees }),
      )}
      leading={<IconBadge icon={ACCOUNT_ICONS[to.type]} colour={to.colour} />}
      value={formats.money(sentMinor, from.currency)}
      valueColour="transfer"
      valueDetail={
        from.currency === to.currency
          ? undefined
          : `→ ${formats.money(receivedMinor, to.currency)}`
      }
      testID={`route-${from.id}-${to.id}`}
    >
      {ofMinor !== undefined &&
        (baseMinor === null ? (
          <Tag label={t('common.rateMissing')} colour="warning" />
        ) : (
          <ProgressBar
            fraction={baseMinor / ofMinor}
            colour="transfer"
            height={4}
          />
        ))}
    </ListRow>
  );
}
