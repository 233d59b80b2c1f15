import { parseAmount } from '../../ledger/amountInput';
import { currencyOf, findById, type Ledger } from '../../ledger/ledger';
import { amountToText } from '../../ledger/money';
import { convert } from '../../ledger/rates';
import type { TransferTerms } from '../../ledger/transferEdits';
import type { TransferSketch } from '../../ledger/transferPreview';
import type { Route } from '../../ledger/transferRoute';

/** A transfer's fields, with amounts as they were typed. */
export interface TransferValues extends Route {
  amount: string;
  /** Null until it is typed, and until then it follows the stored rate. */
  received: string | null;
  /** Null while the fee's fields are closed. */
  fee: string | null;
  /** Null stands for "Fees". */
  feeCategoryId: string | null;
  keepRate: boolean;
}

export interface TransferReading extends TransferSketch {
  /** The base currency stands in until a source is chosen. */
  currency: string;
  /** Null unless the accounts differ in currency. */
  toCurrency: string | null;
  /** What the stored rate makes of the amount; empty without either. */
  suggestion: string;
  /** Null while a field is missing or wrong. */
  terms: TransferTerms | null;
}

export function blankTransfer(route: Route): TransferValues {
  return {
    ...route,
    amount: '',
    received: null,
    fee: null,
    feeCategoryId: null,
    keepRate: false,
  };
}

export function transferValuesOf(
  ledger: Ledger,
  terms: TransferTerms,
  locale: string,
): TransferValues {
  const { fromAccountId: fromId, toAccountId: toId, fee } = terms;
  const currency = currencyOf(ledger, fromId);
  const toCurrency = currencyOf(ledger, toId);
  return {
    fromId,
    toId,
    amount: amountToText(terms.amountMinor, currency, locale),
    received:
      currency === toCurrency
        ? null
        : amountToText(terms.toAmountMinor, toCurrency, locale),
    fee: fee && amountToText(fee.amountMinor, currency, locale),
    feeCategoryId: fee?.categoryId ?? null,
    keepRate: false,
  };
}

export function readTransfer(
  ledger: Ledger,
  values: TransferValues,
  locale: string,
): TransferReading {
  const from = findById(ledger.accounts, values.fromId);
  const to = findById(ledger.accounts, values.toId);
  const currency = from?.currency ?? ledger.settings.baseCurrency;
  const toCurrency =
    from && to && to.currency !== currency ? to.currency : null;
  const read = (text: string, code: string): number => {
    const parsed = parseAmount(text, code, locale);
    return parsed.ok ? parsed.minor : 0;
  };

  const amountMinor = read(values.amount, currency);
  const converted =
    toCurrency &&
    convert(amountMinor, currency, toCurrency, ledger.exchangeRates);
  const suggestion =
    toCurrency && converted ? amountToText(converted, toCurrency, locale) : '';
  const toAmountMinor = toCurrency
    ? read(values.received ?? suggestion, toCurrency)
    : amountMinor;
  const fee = parseAmount(values.fee ?? '', currency, locale);
  const feeMinor = fee.ok ? fee.minor : 0;
  const amountsHold =
    amountMinor > 0 && toAmountMinor > 0 && (fee.ok || fee.problem === 'empty');

  return {
    ...{ from, to, currency, toCurrency, suggestion },
    ...{ amountMinor, toAmountMinor, feeMinor },
    terms:
      from && to && from !== to && amountsHold
        ? {
            fromAccountId: from.id,
            toAccountId: to.id,
            amountMinor,
            toAmountMinor,
            fee:
              feeMinor > 0
                ? { amountMinor: feeMinor, categoryId: values.feeCategoryId }
                : null,
          }
        : null,
  };
}

/** Turns the route round. Two amounts that were both typed stay with their currencies. */
export function swapped(
  { fromId, toId, amount, received }: TransferValues,
  { toCurrency }: TransferReading,
): Partial<TransferValues> {
  const amounts =
    toCurrency && received
      ? { amount: received, received: amount || null }
      : {};
  return { fromId: toId, toId: fromId, ...amounts };
}

/** Fills in what must arrive. Across currencies a stored rate suggests what to send, unless that is typed. */
export function arriving(
  ledger: Ledger,
  minor: number,
  { currency, toCurrency, amountMinor }: TransferReading,
  locale: string,
): Partial<TransferValues> {
  if (!toCurrency) {
    return { amount: amountToText(minor, currency, locale) };
  }
  const received = amountToText(minor, toCurrency, locale);
  const sent = convert(minor, toCurrency, currency, ledger.exchangeRates);
  return sent && amountMinor === 0
    ? { received, amount: amountToText(sent, currency, locale) }
    : { received };
}
