import type { TextBox } from './types';

/** Slopes to try, the flattest first so that it wins a tie; 0.1 is about six degrees. */
const SLOPES = Array.from({ length: 26 }, (_, step) => step * 0.004).flatMap(
  slope => [slope, -slope],
);
const STEEPEST = Math.max(...SLOPES);

/** How far apart two centres on one row may be, as a share of the text's height. */
const ROW_TOLERANCE = 0.6;

/** The same for left edges in one column. */
const MARGIN_TOLERANCE = 0.1;

/** 1 for no gap, falling to 0 at the tolerance. */
function closeness(gap: number, tolerance: number): number {
  return gap < tolerance ? 1 - gap / tolerance : 0;
}

function centreX(box: TextBox): number {
  return box.x + box.width / 2;
}

/** The height of a box's centre once the photo is turned straight. */
function levelOf(box: TextBox, slope: number): number {
  return box.y + box.height / 2 - slope * centreX(box);
}

function sideBySide(a: TextBox, b: TextBox): boolean {
  const overlap = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  return overlap < Math.min(a.width, b.width) / 2;
}

/** 1 for boxes that are exactly level, falling to 0 for those on different rows. */
function alignment(a: TextBox, b: TextBox, slope: number): number {
  const gap = Math.abs(levelOf(a, slope) - levelOf(b, slope));
  return closeness(gap, ROW_TOLERANCE * Math.min(a.height, b.height));
}

/** How closely the boxes' left edges fall into columns once the photo is turned straight. */
function marginScore(boxes: readonly TextBox[], slope: number): number {
  const edges = boxes
    .map(box => ({ box, x: box.x + slope * box.y }))
    .sort((a, b) => a.x - b.x);
  return edges.reduce((sum, { box, x }, index) => {
    const gap = (edges[index + 2]?.x ?? Infinity) - x;
    return sum + closeness(gap, MARGIN_TOLERANCE * box.height);
  }, 1);
}

/** A tilted photo puts each amount beside the wrong label, so find the tilt that lines up most. */
function estimateSlope(boxes: readonly TextBox[]): number {
  const pairs = boxes.flatMap((a, index) =>
    boxes
      .slice(index + 1)
      .filter(
        b =>
          sideBySide(a, b) &&
          Math.abs(levelOf(a, 0) - levelOf(b, 0)) <
            a.height + STEEPEST * Math.abs(centreX(a) - centreX(b)),
      )
      .map(b => ({ a, b })),
  );
  // Rows alone can mislead: a tilt of one whole row lines up nearly as many boxes.
  const scores = SLOPES.map(
    slope =>
      pairs.reduce((sum, { a, b }) => sum + alignment(a, b, slope), 0) *
      marginScore(boxes, slope),
  );
  return SLOPES[scores.indexOf(Math.max(...scores))] ?? 0;
}

/** Readers return labels and amounts as separate boxes in any order. This gives the printed rows, top down. */
export function rebuildRows(boxes: readonly TextBox[]): string[] {
  const slope = estimateSlope(boxes);
  const topDown = [...boxes].sort(
    (a, b) => levelOf(a, slope) - levelOf(b, slope),
  );
  const rows: TextBox[][] = [];
  for (const box of topDown) {
    const row = rows[rows.length - 1];
    if (
      row?.every(other => sideBySide(box, other)) &&
      row.some(other => alignment(box, other, slope) > 0)
    ) {
      row.push(box);
    } else {
      rows.push([box]);
    }
  }
  return rows.map(row =>
    row
      .sort((a, b) => a.x - b.x)
      .map(box => box.text)
      .join(' '),
  );
}
