import type { Gaps } from '../../ledger/valuation';
import type { Report } from './context';
import { type Content, type Html, markup } from './html';

export type Tone = 'income' | 'expense' | 'warning' | 'muted' | 'plain';

// A section this short moves to the next page whole, and a longer one starts where it is.
const SHORT_SECTION_ROWS = 14;

export function toned(tone: Tone, content: Content): Html {
  return markup`<span class="${tone}">${content}</span>`;
}

export function section(
  { title, detail, rows }: { title: string; detail?: Content; rows: number },
  body: Content,
): Html {
  return markup`<section class="${rows <= SHORT_SECTION_ROWS && 'whole'}">
<div class="lead"><h2>${title}</h2><p class="muted">${detail}</p></div>${body}</section>`;
}

export function notice(text: string): Html {
  return markup`<p class="notice">${text}</p>`;
}

export function figures(
  tiles: readonly [label: string, value: string, tone: Tone][],
): Html {
  const tags = tiles.map(
    ([label, value, tone]) =>
      markup`<div class="${tone}"><dt class="muted">${label}</dt><dd>${value}</dd></div>`,
  );
  return markup`<dl class="figures">${tags}</dl>`;
}

export function withSwatch(colour: string, name: Content): Html {
  return markup`<div class="name"><svg class="swatch" viewBox="0 0 2 2"><circle cx="1" cy="1" r="1" fill="${colour}"/></svg><div>${name}</div></div>`;
}

export function inBaseCurrency(
  { formats, ledger }: Report,
  minor: number,
): string {
  return formats.money(minor, ledger.settings.baseCurrency);
}

/** A line under a figure that leaves something out. */
export function rateMark({ t }: Report, gaps: Gaps): Content {
  return (
    gaps.missingRates.length > 0 &&
    markup`<br>${toned('warning', t('common.rateMissing'))}`
  );
}
