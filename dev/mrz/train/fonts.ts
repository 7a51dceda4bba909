import sharp from 'sharp';

import { CHARACTERS } from '@/features/capture/mrz/pixels/network';

import { requireFont } from '../requireFont';

/** A glyph is a square of this many pixels a side, with soft edges, in which ink is bright. */
export const GLYPH_SIDE = 160;

export interface Font {
  /** In the order of CHARACTERS. */
  glyphs: Uint8Array[];
  /** What no zone holds: characters that are upside down, and small letters. */
  strangers: Uint8Array[];
  /** In pixels. */
  pitch: number;
  digitHeight: number;
  middle: number;
}

// OCR-B is the standard's font, here with round and with square ends. Some issuers use another.
const FAMILIES = [
  { family: 'OCR B', share: 14, advance: 0.723 },
  { family: 'OCR B S', share: 6, advance: 0.723 },
  { family: 'Liberation Mono', share: 1, advance: 0.62 },
  { family: 'DejaVu Sans Mono', share: 2, advance: 0.64 },
  { family: 'Nimbus Mono PS', share: 1, advance: 0.62, weight: 'bold' },
  { family: 'Noto Mono', share: 1, advance: 0.64 },
];
const FONT_SIZE = 100;
const UNLIKE_ANY_WHEN_TURNED = '<<<<<<47AEFGJKPRTUY';
const SMALL_LETTERS = 'adehmnrt';

function drawGlyph(character: string, family: string, weight: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${GLYPH_SIDE}" height="${GLYPH_SIDE}">
    <rect width="100%" height="100%"/>
    <text x="50%" y="72%" text-anchor="middle" fill="white" font-family="${family}"
      font-weight="${weight}" font-size="${FONT_SIZE}">&#${character.charCodeAt(0)};</text></svg>`;
  return sharp(Buffer.from(svg)).blur(3).extractChannel(0).raw().toBuffer();
}

function inkedRows(glyph: Uint8Array): { top: number; bottom: number } {
  const inked = [...glyph.keys()].filter((index) => glyph[index] > 127);
  return { top: inked[0] / GLYPH_SIDE, bottom: inked[inked.length - 1] / GLYPH_SIDE };
}

/** Each font as many times as its share of the training. */
export async function loadFonts(): Promise<Font[]> {
  const fonts: Font[] = [];
  for (const { family, share, advance, weight = 'normal' } of FAMILIES) {
    requireFont(family);
    const draw = (text: string): Promise<Buffer[]> =>
      Promise.all([...text].map((character) => drawGlyph(character, family, weight)));
    const turned = (await draw(UNLIKE_ANY_WHEN_TURNED)).map((glyph) => glyph.reverse());
    const [digit, letter] = (await draw('8H')).map(inkedRows);
    const font = {
      glyphs: await draw(CHARACTERS),
      strangers: [...turned, ...(await draw(SMALL_LETTERS))],
      pitch: advance * FONT_SIZE,
      digitHeight: digit.bottom - digit.top,
      middle: (digit.top + digit.bottom + letter.top + letter.bottom) / 4,
    };
    fonts.push(...new Array<Font>(share).fill(font));
  }
  return fonts;
}
