const SMALLEST_SIZE = 12;

/** Widths in em, a little over those of Roboto Bold. The first match counts. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[\s.,'’:ijl]/, 0.3],
  [/[-frt]/, 0.42],
  [/[mwMW%]/, 0.9],
  [/[\da-zà-ÿ+−$€£¥]/, 0.59],
  [/[A-Z]/, 0.7],
];
const WIDEST = 1.05;

/** Estimated, because browsers have no `adjustsFontSizeToFit`. */
export function widthInEms(text: string): number {
  let ems = 0;
  for (const character of text) {
    ems +=
      CHARACTER_WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? WIDEST;
  }
  return ems;
}

/** The size, as drawn, at which `text` fills one line of `width` at most. */
export function fittedFontSize(
  text: string,
  width: number,
  fullSize: number,
): number {
  const ems = widthInEms(text);
  return Math.min(fullSize, Math.max(SMALLEST_SIZE, Math.floor(width / ems)));
}
