import { currencyOf, findById, type Ledger } from '../../ledger/ledger';
import { amountToText } from '../../ledger/money';
import type { RecurringRule } from '../../ledger/schema';
import { blankValues, type EntryValues } from '../entry/entryValues';
import { repeatedValuesOf } from '../entry/transferValues';
import type { Repeat } from './components/ScheduleFields';

/** The entry that a rule repeats: its date is the start and its note the rule's name. */
export interface RuleValues extends EntryValues {
  repeat: Repeat;
}

export function ruleValuesOf(
  ledger: Ledger,
  rule: RecurringRule,
  locale: string,
): RuleValues {
  const { kind, accountId, frequency, endDate, autoPost } = rule;
  const values = {
    ...blankValues(ledger, { type: kind, accountId }, rule.startDate),
    note: rule.name,
    accountId,
    repeat: { frequency, endDate, autoPost },
  };
  if (rule.kind === 'transfer') {
    const terms = { ...rule, fromAccountId: accountId };
    return { ...values, ...repeatedValuesOf(ledger, terms, locale) };
  }
  return {
    ...values,
    amount: amountToText(
      rule.amountMinor,
      currencyOf(ledger, accountId),
      locale,
    ),
    categoryIds: { ...values.categoryIds, [rule.kind]: rule.categoryId },
  };
}

/** What a rule is called if no name is typed: its category, or the account that it pays into. */
export function fallbackName(
  ledger: Ledger,
  { type, toId, categoryIds }: RuleValues,
): string | undefined {
  return type === 'transfer'
    ? findById(ledger.accounts, toId)?.name
    : findById(ledger.categories, categoryIds[type])?.name;
}
