import { CHARACTERS, UNREADABLE } from '@/features/capture/mrz/pixels/network';

import type { Random } from '../random';
import { type Font, GLYPH_SIDE } from './fonts';

/** A line is printed with this many pixels to a character's width, and to a digit's height. */
const PITCH = 24;
export const CELLS = 48;
export const WIDTH = PITCH * CELLS;
export const HEIGHT = PITCH * 2;

export interface Label {
  answer: number;
  /** From 0 for a character in plain view to 1 for one that cannot be trusted. */
  hidden: number;
}

export interface PrintedLine {
  /** Paper is 1 and ink is 0. */
  page: Float32Array;
  labels: Label[];
}

// Fillers are common, and the others here are easily confused.
const DRAWN_FROM = `${CHARACTERS}${CHARACTERS}<<<<<<<00OOMNHWDQ8B`;

function printGlyphs(font: Font, random: Random): PrintedLine {
  const page = new Float32Array(WIDTH * HEIGHT).fill(1);
  const edge = random.between(45, 175);
  const roughness = random.chance(0.35) ? random.between(0, 70) : 0;
  const narrowing = random.chance(0.7) ? random.between(0.94, 1.06) : random.between(0.85, 1.25);
  const fillerShrink = random.between(0.88, 1.2);

  const labels = Array.from({ length: CELLS }, (_, cell) => {
    if (random.chance(0.03)) return { answer: UNREADABLE, hidden: 0 };
    const answer = random.chance(0.04) ? UNREADABLE : CHARACTERS.indexOf(random.pick(DRAWN_FROM));
    const glyph = font.glyphs[answer] ?? random.pick(font.strangers);
    // No two foundries cut a character alike, so each is stretched and its middle moved a little.
    const width = font.pitch * narrowing * (1 + random.spread(0.03));
    const height = font.digitHeight * (answer === 0 ? fillerShrink : 1 + random.spread(0.015));
    const [bendAcross, bendDown] = [random.spread(0.08), random.spread(0.1)];
    for (let y = 0; y < HEIGHT; y += 1) {
      const down = (y + 0.5 - HEIGHT / 2) / PITCH;
      const row = Math.floor(font.middle + (down + bendDown * (down * down - 0.25)) * height);
      for (let x = 0; x < PITCH; x += 1) {
        const across = (x + 0.5) / PITCH - 0.5;
        const column = GLYPH_SIDE / 2 + (across + bendAcross * (across * across - 0.1)) * width;
        const soft = glyph[row * GLYPH_SIDE + Math.floor(column)];
        if (!soft) continue;
        const ink = (soft - edge + random.between(-roughness, roughness)) / 80 + 0.5;
        page[y * WIDTH + cell * PITCH + x] = 1 - Math.min(1, Math.max(0, ink));
      }
    }
    return { answer, hidden: 0 };
  });
  return { page, labels };
}

interface Stroke {
  length: number;
  thickness: number;
  /** 0 is black and 1 is the paper. */
  tone: number;
  opacity: number;
}

function drawStroke(page: Float32Array, stroke: Stroke, random: Random): void {
  const { length, thickness, tone, opacity } = stroke;
  const [middleX, middleY] = [random.below(WIDTH), random.below(HEIGHT)];
  const angle = random.chance(0.2) ? random.pick([0, Math.PI / 2]) : random.between(0, Math.PI);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const reach = Math.ceil((Math.abs(cos) * length + thickness) / 2);
  for (let y = 0; y < HEIGHT; y += 1) {
    for (let x = Math.max(0, middleX - reach); x < Math.min(WIDTH, middleX + reach); x += 1) {
      if (Math.abs((y - middleY) * cos - (x - middleX) * sin) > thickness / 2) continue;
      if (Math.abs((x - middleX) * cos + (y - middleY) * sin) > length / 2) continue;
      page[y * WIDTH + x] += (tone - page[y * WIDTH + x]) * opacity;
    }
  }
}

type Range = [low: number, high: number];

// prettier-ignore
const CLUTTER: Record<string, { chance: number; tone: number } & Record<'count' | 'length' | 'thickness' | 'opacity', Range>> = {
  securityLines: { chance: 0.4, tone: 0, count: [10, 160], length: [30, 90], thickness: [1, 3], opacity: [0.05, 0.35] },
  stamps: { chance: 0.3, tone: 0.1, count: [10, 60], length: [8, 70], thickness: [1.5, 7], opacity: [0.15, 0.75] },
  specks: { chance: 0.25, tone: 0, count: [10, 80], length: [1, 7], thickness: [1, 5], opacity: [0.3, 1] },
  scratches: { chance: 0.2, tone: 0.9, count: [10, 60], length: [4, 60], thickness: [1, 5], opacity: [0.3, 0.9] },
  shadows: { chance: 0.25, tone: 0, count: [3, 14], length: [60, 200], thickness: [10, 60], opacity: [0.05, 0.4] },
};

function addClutter({ page }: PrintedLine, random: Random): void {
  for (const kind of Object.values(CLUTTER)) {
    if (!random.chance(kind.chance)) continue;
    const opacity = random.between(...kind.opacity);
    for (let left = random.between(...kind.count); left > 0; left -= 1) {
      const [length, thickness] = [
        random.between(...kind.length),
        random.between(...kind.thickness),
      ];
      drawStroke(page, { length, thickness, tone: kind.tone, opacity }, random);
    }
  }
}

/** An oval of glare, or a finger. A character counts as hidden once a fifth of its ink is gone. */
function addCover({ page, labels }: PrintedLine, random: Random): void {
  const tone = random.chance(0.6) ? random.between(1, 1.3) : random.between(0, 1);
  const strength = random.between(0.6, 1.6);
  const softness = random.chance(0.5) ? random.between(0.03, 0.2) : random.between(0.2, 1);
  const [radiusX, radiusY] = [random.between(0.6, 4) * PITCH, random.between(0.5, 2) * PITCH];
  const [middleX, middleY] = [
    random.below(WIDTH),
    HEIGHT / 2 + random.between(-1.2, 1.2) * radiusY,
  ];

  labels.forEach((label, cell) => {
    if (Math.abs((cell + 0.5) * PITCH - middleX) > radiusX + PITCH) return;
    let [ink, lostInk] = [1, 0];
    for (let y = 0; y < HEIGHT; y += 1) {
      for (let x = cell * PITCH; x < (cell + 1) * PITCH; x += 1) {
        const depth =
          1 - Math.sqrt(((x - middleX) / radiusX) ** 2 + ((y - middleY) / radiusY) ** 2);
        const opacity = Math.min(1, strength * Math.min(1, Math.max(0, depth / softness)));
        const at = y * WIDTH + x;
        if (page[at] < 0.4) ink += 1;
        if (page[at] < 0.4 && opacity > 0.88) lostInk += 1;
        page[at] += (tone - page[at]) * opacity;
      }
    }
    label.hidden = Math.min(1, label.hidden + (5 * lostInk) / ink);
  });
}

/** Random characters on paper, with whatever gets in the way of reading real ones. */
export function printLine(font: Font, random: Random): PrintedLine {
  const line = printGlyphs(font, random);
  addClutter(line, random);
  const covers = random.chance(0.3) ? 1 + random.below(6) : 0;
  for (let cover = 0; cover < covers; cover += 1) addCover(line, random);
  return line;
}
