import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../components/format/useFormats';
import { AppText } from '../../components/ui/AppText';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Row } from '../../components/ui/Row';
import { Stack } from '../../components/ui/Stack';
import type { BudgetUse } from '../../ledger/budgets';
import { useSettings } from '../../state/LedgerProvider';

const BAR_COLOURS = {
  fine: 'accent',
  near: 'warning',
  over: 'danger',
  unknown: 'outline',
} as const;
const TEXT_COLOURS = {
  ...BAR_COLOURS,
  fine: 'muted',
  unknown: 'muted',
} as const;

/** A budget in words: "45.50 of 50.00", and "4.50 left" or "5.50 over". */
export function useBudgetTexts(): (use: BudgetUse) => {
  spent: string;
  left: string;
  months?: string;
} {
  const { t } = useTranslation();
  const formats = useFormats();
  const { baseCurrency } = useSettings();
  const money = (minor: number): string =>
    formats.money(Math.abs(minor), baseCurrency);
  return ({ spentMinor, limitMinor, leftMinor, coverage }) =>
    limitMinor === null || leftMinor === null
      ? { spent: money(spentMinor), left: '' }
      : {
          spent: t('budgets.spentOf', {
            spent: money(spentMinor),
            limit: money(limitMinor),
          }),
          left: t(leftMinor < 0 ? 'budgets.over' : 'budgets.left', {
            amount: money(leftMinor),
          }),
          months: coverage && t('budgets.limitedMonths', coverage),
        };
}

/** The bar with its figures beneath. Show `GapTags` for `use.gaps` beside it. */
export function BudgetBar({
  use,
  testID,
}: {
  use: BudgetUse;
  testID?: string;
}): ReactElement {
  const { spent, left, months } = useBudgetTexts()(use);
  return (
    <Stack gap="xs">
      <ProgressBar
        fraction={Math.min(use.fraction, 1)}
        colour={BAR_COLOURS[use.level]}
        label={spent}
        testID={testID && `${testID}-bar`}
      />
      <Row justify="space-between" gap="xs" wrap>
        <AppText
          variant="detail"
          colour="muted"
          testID={testID && `${testID}-spent`}
        >
          {spent}
        </AppText>
        <AppText
          variant="label"
          colour={TEXT_COLOURS[use.level]}
          testID={testID && `${testID}-left`}
        >
          {left}
        </AppText>
      </Row>
      {months && (
        <AppText
          variant="caption"
          colour="muted"
          testID={testID && `${testID}-months`}
        >
          {months}
        </AppText>
      )}
    </Stack>
  );
}
