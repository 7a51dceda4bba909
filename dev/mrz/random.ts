export interface Random {
  between(low: number, high: number): number;
  /** A whole number from 0 up to, but not including, `count`. */
  below(count: number): number;
  chance(probability: number): boolean;
  /** Roughly normal, around 0. */
  spread(deviation: number): number;
  pick<Item>(items: ArrayLike<Item>): Item;
}

/** The same seed gives the same numbers (Marsaglia's xorshift). */
export function seededRandom(seed: number): Random {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  function next(): number {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  }
  return {
    between: (low, high) => low + next() * (high - low),
    below: (count) => Math.floor(next() * count),
    chance: (probability) => next() < probability,
    spread: (deviation) => (next() + next() + next() - 1.5) * 2 * deviation,
    pick: (items) => items[Math.floor(next() * items.length)],
  };
}
