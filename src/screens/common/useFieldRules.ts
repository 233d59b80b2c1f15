import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { useFormats } from '../../components/format/useFormats';
import { parseAmount } from '../../ledger/amountInput';
import { amountToText } from '../../ledger/money';
import { fieldProblemOf } from '../../ledger/schema';

export interface AmountRule {
  allowZero?: boolean;
  /** An empty field is no error, and reads as zero. */
  optional?: boolean;
}

interface FieldRules {
  /** The translated error for a value under one of the schema's rules, such as `accountSchema.shape.name`. */
  check(rule: z.ZodType, value: unknown): string | undefined;
  checkAmount(
    text: string,
    currency: string,
    rule?: AmountRule,
  ): string | undefined;
  /** Zero for text that is no amount: check it before saving. */
  readAmount(text: string, currency: string): number;
  writeAmount(minor: number, currency: string): string;
}

/** The ledger's rules, in the form that react-hook-form's `validate` takes. */
export function useFieldRules(): FieldRules {
  const { t } = useTranslation();
  const { locale } = useFormats();
  return {
    check(rule, value) {
      const { error } = rule.safeParse(value);
      return (
        error &&
        t(`storage.problems.${fieldProblemOf(error.issues[0]?.message)}`)
      );
    },
    checkAmount(
      text,
      currency,
      { optional = false, allowZero = optional } = {},
    ) {
      const parsed = parseAmount(text, currency, locale);
      if (parsed.ok) {
        return parsed.minor > 0 || allowZero
          ? undefined
          : t('common.amountProblems.zero');
      }
      return optional && parsed.problem === 'empty'
        ? undefined
        : t(`common.amountProblems.${parsed.problem}`);
    },
    readAmount(text, currency) {
      const parsed = parseAmount(text, currency, locale);
      return parsed.ok ? parsed.minor : 0;
    },
    writeAmount: (minor, currency) => amountToText(minor, currency, locale),
  };
}
