import { type Day, noonOf } from '../../ledger/calendar';

// From the Unicode CLDR's week data. Hermes has no Intl.Locale to ask.
const SUNDAY_REGIONS =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

/** 0 is Sunday. */
export function firstWeekdayOf(locale: string): number {
  const region = /-([A-Z]{2})\b/.exec(locale)?.[1];
  if (region && SUNDAY_REGIONS.includes(region)) {
    return 0;
  }
  return region && SATURDAY_REGIONS.includes(region) ? 6 : 1;
}

/** Consecutive days in rows of seven, with null where a week is not full. */
export function weeksOf<Cell extends { day: Day }>(
  cells: readonly Cell[],
  firstWeekday: number,
): (Cell | null)[][] {
  const weekday = cells[0] ? noonOf(cells[0].day).getDay() : firstWeekday;
  const before = (weekday - firstWeekday + 7) % 7;
  return Array.from(
    { length: Math.ceil((before + cells.length) / 7) },
    (_week, week) =>
      Array.from(
        { length: 7 },
        (_day, place) => cells[week * 7 + place - before] ?? null,
      ),
  );
}

/** 0 for nothing, else 1 to 4 by rank, so that one rent day does not flatten the rest. */
export function heatLevel(value: number, all: readonly number[]): number {
  const active = all.filter(other => other > 0);
  const notAbove = active.filter(other => other <= value).length;
  return value > 0 ? Math.ceil((4 * notAbove) / active.length) : 0;
}
