import { writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { ANSWERS, UNREADABLE, WEIGHT_UNIT } from '@/features/capture/mrz/pixels/network';
import { PATCH_HEIGHT, PATCH_WIDTH } from '@/features/capture/mrz/pixels/patch';
import type { Pixels } from '@/lib/pixels';

import { type Random, seededRandom } from '../random';
import { loadFonts } from './fonts';
import { createLearner } from './learner';
import { inkAt, photograph } from './photograph';
import { CELLS, type Label, printLine } from './printLine';

const SEED = 1;
const LINES = 16_000;
const ROUNDS = 20;
const EXAMPLES_A_ROUND = 700_000;
// Halves of two characters must not pass for a third.
const MISPLACED_SHARE = 0.015;
const PEAK_RATE = 0.002;
const LAYER_SIZES = [PATCH_WIDTH * PATCH_HEIGHT, 128, 96, Math.ceil(ANSWERS / 8) * 8];
const WEIGHTS_FILE = path.join(__dirname, '../../../src/features/capture/mrz/pixels/weights.json');

async function drawLines(random: Random): Promise<{ photo: Pixels; labels: Label[] }[]> {
  const fonts = await loadFonts();
  const lines = [];
  while (lines.length < LINES) {
    const { page, labels } = printLine(random.pick(fonts), random);
    lines.push({ photo: await photograph(page, random), labels });
  }
  return lines;
}

/** It rises quickly, and falls to nothing as `progress` nears 1. */
function learningRate(progress: number): number {
  return PEAK_RATE * Math.min(progress * 100, 1 - progress);
}

function encode(values: Float32Array): string {
  const whole = Int16Array.from(values, (value) => Math.round(value * WEIGHT_UNIT));
  return Buffer.from(whole.buffer).toString('base64');
}

async function train(): Promise<void> {
  const random = seededRandom(SEED);
  console.log(`Drawing ${LINES} lines`);
  const lines = await drawLines(random);
  const learner = createLearner(LAYER_SIZES, random);

  for (let round = 0; round < ROUNDS; round += 1) {
    let error = 0;
    for (let example = 0; example < EXAMPLES_A_ROUND; example += 1) {
      const { photo, labels } = random.pick(lines);
      const cell = random.below(CELLS);
      const rate = learningRate((round + example / EXAMPLES_A_ROUND) / ROUNDS);
      const isMisplaced = random.chance(MISPLACED_SHARE);
      const ink = inkAt(photo, cell + (isMisplaced ? random.between(0.4, 0.6) : 0), random);
      const label = isMisplaced ? { answer: UNREADABLE, hidden: 0 } : labels[cell];
      error += learner.learn(ink, label, rate) / EXAMPLES_A_ROUND;
    }
    const seconds = process.uptime().toFixed(0);
    console.log(`Round ${round + 1} of ${ROUNDS}: mean error ${error.toFixed(4)}, ${seconds} s`);
  }

  const layers = learner.layers.map(({ weights, biases }) => ({
    weights: encode(weights),
    biases: encode(biases),
  }));
  writeFileSync(WEIGHTS_FILE, `${JSON.stringify(layers, null, 2)}\n`);
}

// Threads cost more than they save on images this small.
sharp.concurrency(1);
sharp.cache(false);
void train();
