import type { Gaps } from '../../ledger/valuation';
import type { Report } from './context';
import { type Content, type Html, markup } from './html';

export type Tone = 'income' | 'expense' | 'warning' | 'muted' | 'plain';

const FEW_ROWS = 14;

export function toned(tone: Tone, content: Content): Html {
  return markup`<span class="${tone}">${content}</span>`;
}

/** A few rows move to the next page together, and more start where they are. */
export function keptWhole(rows: number, content: Content): Html {
  return markup`<div class="${rows <= FEW_ROWS && 'whole'}">${content}</div>`;
}

interface SectionHead {
  title: string;
  detail?: Content;
  /** Leave out for a section that may always break. */
  rows?: number;
}

export function section(
  { title, detail, rows = Infinity }: SectionHead,
  body: Content,
): Html {
  const lead = markup`<div class="lead"><h2>${title}</h2><p class="muted">${detail}</p></div>`;
  return markup`<section>${keptWhole(rows, [lead, body])}</section>`;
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
