'worklet';

export interface Point {
  x: number;
  y: number;
}

/** The middle of a character that was seen. Columns count from anywhere, and may be negative. */
export interface Anchor extends Point {
  column: number;
}

// Few enough to follow perspective and a bent page, and enough to even out single characters.
const FITTED_ANCHORS = 12;

export function moved(point: Point, step: Point, times: number): Point {
  return { x: point.x + step.x * times, y: point.y + step.y * times };
}

/** The value that this share of the others lie below. */
export function quantile(values: number[], share: number): number {
  return values.slice().sort((a, b) => a - b)[Math.floor(values.length * share)];
}

/** Where a row passes this column, by a least-squares line through its anchors around there. */
export function rowAt(anchors: Anchor[], column: number): { centre: Point; across: Point } {
  const count = Math.min(FITTED_ANCHORS, anchors.length);
  let first = 0;
  while (first + count < anchors.length && anchors[first + (count >> 1)].column < column)
    first += 1;

  const sum = { distance: 0, squared: 0, x: 0, y: 0, xMoment: 0, yMoment: 0 };
  for (let index = first; index < first + count; index += 1) {
    const anchor = anchors[index];
    const distance = anchor.column - column;
    sum.distance += distance;
    sum.squared += distance * distance;
    sum.x += anchor.x;
    sum.y += anchor.y;
    sum.xMoment += distance * anchor.x;
    sum.yMoment += distance * anchor.y;
  }
  const spread = count * sum.squared - sum.distance * sum.distance;
  const across = {
    x: (count * sum.xMoment - sum.distance * sum.x) / spread,
    y: (count * sum.yMoment - sum.distance * sum.y) / spread,
  };
  const mean = { x: sum.x / count, y: sum.y / count };
  return { centre: moved(mean, across, -sum.distance / count), across };
}
