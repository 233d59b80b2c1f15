/** Sizes are in points. */
export interface Paper {
  name: 'A4' | 'Letter';
  width: number;
  height: number;
}

export const PAGE_MARGIN = 42;

// From CLDR's paper sizes by territory.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function paperOf(region: string): Paper {
  return LETTER_REGIONS.includes(region)
    ? { name: 'Letter', width: 612, height: 792 }
    : { name: 'A4', width: 595, height: 842 };
}
