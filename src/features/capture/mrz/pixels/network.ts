'worklet';

export const CHARACTERS = '<0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';
/** The network's answer for blank paper, other print, or a character that is partly hidden. */
export const UNREADABLE = CHARACTERS.length;
export const ANSWERS = UNREADABLE + 1;
/** Stored weights are whole numbers, of which this many make 1. */
export const WEIGHT_UNIT = 128;

type Numbers = Int16Array | Int32Array | Float32Array;

export interface Layer<Values extends Numbers = Numbers> {
  /** For each input in turn, its weight in every output. */
  weights: Values;
  /** One for each output. Their count is a multiple of eight. */
  biases: Values;
}

/**
 * Fills `sums` with a layer's outputs. Most of the reader's time is spent here, so it skips the
 * inputs that are not positive, and works on eight outputs at once.
 */
export function applyLayer({ weights, biases }: Layer, inputs: Numbers, sums: Numbers): void {
  const outputCount = biases.length;
  const active: number[] = [];
  for (let input = 0, count = inputs.length; input < count; input += 1) {
    if (inputs[input] > 0) active.push(input);
  }
  for (let output = 0; output < outputCount; output += 8) {
    // prettier-ignore
    let a = 0, b = 0, c = 0, d = 0, e = 0, f = 0, g = 0, h = 0;
    for (let index = 0, count = active.length; index < count; index += 1) {
      const input = active[index];
      const value = inputs[input];
      const at = input * outputCount + output;
      a += value * weights[at];
      b += value * weights[at + 1];
      c += value * weights[at + 2];
      d += value * weights[at + 3];
      e += value * weights[at + 4];
      f += value * weights[at + 5];
      g += value * weights[at + 6];
      h += value * weights[at + 7];
    }
    const block = [a, b, c, d, e, f, g, h];
    for (let index = 0; index < 8; index += 1) {
      sums[output + index] = block[index] + biases[output + index];
    }
  }
}

/** The last layer's outputs, in the units of `ink`. */
export function runNetwork(layers: Layer[], ink: Int32Array): Int32Array {
  let signals = ink;
  for (const layer of layers) {
    const sums = new Int32Array(layer.biases.length);
    applyLayer(layer, signals, sums);
    for (let index = 0, count = sums.length; index < count; index += 1) {
      sums[index] = (sums[index] + WEIGHT_UNIT / 2) / WEIGHT_UNIT;
    }
    signals = sums;
  }
  return signals;
}

/** The last layer's outputs as shares that add up to 1. */
export function toProbabilities(scores: Numbers, unit: number): Float32Array {
  let [highest, total] = [-Infinity, 0];
  for (let answer = 0; answer < ANSWERS; answer += 1) {
    if (scores[answer] > highest) highest = scores[answer];
  }
  const shares = new Float32Array(ANSWERS);
  for (let answer = 0; answer < ANSWERS; answer += 1) {
    shares[answer] = Math.exp((scores[answer] - highest) / unit);
    total += shares[answer];
  }
  for (let answer = 0; answer < ANSWERS; answer += 1) shares[answer] /= total;
  return shares;
}
