import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { IconBadge } from '../../../components/ui/IconBadge';
import { Row } from '../../../components/ui/Row';
import { Stack } from '../../../components/ui/Stack';
import type { Difference, OverviewScope } from '../../../ledger/comparison';
import type { Comparison } from '../../../ledger/periods';
import { useBaseMoney } from '../hooks/useBaseMoney';
import { useComparedWith } from '../hooks/useComparedWith';
import { trendOf } from './trend';

interface ChangeSummaryProps {
  change: Difference;
  scope: OverviewScope;
  comparison: Comparison;
}

/** "€120.00 more (+4%)", and what that is measured against. */
export function ChangeSummary({
  change,
  scope,
  comparison,
}: ChangeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const money = useBaseMoney();
  const comparedWith = useComparedWith(scope.period, comparison);

  function headline({ deltaMinor, percent }: Difference): string {
    if (percent === null) {
      return t('spending.change.nothingBefore');
    }
    if (deltaMinor === 0) {
      return t('spending.change.same');
    }
    return t(deltaMinor > 0 ? 'spending.change.more' : 'spending.change.less', {
      amount: money(Math.abs(deltaMinor)),
      percent: formats.percent(percent, { signed: true }),
    });
  }

  return (
    <Row accessible testID="change-summary">
      <IconBadge {...trendOf(change, scope.kind)} />
      <Stack gap="none" grow>
        <AppText variant="strong">{headline(change)}</AppText>
        <AppText variant="detail" colour="muted">
          {comparedWith}
        </AppText>
      </Stack>
    </Row>
  );
}
