import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findById } from '../../../ledger/ledger';
import type { CategoryKind } from '../../../ledger/schema';
import { useReceiptScan } from '../hooks/useReceiptScan';
import { CameraSheet } from './CameraSheet';
import { ReceiptPhoto } from './ReceiptPhoto';
import { ScanNotice } from './ScanNotice';
import type { SectionProps } from './sectionProps';
import { TransactionFields } from './TransactionFields';

/** An expense or income with its receipt. */
export function TransactionSection(
  props: SectionProps & { kind: CategoryKind },
): ReactElement {
  const { ledger, values, onChange } = props;
  const { t } = useTranslation();
  const currency =
    findById(ledger.accounts, values.accountId)?.currency ??
    ledger.settings.baseCurrency;
  const scan = useReceiptScan(values, onChange, currency);
  return (
    <>
      <TransactionFields
        {...props}
        amountAction={{
          label: t(values.photo ? 'receipts.scanAgain' : 'receipts.scan'),
          icon: 'scan-outline',
          testID: 'scan-receipt',
          onPress: scan.start,
        }}
        underAmount={<ScanNotice scan={scan} />}
      />
      {values.photo && (
        <ReceiptPhoto photo={values.photo} onRemove={scan.removePhoto} />
      )}
      {scan.status.kind === 'camera' && (
        <CameraSheet
          Viewfinder={scan.status.Viewfinder}
          onPhoto={scan.accept}
          onFailure={scan.fail}
          onClose={scan.closeCamera}
        />
      )}
    </>
  );
}
