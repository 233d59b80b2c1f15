import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { FitText } from '../../../components/ui/FitText';
import { Row } from '../../../components/ui/Row';
import { Stack } from '../../../components/ui/Stack';
import { TextLink } from '../../../components/ui/TextLink';
import type { OverviewScope } from '../../../ledger/comparison';
import type { Breakdown } from '../../../ledger/drillDown';
import { useLedgerPart } from '../../../state/LedgerProvider';
import { useBaseMoney } from '../hooks/useBaseMoney';
import { LeftOutNotices } from './LeftOutNotices';

interface TotalCardProps {
  breakdown: Breakdown;
  scope: OverviewScope;
  badge: ReactNode;
  /** Takes the place of the number of entries. */
  detail?: string;
  /** For a page whose entries are further down. */
  onShowEntries?: () => void;
  children?: ReactNode;
}

/** The figure that was tapped, with the accounts that it is narrowed to and what it leaves out. */
export function TotalCard({
  breakdown,
  scope: { kind, accountIds = [] },
  badge,
  detail,
  onShowEntries,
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
        <Stack gap="xs">
          <Row>
            <Stack gap="none" grow>
              <AppText variant="label" colour="muted" testID="drill-scope">
                {[t(`spending.total.${kind}`), names]
                  .filter(Boolean)
                  .join(' · ')}
              </AppText>
              <FitText variant="hero" testID="drill-total">
                {money(breakdown.totalMinor)}
              </FitText>
            </Stack>
            {badge}
          </Row>
          <Row gap="sm" justify="space-between" wrap>
            <AppText variant="detail" colour="muted">
              {detail ?? count}
            </AppText>
            {onShowEntries && breakdown.count > 0 && (
              <TextLink
                label={count}
                icon="list-outline"
                onPress={onShowEntries}
                testID="show-entries"
              />
            )}
          </Row>
        </Stack>
        {children}
      </Card>
      <LeftOutNotices breakdown={breakdown} />
    </>
  );
}
