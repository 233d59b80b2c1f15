/*
 * The words that tills print, in English, German, Spanish, French, Portuguese and Japanese.
 * They are matched against folded text: lower case, without accents.
 */

/** Each pattern is a list of alternatives. Latin ones match whole words; Japanese has no spaces to go by. */
function anyOf(latin: string[], japanese: string): RegExp {
  return new RegExp(`(?<![a-z])(?:${latin.join('|')})(?![a-z])|${japanese}`);
}

/** Names the sum, or one of several sums. The spelling allows for misread letters. */
export const TOTAL = anyOf(
  [
    't[o0]ta[l1i]|ttl|amount|amt|balance',
    'summe|gesamt|betrag|brutto',
    'importe|montant|ttc|valor',
  ],
  '合計|総計|総額|会計|買上',
);

/** Names what is finally owed, after discounts, tips and rounding. */
export const FINAL_TOTAL = anyOf(
  [
    '(?:grand|final|nett|rounded) ?total|(?:amount|amt|total|balance) (?:due|payable)|to pay',
    'total (?:(?:amt|amount) )?rounded|after (?:rounding|adj[a-z]*)',
    'zu zahlen|zahlbetrag|end(?:betrag|summe)|gesamt(?:betrag|summe)|rechnungsbetrag',
    'a pagar|a payer|total general|total geral',
  ],
  '総合計|請求|領収金?額',
);

export const SUBTOTAL = anyOf(
  ['sub[ -]*total|zwischensumme|sous[ -]*total'],
  '小計',
);

const TIP_WORDS = 'tips?|gratuity|trinkgeld|propinas?|pourboires?|gorjetas?';

export const TIP = anyOf([TIP_WORDS], 'チップ');

/** Sums of something other than the price: things counted, saved, or before tax. */
export const OTHER_SUM = anyOf(
  [
    'qty|quantity|items?|savings?|saved|disc|discounts?|points?|excl?|excluding|exclusive|before',
    'artikel|anzahl|rabatt|gespart|ersparnis|punkte|netto|ohne',
    'articulos?|unidades|descuentos?|ahorro|puntos|base|sin',
    'articles?|remises?|economies?|ht|hors',
    'itens|qtde?|descontos?|poupanca|pontos|sem',
    TIP_WORDS,
  ],
  '点数|値引|割引|税抜|対象',
);

/** As in "Total (3 items) 12.40", which is still the price. */
export const ITEM_COUNT = /\d+ (?:items?|artikel|articles?|articulos?|itens)/;

export const TAX = anyOf(
  [
    'tax|taxes|vat|gst|hst|sst|mwst|ust|steuer|iva|impuestos?|tva|impostos?|tributos',
  ],
  '税',
);

/** Turns a row about tax into a total with the tax in it. */
export const INCLUDING = anyOf(
  [
    'inc|incl|including|inclusive|with|inkl|mit|incluidos?|con|com|ttc|comprise?s?|incluse?s?',
  ],
  '税込',
);

/** "Tax included in total" gives the tax, although it has every word of a total. */
export const PART_OF_TOTAL = anyOf(
  ['included in|total includes|enthalten[a-z]*|enthalt|davon|dont'],
  '内消費税|内税',
);

/** What was handed over, which may be more than the price. */
export const PAYMENT = anyOf(
  [
    'cash|paid|tender|tendered|received|payment|card|visa|master|mastercard|credit|debit',
    'bar|gegeben|karte|kartenzahlung|girocard',
    'efectivo|entregado|pagado|tarjeta',
    'especes|recu|carte|cb',
    'dinheiro|numerario|pago|recebido|cartao',
  ],
  '預|現金',
);

export const CHANGE = anyOf(
  ['change|ruckgeld|zuruck|wechselgeld|cambio|vuelto|rendu|monnaie|troco'],
  '釣|つり',
);

export const ROUNDING = anyOf(
  ['round|rounding|rounded|rundung|redondeo|arrondi|arredondamento'],
  '端数',
);

export const DATE_LABEL = anyOf(['date|datum|fecha|data|emissao'], '日付|日時');

/** Marks a date that is not the day of the purchase. */
export const DEADLINE = anyOf(
  [
    'due|until|before|by|valid|exp|expiry|expires|bis|gultig|hasta|valido|jusqu|avant|valable|ate|validade',
  ],
  '期限|有効',
);

/** January to December, by how their names and short forms begin. */
export const MONTHS = [
  /^(?:jan|ene)/,
  /^fe[bv]/,
  /^(?:mar|mrz)/,
  /^a[pbv]r/,
  /^ma[yi]/,
  /^(?:jun|juin)/,
  /^(?:jul|juil)/,
  /^a(?:ug|go|ou)/,
  /^se[pt]/,
  /^o[cku]t/,
  /^nov/,
  /^d[ei][cz]/,
];
