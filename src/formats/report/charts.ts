import { arcPath, barPath, sliceAngles } from '../chartGeometry';
import { niceTicks } from '../chartGeometryAxis';
import { type Html, markup } from './html';
import { INK } from './style';

const RING = { centre: { x: 75, y: 75 }, inner: 49, outer: 75 };
// The hole holds this many characters at the largest size.
const CENTRE = { size: 14, characters: 11 };

export function donut(
  slices: readonly { value: number; colour: string }[],
  label: string,
  total: string,
): Html {
  const paths = sliceAngles(slices).map(
    slice => markup`<path d="${arcPath(RING, slice)}" fill="${slice.colour}"/>`,
  );
  const size = CENTRE.size * Math.min(1, CENTRE.characters / total.length);
  return markup`<svg class="donut" viewBox="0 0 150 150" text-anchor="middle">${paths}
<text x="75" y="68" font-size="10" fill="${INK.muted}">${label}</text>
<text x="75" y="85" font-size="${size}" font-weight="700" fill="${INK.text}">${total}</text></svg>`;
}

const PLOT = { left: 34, right: 510, top: 6, bottom: 106 };
const WIDEST_BAR = 16;
const MOST_LABELS = 12;

export interface BarPair {
  label: string;
  income: number;
  expense: number;
}

export function pairedBars(
  pairs: readonly BarPair[],
  tickLabel: (minor: number) => string,
): Html {
  const highest = Math.max(
    1,
    ...pairs.map(pair => Math.max(pair.income, pair.expense)),
  );
  const ticks = niceTicks(0, highest, 4);
  const heightOf = (minor: number): number =>
    (minor / (ticks.at(-1) ?? highest)) * (PLOT.bottom - PLOT.top);
  const slot = (PLOT.right - PLOT.left) / pairs.length;
  const width = Math.min(WIDEST_BAR, slot * 0.35);
  const labelEvery = Math.ceil(pairs.length / MOST_LABELS);

  const grid = ticks.map(tick => {
    const y = PLOT.bottom - heightOf(tick);
    return markup`<path d="M${PLOT.left} ${y}H${PLOT.right}" stroke="${INK.rule}" stroke-width="0.5"/>
<text x="${PLOT.left - 5}" y="${y + 2.5}" text-anchor="end">${tickLabel(tick)}</text>`;
  });
  const bar = (x: number, minor: number, colour: string): Html => {
    const height = heightOf(minor);
    const shape = barPath({ x, y: PLOT.bottom - height }, width, height, 2);
    return markup`<path d="${shape}" fill="${colour}"/>`;
  };
  const bars = pairs.map(({ label, income, expense }, index) => {
    const middle = PLOT.left + slot * (index + 0.5);
    return [
      bar(middle - width * 1.05, income, INK.incomeBar),
      bar(middle + width * 0.05, expense, INK.expenseBar),
      index % labelEvery === 0 &&
        markup`<text x="${middle}" y="${PLOT.bottom + 11}" text-anchor="middle">${label}</text>`,
    ];
  });
  return markup`<svg class="bars" viewBox="0 0 ${PLOT.right} 120"><g font-size="7.5" fill="${INK.muted}">${grid}${bars}</g></svg>`;
}
