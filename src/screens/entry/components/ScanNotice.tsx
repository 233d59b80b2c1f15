import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { colours } from '../../../theme';
import type { Found, ReceiptScan } from '../hooks/useReceiptScan';

/** How the last scan went. */
export function ScanNotice({
  scan: { status, fill },
}: {
  scan: ReceiptScan;
}): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const testID = `scan-${status.kind}`;
  const describe = ({ totalMinor, currency, date }: Found): string =>
    [
      totalMinor && formats.money(totalMinor, currency),
      date && formats.day(date),
    ]
      .filter(Boolean)
      .join(' · ');

  switch (status.kind) {
    case 'reading':
      return (
        <Row gap="sm" testID={testID}>
          <ActivityIndicator aria-hidden color={colours.accent} />
          <AppText variant="detail" colour="muted" role="status">
            {t('receipts.reading')}
          </AppText>
        </Row>
      );
    case 'filled':
      return (
        <Notice
          testID={testID}
          tone={status.found.totalMinor ? 'success' : 'warning'}
          message={t(
            status.found.totalMinor ? 'receipts.filled' : 'receipts.dateOnly',
            { found: describe(status.found) },
          )}
        />
      );
    case 'offered':
      return (
        <Notice
          testID={testID}
          message={t('receipts.offered', { found: describe(status.found) })}
          actions={[
            {
              label: t('receipts.use'),
              testID: 'scan-use',
              onPress: () => fill(status.found),
            },
          ]}
        />
      );
    case 'denied':
      return (
        <Notice
          testID={testID}
          tone="error"
          message={t('receipts.denied')}
          actions={[
            {
              label: t('receipts.openSettings'),
              onPress: () => Linking.openSettings(),
            },
          ]}
        />
      );
    case 'unreadable':
    case 'failed':
      return (
        <Notice
          testID={testID}
          tone="error"
          message={t(`receipts.${status.kind}`)}
        />
      );
    default:
      return null;
  }
}
