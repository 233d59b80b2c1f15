import fc from 'fast-check';
import { parseReceipt } from '.';
import { rebuildRows } from './rows';

/** Prints rows as a till would; "|" separates a label from its right-hand column. */
function print(text: string, slope = 0) {
  return text.split('\n').flatMap((row, index) =>
    row.split('|').map((cell, column) => {
      const x = column * 400 - slope * index * 28;
      const y = index * 28 + slope * (column * 400 + 100);
      return { text: cell.trim(), x, y, width: 200, height: 22 };
    }),
  );
}

const totalOf = (text: string, currency = 'EUR') =>
  parseReceipt(print(text), { currency, locale: 'en-GB' }).totalMinor;
const dateOf = (text: string, locale = 'en-GB', today?: string) =>
  parseReceipt(print(text), { currency: 'EUR', locale, today }).date;

const RECEIPTS = [
  {
    context: { locale: 'en-US', currency: 'USD' },
    expected: { totalMinor: 2705, date: '2027-03-04' },
    text: `CORNER MARKET
      Item Qty | Total
      Coffee beans | 18.99
      Oat milk | 6.00
      Subtotal | 24.99
      Total tax 8.25% | 2.06
      Total | $27.05
      Cash | 50.00
      Change due | 22.95
      Total savings | 31.00
      03/04/27 | 14:05`,
  },
  {
    context: { locale: 'de-DE', currency: 'EUR' },
    expected: { totalMinor: 123450, date: '2027-04-03' },
    text: `Möbelhaus am Markt
      Zwischensumme | 1.334,50
      Rabatt | -100,00
      SUMME EUR | 1.234,50
      Gegeben Bar | 1.250,00
      Rückgeld | 15,50
      MwSt 19% Netto 1.037,39 | 197,11
      Datum 03.04.2027 | 09:41`,
  },
  {
    context: { locale: 'es-ES', currency: 'EUR' },
    expected: { totalMinor: 1870, date: '2027-01-15' },
    text: `Panadería La Espiga
      Fecha: 15 de enero de 2027
      Base imponible | 17,00
      Total IVA 10% | 1,70
      TOTAL (IVA incluido) | 18,70 €
      Efectivo | 20,00
      Cambio | 1,30`,
  },
  {
    context: { locale: 'fr-FR', currency: 'EUR' },
    expected: { totalMinor: 108000, date: '2027-08-01' },
    text: `Cycles du Canal
      Le 1er août 2027 à 10h32
      Total HT | 900,00
      TVA 20 % | 180,00
      Total TTC | 1 080,00 €
      Espèces | 1 100,00
      Rendu | 20,00`,
  },
  {
    context: { locale: 'pt-BR', currency: 'BRL' },
    expected: { totalMinor: 8240, date: '2027-02-11' },
    text: `Mercado Boa Vista
      Qtd. total de itens | 7
      Valor total R$ | 87,40
      Descontos | 5,00
      Valor a pagar R$ | 82,40
      Dinheiro | 100,00
      Troco | 17,60
      Emissão 11/02/2027 18:22:07`,
  },
  {
    context: { locale: 'ja-JP', currency: 'JPY' },
    expected: { totalMinor: 1404, date: '2027-01-05' },
    text: `みどり商店
      ２０２７年 １月 ５日(火) 12:30
      小 計 | ¥1,300
      消費税 8% | ¥104
      合 計 | ￥１，４０４
      合計点数 | 3点
      お預り合計 | ¥10,000
      お釣り | ¥8,596`,
  },
];

describe.each(RECEIPTS)('a receipt in $context.locale', receipt => {
  it('is read at any slight tilt, whatever the order of its boxes', () => {
    const tilted = fc.integer({ min: -80, max: 80 }).chain(tilt => {
      const boxes = print(receipt.text, tilt / 1000);
      return fc.shuffledSubarray(boxes, { minLength: boxes.length });
    });
    fc.assert(
      fc.property(tilted, boxes => {
        expect(parseReceipt(boxes, receipt.context)).toEqual(receipt.expected);
      }),
      { numRuns: 25 },
    );
  });
});

describe('rows', () => {
  it('keeps each amount with its label when a tilt lifts it to the row above', () => {
    const boxes = print('Tea | 2.00\nBun | 3.00\nTotal | 5.00', -0.06);
    expect(rebuildRows(boxes)).toEqual(['Tea 2.00', 'Bun 3.00', 'Total 5.00']);
  });
});

