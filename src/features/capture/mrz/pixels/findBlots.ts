'worklet';

import type { Pixels } from '@/lib/pixels';
import type { Point } from '@/lib/textLines';

/** Joined dark pixels that could be a character. `size` is their longer side. */
export interface Blot extends Point {
  size: number;
}

interface Shape {
  left: number;
  right: number;
  top: number;
  bottom: number;
  joinedTo: Shape | null;
}

interface Run {
  start: number;
  end: number;
  shape: Shape;
}

const BLOCK = 8;
const MIN_CONTRAST = 22;
const MIN_SIZE = 4;
const MAX_SIZE = 48;
const MAX_SLENDERNESS = 5;

/** The darkest and lightest value in each block, judged by a quarter of its pixels. */
function measureBlocks(pixels: Pixels): { darkest: Uint8Array; lightest: Uint8Array } {
  const { data, width, height, origin, columnStep, rowStep } = pixels;
  const blocksAcross = Math.ceil(width / BLOCK);
  const darkest = new Uint8Array(blocksAcross * Math.ceil(height / BLOCK)).fill(255);
  const lightest = new Uint8Array(darkest.length);
  for (let y = 0; y < height; y += 2) {
    let at = origin + y * rowStep;
    for (let x = 0, block = Math.floor(y / BLOCK) * blocksAcross; x < width; block += 1) {
      let low = darkest[block];
      let high = lightest[block];
      for (const end = x + BLOCK < width ? x + BLOCK : width; x < end; x += 2) {
        const value = data[at];
        if (value < low) low = value;
        if (value > high) high = value;
        at += 2 * columnStep;
      }
      darkest[block] = low;
      lightest[block] = high;
    }
  }
  return { darkest, lightest };
}

/** For each block, the value below which a pixel is ink, by the block and the four beside it. */
function inkLimits(pixels: Pixels, darkness: number): Uint8Array {
  const { darkest, lightest } = measureBlocks(pixels);
  const blocksAcross = Math.ceil(pixels.width / BLOCK);
  const steps = [-blocksAcross, -1, 1, blocksAcross];
  const limits = new Uint8Array(darkest.length);
  for (let block = 0, count = limits.length; block < count; block += 1) {
    let low = darkest[block];
    let high = lightest[block];
    for (let side = 0; side < 4; side += 1) {
      const other = block + steps[side];
      if (other < 0 || other >= count) continue;
      if (darkest[other] < low) low = darkest[other];
      if (lightest[other] > high) high = lightest[other];
    }
    if (high - low >= MIN_CONTRAST) limits[block] = high - (high - low) * darkness;
  }
  return limits;
}

/** Makes one shape of two that turn out to touch. */
function join(shape: Shape | null, touched: Shape): Shape {
  let other = touched;
  while (other.joinedTo) other = other.joinedTo;
  if (!shape || shape === other) return other;
  if (shape.left < other.left) other.left = shape.left;
  if (shape.right > other.right) other.right = shape.right;
  if (shape.top < other.top) other.top = shape.top;
  shape.joinedTo = other;
  return other;
}

/** Where ink starts and ends along one line of pixels, in turn. */
function inkEdges(pixels: Pixels, limits: Uint8Array, y: number): number[] {
  const { data, width, columnStep } = pixels;
  const lineStart = pixels.origin + y * pixels.rowStep;
  const edges: number[] = [];
  let isInk = false;
  let block = Math.floor(y / BLOCK) * Math.ceil(width / BLOCK);
  for (let left = 0; left < width; left += BLOCK, block += 1) {
    const limit = limits[block];
    if (limit === 0 && !isInk) continue;
    for (let x = left, end = left + BLOCK < width ? left + BLOCK : width; x < end; x += 1) {
      const isDark: boolean = data[lineStart + x * columnStep] < limit;
      if (isDark === isInk) continue;
      edges.push(x);
      isInk = isDark;
    }
  }
  if (isInk) edges.push(width);
  return edges;
}

function findShapes(pixels: Pixels, limits: Uint8Array): Shape[] {
  const shapes: Shape[] = [];
  let above: Run[] = [];
  for (let y = 0; y < pixels.height; y += 1) {
    const edges = inkEdges(pixels, limits, y);
    const runs: Run[] = [];
    for (let edge = 0, passed = 0; edge < edges.length; edge += 2) {
      const start = edges[edge];
      const end = edges[edge + 1];
      while (passed < above.length && above[passed].end < start) passed += 1;
      let shape: Shape | null = null;
      for (let run = passed; run < above.length && above[run].start <= end; run += 1) {
        shape = join(shape, above[run].shape);
      }
      if (!shape) {
        shape = { left: start, right: end, top: y, bottom: y, joinedTo: null };
        shapes.push(shape);
      }
      if (start < shape.left) shape.left = start;
      if (end > shape.right) shape.right = end;
      shape.bottom = y + 1;
      runs.push({ start, end, shape });
    }
    above = runs;
  }
  return shapes;
}

/** `darkness` says where ink begins between the lightest (0) and darkest (1) value nearby. */
export function findBlots(pixels: Pixels, darkness: number): Blot[] {
  const blots: Blot[] = [];
  for (const shape of findShapes(pixels, inkLimits(pixels, darkness))) {
    const width = shape.right - shape.left;
    const height = shape.bottom - shape.top;
    const size = width > height ? width : height;
    if (shape.joinedTo || size < MIN_SIZE || size > MAX_SIZE) continue;
    if (size > Math.min(width, height) * MAX_SLENDERNESS) continue;
    blots.push({ x: shape.left + (width - 1) / 2, y: shape.top + (height - 1) / 2, size });
  }
  return blots;
}
