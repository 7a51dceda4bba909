/** A reading is sure only if every different one costs this much more. */
export const SURE_LEAD = 3;

export interface Ranked<Value> {
  value: Value;
  cost: number;
}

export function sum<Item>(items: Item[], amountOf: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += amountOf(item);
  return total;
}

export function byCost(first: { cost: number }, second: { cost: number }): number {
  return first.cost - second.cost;
}

/** The distinct candidates, cheapest first. */
export function rank<Value>(
  candidates: Value[],
  costOf: (value: Value) => number,
): Ranked<Value>[] {
  const ranking: Ranked<Value>[] = [];
  for (const value of new Set(candidates)) ranking.push({ value, cost: costOf(value) });
  return ranking.sort(byCost);
}

/** An OCR repeats its mistakes, so four frames count only as much as two independent ones. */
export function frameWeight(frameCount: number): number {
  return 1 / Math.sqrt(frameCount);
}

/** What the frames together hold against a candidate. */
export function costOverFrames<Frame>(frames: Frame[], costIn: (frame: Frame) => number): number {
  return frames.length === 0 ? 0 : sum(frames, costIn) * frameWeight(frames.length);
}

/** How far the winner is ahead of the best candidate that means something else. */
export function leadOf(ranking: Ranked<string>[], meaningOf: (text: string) => string): number {
  const meaning = meaningOf(ranking[0].value);
  const rival = ranking.find(({ value }) => meaningOf(value) !== meaning);
  return rival ? rival.cost - ranking[0].cost : Infinity;
}

/** `compute`, worked out once for each text. */
export function remembered<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const known = results.get(text);
    if (known !== undefined) return known;
    const result = compute(text);
    results.set(text, result);
    return result;
  };
}