describe('the total', () => {
  it.each([
    [
      'the largest of several',
      'Total | 12.00\nTip | 2.00\nTotal | 14.00',
      1400,
    ],
    ['rounded down', 'Total | 9.02\nRounding | -0.02\nTotal | 9.00', 900],
    ['what is finally owed', 'Total | 30.00\nAmount due | 25.00', 2500],
    [
      'the one that the change confirms',
      'Total | 84.00\nTotal | 80.00\nCash | 85.00\nChange | 5.00',
      8000,
    ],
    [
      'below items named like payments',
      'Oil change | 5.00\nGift card | 9.00\nTotal | 14.00',
      1400,
    ],
    ['labelled with a count', 'Total (3 articles) | 12,40', 1240],
    ['alone on the next row', 'TOTAL\nEUR 45,50\nCash | 50,00', 4550],
    ['beside another label', 'Total saving 9.00 | Total 4.20', 420],
    ['beside a count', 'Total 2 | 150.00', 15000],
    ['under a misread label', 'T0TAL | 7.99', 799],
    ['from cash less change', 'Cash | 20.00\nChange | 3.60', 1640],
    ['the subtotal if that is all', 'Tea | 2.00\nSubtotal | 2.00', 200],
    ['in Swiss grouping', "Total CHF | 1'250.40", 125040],
    ['not a rate', 'Total incl. 19.00% VAT | 8.00', 800],
    ['not a date', 'Total 24.12.2026 | 8,00', 800],
    ['not the tax in it', 'Total | 1.00\nVAT included in total | 1.05', 100],
  ])('is %s', (_, text, expected) => {
    expect(totalOf(text)).toBe(expected);
  });

  it.each([
    '20% Tip 6.30 | Total 37.80',
    'Tip 10% 3.15 | Total 34.65\nTip 15% 4.73 | Total 36.23',
    'Suggested gratuity\n18%: 5.67 | Total 37.17\n22%: 6.93 | Total 38.43',
    'Add a tip?\nTip | Total\n15% | Total 36.23\n20% | Amount due 37.80',
    'Propina sugerida 10 % 3,15 | Total 34,65',
  ])('leaves out a tip that is only offered: %j', offers => {
    const bill = 'Noodles | 29.00\nTax | 2.50\nTotal | 31.50';
    expect(totalOf(`${bill}\n${offers}`)).toBe(3150);
    expect(totalOf(`${bill}\n${offers}\nVisa | 40.00`)).toBe(3150);
  });

  it.each([
    'Tip 20% | 6.30\nTotal | 37.80',
    'Total with 20% tip | 37.80',
    'Tip | 6.30\nTotal incl. 7% VAT | 37.80',
    'Tip 10% 3.15 | Total 34.65\nTip | 6.30\nGrand total | 37.80',
  ])('keeps a tip that was paid: %j', tip => {
    expect(totalOf(`Total | 31.50\n${tip}`)).toBe(3780);
  });

  it("follows the currency's decimals", () => {
    expect(totalOf('Total | 12.750', 'KWD')).toBe(12750);
    expect(totalOf('Total | $ 12.750', 'COP')).toBe(1275000);
    expect(totalOf('Total | $ 12.750', 'CLP')).toBe(12750);
    expect(totalOf('合計 ¥1,404 (内消費税 ¥104)', 'JPY')).toBe(1404);
    expect(totalOf('Total | 12.75', 'JPY')).toBeNull();
  });

  it('is not guessed from unlabelled or absurd numbers', () => {
    expect(totalOf('Tel 555 0100\nApples | 3.20')).toBeNull();
    expect(totalOf('Total | 99999999999999999999.00')).toBeNull();
  });
});

describe('the date', () => {
  it.each([
    ['03/04/2027', 'en-GB', '2027-04-03'],
    ['03/04/2027', 'en-US', '2027-03-04'],
    ['03/04/2027', 'th-TH', '2027-04-03'],
    ['25/04/2027', 'en-US', '2027-04-25'],
    ['27/04/03', 'ja-JP', '2027-04-03'],
    ['2027-04-03T10:15', 'de-DE', '2027-04-03'],
    ['3. März 2027', 'de-DE', '2027-03-03'],
    ['14 juil. 2027', 'fr-FR', '2027-07-14'],
    ['05-DEZ-26', 'pt-PT', '2026-12-05'],
    ['Oct 9, 2026', 'en-US', '2026-10-09'],
    ['令和9年1月5日', 'ja-JP', '2027-01-05'],
    ['Date: 20270403', 'en-US', '2027-04-03'],
    ['Cable 20270403', 'en-US', null],
    ['31/02/2027', 'en-GB', null],
    ['Tel 01.02.03.04.05', 'fr-FR', null],
    ['2 Marzipan 12.50', 'de-DE', null],
  ])('reads %s in %s as %s', (text, locale, expected) => {
    expect(dateOf(text, locale)).toBe(expected);
  });

  it('prefers the date of the sale to codes and deadlines', () => {
    const text = 'Return by 20/02/27\nCable 10-12-14\n21/01/27 16:40';
    expect(dateOf(text)).toBe('2027-01-21');
  });

  it('is never after today', () => {
    expect(dateOf('01/05/2027', 'en-GB', '2027-01-06')).toBe('2027-01-05');
    expect(dateOf('20/05/2027', 'en-GB', '2027-01-06')).toBeNull();
  });
});

it('suggests a positive whole amount or nothing, whatever the text', () => {
  const word = fc.oneof(
    fc.constantFrom('Total', 'Cash', 'Change', '\n', '|', '1.234,56', '0.00'),
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.nat().map(String),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 20 }), words => {
      const total = totalOf(words.join(' '));
      expect(total === null || (Number.isInteger(total) && total > 0)).toBe(
        true,
      );
    }),
  );
});
