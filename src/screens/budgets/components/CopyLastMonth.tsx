import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { Button } from '../../../components/ui/Button';
import { Dialog } from '../../../components/ui/Dialog';
import { copyOfLastMonth } from '../../../ledger/budgetCopy';
import { addMonths, type Month } from '../../../ledger/calendar';
import { getById } from '../../../ledger/ledger';
import type { Budget } from '../../../ledger/schema';
import { useLedger } from '../../../state/LedgerProvider';
import { newId } from '../../../state/stamps';
import { useQuickSave } from '../../common/useQuickSave';

/** Shows only while an earlier month has a limit that this one lacks. It asks before overwriting any. */
export function CopyLastMonth({
  month,
}: {
  month: Month;
}): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedger();
  const { save } = useQuickSave();
  const [asking, setAsking] = useState(false);
  const { from, fresh, replacing } = copyOfLastMonth(ledger, month, newId);
  if (fresh.length + replacing.length === 0) {
    return null;
  }
  const names = replacing
    .map(budget => getById(ledger.categories, budget.categoryId).name)
    .join(', ');

  function copy(budgets: Budget[]): void {
    setAsking(false);
    if (budgets.length > 0) {
      void save(
        { add: { budgets } },
        t('budgets.copied', { count: budgets.length }),
      );
    }
  }

  return (
    <>
      <Button
        label={
          from === addMonths(month, -1)
            ? t('budgets.copy')
            : t('budgets.copyFrom', { month: formats.month(from) })
        }
        icon="copy-outline"
        variant="outline"
        compact
        onPress={() => (replacing.length > 0 ? setAsking(true) : copy(fresh))}
        testID="copy-last-month"
      />
      <Dialog
        visible={asking}
        title={t('budgets.conflictTitle')}
        message={t('budgets.conflictMessage', { names })}
        onClose={() => setAsking(false)}
      >
        {fresh.length > 0 && (
          <Button
            label={t('budgets.keep')}
            onPress={() => copy(fresh)}
            testID="copy-keep"
          />
        )}
        <Button
          label={t('budgets.replace')}
          variant="danger"
          onPress={() => copy([...fresh, ...replacing])}
          testID="copy-replace"
        />
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={() => setAsking(false)}
        />
      </Dialog>
    </>
  );
}
