import { type Html, markup } from './html';
import { PAGE_MARGIN, type Paper } from './paper';

/** Darker than on the screens, to keep their contrast on white. */
export const INK = {
  text: '#111827',
  muted: '#5B6170',
  rule: '#E2E4E9',
  other: '#9CA3AF',
  income: '#15803D',
  expense: '#B91C1C',
  warning: '#B45309',
  incomeBar: '#16A34A',
  expenseBar: '#F59A9A',
} as const;

/** Letters, digits and escapes only, so that the text cannot end its CSS string. */
function cssText(text: string): string {
  return [...text]
    .map(character => `\\${character.codePointAt(0)?.toString(16)} `)
    .join('');
}

/** Nothing depends on a background, which some printers leave out. */
export function styleSheet(paper: Paper, footer: string): Html {
  const font = markup`Roboto, -apple-system, 'Helvetica Neue', Arial, sans-serif`;
  return markup`<style>
@page {
  size: ${paper.name};
  margin: ${PAGE_MARGIN}pt;
  font: 7.5pt ${font};
  color: ${INK.muted};
  @top-left { content: ''; }
  @bottom-left { content: '${cssText(footer)}'; }
  @bottom-right { content: counter(page) ' / ' counter(pages); }
}
* { box-sizing: border-box; margin: 0; }
body { font: 9pt/1.35 ${font}; color: ${INK.text}; font-variant-numeric: tabular-nums; -webkit-text-size-adjust: none; }
bdi { overflow-wrap: anywhere; white-space: pre-line; }
svg { font: inherit; }
header { padding-bottom: 10pt; border-bottom: 2pt solid ${INK.incomeBar}; }
.masthead { display: flex; justify-content: space-between; gap: 16pt; }
.kind { font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; color: ${INK.income}; }
h1 { margin: 4pt 0 2pt; font-size: 22pt; line-height: 1.2; }
h2 { font-size: 12pt; }
section { margin-top: 18pt; }
.lead { margin-bottom: 5pt; break-after: avoid; break-inside: avoid; }
.whole, tr, .notice, .figures { break-inside: avoid; }
.muted { color: ${INK.muted}; }
.income { color: ${INK.income}; }
.expense { color: ${INK.expense}; }
.warning { color: ${INK.warning}; }
.notice { margin-top: 10pt; padding: 6pt 9pt; border: 0.75pt solid ${INK.warning}; border-radius: 4pt; }
.figures { display: flex; flex-wrap: wrap; gap: 8pt; margin-top: 14pt; }
.figures div { flex: 1; padding: 7pt 10pt; border: 0.75pt solid ${INK.rule}; border-left: 3pt solid; border-radius: 4pt; }
.figures dd { font-size: 14pt; font-weight: 700; white-space: nowrap; }
.beside { display: flex; flex-wrap: wrap; align-items: flex-start; justify-content: center; gap: 10pt 16pt; }
.beside .rest { flex: 1; }
.donut { width: 124pt; margin-top: 6pt; }
.bars { display: block; width: 100%; margin: 4pt 0; }
.name { display: flex; gap: 5pt; }
.swatch { flex: none; width: 7pt; height: 7pt; margin-top: 2.5pt; }
.key { display: flex; gap: 12pt; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 2.5pt 0 2.5pt 10pt; text-align: left; vertical-align: top; }
th:first-child, td:first-child { padding-left: 0; }
th { font-size: 8pt; font-weight: 500; color: ${INK.muted}; border-bottom: 0.75pt solid ${INK.text}; vertical-align: bottom; }
td { border-bottom: 0.5pt solid ${INK.rule}; }
td.text, td.wide { min-width: 76pt; }
.wide { width: 45%; }
.date, .figure { white-space: nowrap; }
.date { width: 1%; }
.figure { text-align: right; }
.total { break-before: avoid; }
.total td { font-weight: 700; border-top: 0.75pt solid ${INK.text}; border-bottom: 0; }
</style>`;
}
