import { misreadCost } from './align';

/** A reading is sure only if every different one costs this much more. */
export const SURE_LEAD = 3;

// An OCR repeats its mistakes, so many frames are not much better evidence than a few.
const MAX_INDEPENDENT_FRAMES = 3;

// Past this cost a frame is garbled, and says nothing for one candidate over another.
const GARBLED = 16;

export interface Ranked<Value> {
  value: Value;
  cost: number;
}

export function sum<Item>(items: Item[], amountOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + amountOf(item), 0);
}

/** The distinct candidates, cheapest first. */
export function rank<Value>(
  candidates: Value[],
  costOf: (value: Value) => number,
): Ranked<Value>[] {
  return [...new Set(candidates)]
    .map((value) => ({ value, cost: costOf(value) }))
    .sort((a, b) => a.cost - b.cost);
}

/** Adds up what each frame holds against a candidate. */
export function costOverFrames<Frame>(frames: Frame[], costIn: (frame: Frame) => number): number {
  return sum(frames, costIn) * Math.min(1, MAX_INDEPENDENT_FRAMES / frames.length);
}

/** The cost of believing that `text` was printed, given what the frames saw. */
export function voteCost(text: string, seen: string[]): number {
  return costOverFrames(seen, (one) => Math.min(GARBLED, misreadCost(text, one)));
}

/** How far the winner is ahead of the best candidate that means something else. */
export function leadOf(ranking: Ranked<string>[], meaningOf: (text: string) => string): number {
  const meaning = meaningOf(ranking[0].value);
  const rival = ranking.find(({ value }) => meaningOf(value) !== meaning);
  return rival ? rival.cost - ranking[0].cost : Infinity;
}

export function splice(text: string, start: number, end: number, insert: string): string {
  return text.slice(0, start) + insert + text.slice(end);
}

/** `costOf`, worked out once for each text. */
export function remembered(costOf: (text: string) => number): (text: string) => number {
  const costs = new Map<string, number>();
  return (text) => {
    const cost = costs.get(text) ?? costOf(text);
    costs.set(text, cost);
    return cost;
  };
}
