import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { Notice } from '../../../components/ui/Notice';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import type { Entry } from '../../../ledger/entries';
import { feeOfEntry } from '../../../ledger/transferEdits';
import {
  DEFAULT_REPEAT,
  ScheduleFields,
} from '../../recurring/components/ScheduleFields';
import { readTransfer } from '../transferValues';
import type { SectionProps } from './sectionProps';
import { TransferFields } from './TransferFields';

export function TransferSection({
  ledger,
  values,
  onChange,
  showErrors,
  stored,
  children,
}: SectionProps & { stored: Entry | undefined }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const [replaced] = useState(() =>
    stored ? [stored].concat(feeOfEntry(ledger, stored) ?? []) : [],
  );
  const { repeat } = values;
  return (
    <>
      {values.photo && (
        <Notice tone="warning" message={t('receipts.notOnTransfers')} />
      )}
      <TransferFields
        {...{ ledger, onChange, showErrors, replaced }}
        value={values}
      />
      {children}
      {!stored && (
        <SwitchRow
          title={t('entry.repeat')}
          testID="transfer-repeat"
          value={repeat !== null}
          onChange={on => onChange({ repeat: on ? DEFAULT_REPEAT : null })}
        />
      )}
      {repeat && (
        <ScheduleFields
          postsFirst
          startDate={values.date}
          acrossCurrencies={
            readTransfer(ledger, values, locale).toCurrency !== null
          }
          value={repeat}
          onChange={next => onChange({ repeat: next })}
        />
      )}
    </>
  );
}
