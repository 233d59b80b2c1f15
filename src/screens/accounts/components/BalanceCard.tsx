import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Figure } from '../../../components/ui/Figure';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Row } from '../../../components/ui/Row';
import { Stack } from '../../../components/ui/Stack';
import { isLiability } from '../../../ledger/accounts';
import { holdingOf } from '../../../ledger/holdings';
import { repaymentOf } from '../../../ledger/repayment';
import type { Account } from '../../../ledger/schema';
import { canBePaidOff } from '../../../ledger/transferRoute';
import { useLedger } from '../../../state/LedgerProvider';
import { GapTags } from '../../common/GapTags';
import { NEW, useAppNavigation } from '../../common/routes';

export function BalanceCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const { id, currency } = account;
  const { baseCurrency } = ledger.settings;
  const { balanceMinor, baseMinor, gaps } = holdingOf(ledger, account);
  return (
    <Card>
      <Figure
        hero
        label={t('accounts.balance')}
        value={formats.money(balanceMinor, currency)}
        colour={balanceMinor < 0 ? 'expense' : 'text'}
        detail={
          baseMinor === null || currency === baseCurrency
            ? undefined
            : `≈ ${formats.money(baseMinor, baseCurrency)}`
        }
        testID="account-balance"
      />
      <GapTags gaps={gaps} />
      {isLiability(account.type) && <RepaymentBar account={account} />}
      {canBePaidOff(account) && !account.archived && (
        <Button
          label={t('accounts.pay')}
          icon="arrow-forward"
          onPress={() =>
            navigation.navigate('Transfer', { id: NEW, toAccountId: id })
          }
          testID="account-pay"
        />
      )}
    </Card>
  );
}

function RepaymentBar({ account }: { account: Account }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const repayment = repaymentOf(useLedger(), account.id);
  if (!repayment) {
    return null;
  }
  const { repaidMinor, totalMinor, percent, gaps } = repayment;
  return (
    <Stack gap="sm">
      <ProgressBar fraction={percent / 100} height={8} />
      <Row justify="space-between" gap="xs" wrap>
        <AppText variant="detail" colour="muted" testID="account-repaid">
          {t('accounts.repaid', {
            repaid: formats.money(repaidMinor, account.currency),
            total: formats.money(totalMinor, account.currency),
          })}
        </AppText>
        <AppText variant="label">{formats.percent(percent)}</AppText>
      </Row>
      <GapTags gaps={gaps} />
    </Stack>
  );
}
