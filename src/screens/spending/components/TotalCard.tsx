import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { FitText } from '../../../components/ui/FitText';
import { Row } from '../../../components/ui/Row';
import { Stack } from '../../../components/ui/Stack';
import type { OverviewScope } from '../../../ledger/comparison';
import type { Breakdown } from '../../../ledger/drillDown';
import { useLedgerPart } from '../../../state/LedgerProvider';
import { useBaseMoney } from '../hooks/useBaseMoney';
import { LeftOutNotices } from './LeftOutNotices';

interface TotalCardProps {
  breakdown: Breakdown;
  scope: OverviewScope;
  badge: ReactNode;
  /** Shown beside the number of entries. */
  detail?: string;
  children?: ReactNode;
}

/** The figure that was tapped, with the accounts that it is narrowed to and what it leaves out. */
export function TotalCard({
  breakdown,
  scope: { kind, accountIds = [] },
  badge,
  detail,
  children,
}: TotalCardProps): ReactElement {
  const { t } = useTranslation();
  const money = useBaseMoney();
  const names = useLedgerPart(ledger => ledger.accounts)
    .filter(account => accountIds.includes(account.id))
    .map(account => account.name)
    .join(', ');
  const count = t('common.entries', { count: breakdown.count });
  return (
    <>
      <Card>
        <Row align="flex-start">
          <Stack gap="none" grow>
            <AppText variant="label" colour="muted" testID="drill-scope">
              {[t(`spending.total.${kind}`), names].filter(Boolean).join(' · ')}
            </AppText>
            <FitText variant="hero" testID="drill-total">
              {money(breakdown.totalMinor)}
            </FitText>
            <AppText variant="detail" colour="muted">
              {[count, detail].filter(Boolean).join(' · ')}
            </AppText>
          </Stack>
          {badge}
        </Row>
        {children}
      </Card>
      <LeftOutNotices breakdown={breakdown} />
    </>
  );
}
