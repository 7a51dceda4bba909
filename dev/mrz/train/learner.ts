import {
  ANSWERS,
  applyLayer,
  type Layer,
  toProbabilities,
  UNREADABLE,
} from '@/features/capture/mrz/pixels/network';
import { INK_UNIT } from '@/features/capture/mrz/pixels/patch';

import type { Random } from '../random';
import type { Label } from './printLine';

const INK_SCALE = 1 / INK_UNIT;
const BATCH = 256;
const WEIGHT_DECAY = 0.03;
// Most examples are soon read well. Learning from only a share of those saves half the time.
const SMALL_ERROR = 0.3;

/** Numbers to be learned, with what the Adam optimiser keeps for each. */
type Parameters = Record<'values' | 'gradients' | 'means' | 'squares', Float32Array>;

export interface Learner {
  layers: Layer<Float32Array>[];
  /** Gives how far off the answer was before learning, from 0 to 1. */
  learn(ink: Int32Array, label: Label, rate: number): number;
}

function parameters(count: number, initial: () => number): Parameters {
  const zeros = (): Float32Array => new Float32Array(count);
  return { values: zeros().map(initial), gradients: zeros(), means: zeros(), squares: zeros() };
}

function takeAdamStep({ values, gradients, means, squares }: Parameters, rate: number): void {
  for (let index = 0; index < values.length; index += 1) {
    // The tiny term keeps an unused weight's averages out of the slow subnormal numbers.
    const gradient = gradients[index] / BATCH + 1e-12;
    means[index] += 0.1 * (gradient - means[index]);
    squares[index] += 0.01 * (gradient * gradient - squares[index]);
    const step = means[index] / (Math.sqrt(squares[index]) + 1e-7);
    values[index] -= rate * (step + WEIGHT_DECAY * values[index]);
  }
  gradients.fill(0);
}

/** A network with layers of these sizes, the first of which is its input. */
export function createLearner(sizes: number[], random: Random): Learner {
  const weights = sizes
    .slice(1)
    .map((size, depth) =>
      parameters(sizes[depth] * size, () => random.spread(sizes[depth] ** -0.5)),
    );
  const biases = sizes.slice(1).map((size) => parameters(size, () => 0));
  const layers = weights.map(({ values }, depth) => ({
    weights: values,
    biases: biases[depth].values,
  }));
  const signals = sizes.map((size) => new Float32Array(size));
  const errors = sizes.map((size) => new Float32Array(size));
  let learned = 0;

  function passErrorsBack(depth: number): void {
    const { values, gradients } = weights[depth];
    const [inputs, outputErrors] = [signals[depth], errors[depth + 1]];
    const wrong: number[] = [];
    for (let output = 0; output < outputErrors.length; output += 1) {
      if (outputErrors[output] !== 0) wrong.push(output);
      biases[depth].gradients[output] += outputErrors[output];
    }
    errors[depth].fill(0);
    for (let input = 0; input < inputs.length; input += 1) {
      const signal = inputs[input];
      if (signal <= 0) continue;
      const first = input * outputErrors.length;
      let inputError = 0;
      for (let index = 0; index < wrong.length; index += 1) {
        const output = wrong[index];
        gradients[first + output] += signal * outputErrors[output];
        if (depth > 0) inputError += values[first + output] * outputErrors[output];
      }
      errors[depth][input] = inputError;
    }
  }

  function learn(ink: Int32Array, { answer, hidden }: Label, rate: number): number {
    for (let index = 0; index < ink.length; index += 1) signals[0][index] = ink[index] * INK_SCALE;
    layers.forEach((layer, depth) => applyLayer(layer, signals[depth], signals[depth + 1]));
    const excess = toProbabilities(signals[layers.length], 1);
    excess[answer] -= 1 - hidden;
    excess[UNREADABLE] -= hidden;
    const error = Math.max(-excess[answer], -excess[UNREADABLE]);

    const share = Math.min(1, error / SMALL_ERROR);
    if (!random.chance(share)) return error;
    for (let index = 0; index < ANSWERS; index += 1)
      errors[layers.length][index] = excess[index] / share;
    for (let depth = layers.length - 1; depth >= 0; depth -= 1) passErrorsBack(depth);
    learned += 1;
    if (learned % BATCH === 0) [...weights, ...biases].forEach((some) => takeAdamStep(some, rate));
    return error;
  }

  return { layers, learn };
}
