import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../../components/format/useFormats';
import { FieldError } from '../../../components/forms/FieldError';
import { boxStyle } from '../../../components/forms/fieldStyles';
import { OptionSheet } from '../../../components/forms/OptionSheet';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { IconBadge } from '../../../components/ui/IconBadge';
import { Row } from '../../../components/ui/Row';
import { Stack } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import type { Account } from '../../../ledger/schema';
import type { BalanceChange } from '../../../ledger/transferPreview';
import { space } from '../../../theme';
import { ACCOUNT_ICONS } from '../../common/accountIcon';
import { useAccountChoice } from '../../common/recordFields';

interface RouteCardProps {
  label: string;
  account: Account | undefined;
  balance: BalanceChange | null | undefined;
  error: string | undefined;
  onChange: (accountId: string) => void;
  testID: string;
}

/** One end of a transfer, with its balance now and after. */
export function RouteCard({
  label,
  account,
  balance,
  error,
  onChange,
  testID,
}: RouteCardProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const [open, setOpen] = useState(false);
  const value = account?.id ?? null;
  const { sheet, ...choice } = useAccountChoice(value, onChange);
  const name = account?.name ?? t('entry.noAccount');
  const now = account && balance && money(balance.now, account.currency);
  const after =
    account && balance && balance.after !== balance.now
      ? money(balance.after, account.currency)
      : undefined;
  const spoken = after ? t('entry.nowAndAfter', { now, after }) : now;

  return (
    <Stack gap="xs">
      <Touchable
        label={[label, name, spoken].filter(Boolean).join(', ')}
        testID={testID}
        onPress={() => setOpen(true)}
        style={[boxStyle(error), styles.card]}
      >
        <IconBadge
          icon={account ? ACCOUNT_ICONS[account.type] : 'help-outline'}
          colour={account?.colour ?? 'muted'}
        />
        <Stack grow gap="none">
          <AppText variant="caption" colour="muted">
            {label}
          </AppText>
          <AppText
            variant="strong"
            colour={account ? 'text' : 'muted'}
            numberOfLines={2}
          >
            {name}
          </AppText>
          {now ? (
            <Row wrap gap="none">
              <AppText variant="detail" colour="muted" testID={`${testID}-now`}>
                {now}
              </AppText>
              {after ? (
                <Row gap="xs" style={styles.after}>
                  <Icon name="arrow-forward" size={14} colour="muted" />
                  <AppText
                    variant="label"
                    colour="transfer"
                    testID={`${testID}-after`}
                  >
                    {after}
                  </AppText>
                </Row>
              ) : null}
            </Row>
          ) : null}
        </Stack>
        <Icon name="chevron-down" size={18} colour="muted" />
      </Touchable>
      <FieldError error={error} testID={testID} />
      <OptionSheet
        {...choice}
        visible={open}
        title={label}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
      {sheet}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 76,
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  after: { marginLeft: space.xs },
});
