import { parseAmount } from '../../ledger/amountInput';
import { currencyOf, findById, type Ledger } from '../../ledger/ledger';
import { amountToText, scaleAmount } from '../../ledger/money';
import { convert } from '../../ledger/rates';
import type { TransferTerms } from '../../ledger/transferEdits';
import type { TransferSketch } from '../../ledger/transferPreview';
import type { Money } from '../../ledger/transferRates';
import type { Route } from '../../ledger/transferRoute';

/** A transfer's fields, with amounts as they were typed. */
export interface TransferValues extends Route {
  amount: string;
  /** Null until it is typed, and until then it follows the precedent or the stored rate. */
  received: string | null;
  /** The amounts of the transfer or rule that this one repeats. */
  precedent: { sent: Money; received: Money } | null;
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
  /** What the precedent's rate makes of it; empty unless that is between the same currencies. */
  asBefore: string;
  /** Null while a field is missing or wrong. */
  terms: TransferTerms | null;
}

export function blankTransfer(route: Route): TransferValues {
  return {
    ...route,
    amount: '',
    received: null,
    precedent: null,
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
    precedent: null,
    fee: fee && amountToText(fee.amountMinor, currency, locale),
    feeCategoryId: fee?.categoryId ?? null,
    keepRate: false,
  };
}

/** The same transfer once more. Its received amount is not yet a fact, so it follows the amount sent. */
export function repeatedValuesOf(
  ledger: Ledger,
  terms: TransferTerms,
  locale: string,
): TransferValues {
  const on = (accountId: string, minor: number): Money => ({
    minor,
    currency: currencyOf(ledger, accountId),
  });
  return {
    ...transferValuesOf(ledger, terms, locale),
    received: null,
    precedent: {
      sent: on(terms.fromAccountId, terms.amountMinor),
      received: on(terms.toAccountId, terms.toAmountMinor),
    },
  };
}

function atRateOf(
  precedent: TransferValues['precedent'],
  sent: Money,
  toCurrency: string | null,
): number | null {
  if (
    precedent?.sent.currency !== sent.currency ||
    precedent.received.currency !== toCurrency
  ) {
    return null;
  }
  const { received } = precedent;
  const minor = scaleAmount(sent.minor, received.minor, precedent.sent.minor);
  return Number.isSafeInteger(minor) ? minor : null;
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
  const converted = toCurrency
    ? convert(amountMinor, currency, toCurrency, ledger.exchangeRates)
    : null;
  const write = (minor: number | null): string =>
    toCurrency && minor ? amountToText(minor, toCurrency, locale) : '';
  const suggestion = write(converted);
  const asBefore = write(
    atRateOf(values.precedent, { minor: amountMinor, currency }, toCurrency),
  );
  const toAmountMinor = toCurrency
    ? read(values.received ?? (asBefore || suggestion), toCurrency)
    : amountMinor;
  const fee = parseAmount(values.fee ?? '', currency, locale);
  const feeMinor = fee.ok ? fee.minor : 0;
  const amountsHold =
    amountMinor > 0 && toAmountMinor > 0 && (fee.ok || fee.problem === 'empty');

  return {
    ...{ from, to, currency, toCurrency, suggestion, asBefore },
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

/** Turns the route round. Two amounts that were both typed or repeated stay with their currencies. */
export function swapped(
  { fromId, toId, amount, received: typed }: TransferValues,
  { toCurrency, asBefore }: TransferReading,
): Partial<TransferValues> {
  const received = typed ?? asBefore;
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
