import { readFileSync } from 'node:fs';
import path from 'node:path';

import { packedPixels } from '@/lib/pixels';

// Debian's fonts-ocr-b, which may be used freely: one row of cells, after the PGM file's header.
const CHARACTERS = '<0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const [CELL_WIDTH, CELL_HEIGHT] = [24, 40];
const SHEET_WIDTH = CELL_WIDTH * CHARACTERS.length;
const SHEET = readFileSync(path.join(__dirname, 'ocr-b.pgm')).subarray(-SHEET_WIDTH * CELL_HEIGHT);
const [INK, PAPER, GLARE] = [30, 215, 255];
const { cos, floor, PI, sin } = Math;

/** A grey image of these lines around its middle. A `*` is glare, and `degrees` turn clockwise. */
export function drawZone(
  lines: string[],
  { width = 900, height = 600, pitch = 16, degrees = 0, shiftX = 0, shiftY = 0 } = {},
) {
  const data = new Uint8Array(width * height).fill(PAPER);
  const along = (cos((degrees * PI) / 180) * CELL_WIDTH) / pitch;
  const aside = (sin((degrees * PI) / 180) * CELL_WIDTH) / pitch;
  for (let at = 0; lines.length > 0 && at < data.length; at += 1) {
    const x = (at % width) - width / 2 - shiftX;
    const y = floor(at / width) - height / 2 - shiftY;
    const left = floor(x * along + y * aside + (lines[0].length * CELL_WIDTH) / 2);
    const top = floor(y * along - x * aside + (lines.length * CELL_HEIGHT) / 2);
    if (left < 0 || top < 0 || top >= lines.length * CELL_HEIGHT) continue;

    const character = lines[floor(top / CELL_HEIGHT)][floor(left / CELL_WIDTH)];
    const glyph = CHARACTERS.indexOf(character);
    if (character === '*') data[at] = GLARE;
    if (glyph < 0) continue;
    const tone =
      SHEET[(top % CELL_HEIGHT) * SHEET_WIDTH + glyph * CELL_WIDTH + (left % CELL_WIDTH)];
    data[at] = INK + ((PAPER - INK) * tone) / 255;
  }
  return packedPixels(data, { width, height, channels: 1 });
}
