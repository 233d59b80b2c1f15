import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import type { Change } from '../../../ledger/changes';
import { findById, type Ledger } from '../../../ledger/ledger';
import { endsBeforeStart } from '../../../ledger/scheduleDates';
import { saveRule } from '../../../ledger/scheduleEdits';
import { billRuleSchema } from '../../../ledger/schema';
import { settleFee } from '../../../ledger/transferFees';
import { newId } from '../../../state/stamps';
import { useFieldRules } from '../../common/useFieldRules';
import { feeNames } from '../../entry/feeNames';
import { readTransfer } from '../../entry/transferValues';
import { currentMoment } from '../currentMoment';
import { fallbackName, type RuleValues } from '../ruleValues';

type RulePlan = (ledger: Ledger) => Change;

/** Turns the form's values into the change that saves them; null while a field is missing or wrong. */
export function useRulePlan(
  shown: Ledger,
  storedId: string | undefined,
): (values: RuleValues) => RulePlan | null {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const { check, readAmount } = useFieldRules();
  // Made once, so that a retry cannot add the rule twice.
  const [id] = useState(() => storedId ?? newId());

  return values => {
    const { type: kind, repeat, date: startDate } = values;
    const name = values.note.trim() || (fallbackName(shown, values) ?? '');
    const schedule = { ...repeat, id, name, startDate };
    if (check(billRuleSchema.shape.name, name) || endsBeforeStart(schedule)) {
      return null;
    }
    if (kind === 'transfer') {
      const { terms } = readTransfer(shown, values, locale);
      if (!terms) {
        return null;
      }
      const { fromAccountId: accountId, ...rest } = terms;
      const draft = { ...schedule, ...rest, kind, accountId, categoryId: null };
      return ledger => {
        const { fee, categories } = settleFee(ledger, terms.fee, feeNames(t));
        const { add } = saveRule(ledger, { ...draft, fee }, currentMoment());
        return { add: { ...add, categories } };
      };
    }
    const account = findById(shown.accounts, values.accountId);
    const categoryId = values.categoryIds[kind];
    const amountMinor = account && readAmount(values.amount, account.currency);
    if (!account || !categoryId || !amountMinor) {
      return null;
    }
    const bill = { kind, accountId: account.id, categoryId, amountMinor };
    return ledger =>
      saveRule(ledger, { ...schedule, ...bill }, currentMoment());
  };
}
