import type { Box } from '@/lib/services/photos';
import type { TextLine } from '@/lib/services/textRecognizer';

import { bottomOf, rightOf } from './print/layout';

/** The lines of an image, and its size in their pixels. */
export interface View {
  lines: TextLine[];
  width: number;
  height: number;
}

/** Reads a photo turned by some degrees clockwise. `part` is in fractions of the turned photo. */
export type Look = (rotation: number, part?: Box) => Promise<View>;

/** A part of an image of this size, in whole pixels. */
export function partInPixels(part: Box, { width, height }: Omit<View, 'lines'>): Box {
  return {
    left: Math.floor(part.left * width),
    top: Math.floor(part.top * height),
    width: Math.max(1, Math.floor(part.width * width)),
    height: Math.max(1, Math.floor(part.height * height)),
  };
}

const ROTATIONS = [0, 90, 270, 180];
// Print that is read the wrong way up gives a few clear letters by chance.
const ENOUGH_CLEAR_LETTERS = 30;
// With this many, nearly all of them clear, even the small labels were read.
const WHOLE_CARD_LETTERS = 120;
const CLEAR_SHARE = 0.93;
// Text that spans less of the photo's longer side is worth a closer look.
const SMALL_SHARE = 0.55;
// Of the text's size. The first look may have missed the smallest print at its edges.
const MARGIN = 0.2;

/** A line without the characters that the engine doubts. */
function clearText({ text, doubts = [] }: TextLine): string {
  return [...text].map((character, place) => (doubts.includes(place) ? ' ' : character)).join('');
}

/** Only words count, as most digits read as digits upside down too. */
function clearLetters({ lines }: View): number {
  return lines.flatMap((line) => clearText(line).match(/\p{L}{4,}/gu) ?? []).join('').length;
}

function isReadWell(view: View): boolean {
  const undoubted = { ...view, lines: view.lines.map((line) => ({ ...line, doubts: [] })) };
  return clearLetters(view) >= Math.max(WHOLE_CARD_LETTERS, clearLetters(undoubted) * CLEAR_SHARE);
}

async function findUpright(look: Look): Promise<View & { rotation: number }> {
  const views = [];
  for (const rotation of ROTATIONS) {
    const view = { ...(await look(rotation)), rotation };
    if (clearLetters(view) >= ENOUGH_CLEAR_LETTERS) return view;
    views.push(view);
  }
  return views.reduce((best, view) => (clearLetters(view) > clearLetters(best) ? view : best));
}

/** Null if the text fills the photo, or there is none. */
function smallPartWithText(view: View): Box | null {
  const boxes = view.lines
    .filter((line) => /\S{6}/.test(line.text) || /\S{4}/.test(clearText(line)))
    .map(({ box }) => box);
  if (boxes.length === 0) return null;
  const left = Math.min(...boxes.map((box) => box.left));
  const top = Math.min(...boxes.map((box) => box.top));
  const right = Math.max(...boxes.map(rightOf));
  const bottom = Math.max(...boxes.map(bottomOf));
  const size = Math.max(right - left, bottom - top);
  if (size > SMALL_SHARE * Math.max(view.width, view.height)) return null;

  const margin = size * MARGIN;
  const start = {
    left: Math.max(0, left - margin) / view.width,
    top: Math.max(0, top - margin) / view.height,
  };
  return {
    ...start,
    width: Math.min(1, (right + margin) / view.width) - start.left,
    height: Math.min(1, (bottom + margin) / view.height) - start.top,
  };
}

/** A photo's print, whichever way up it lies and however small, and the turn that sets it upright. */
export async function findPrint(look: Look): Promise<{ lines: TextLine[]; rotation: number }> {
  const whole = await findUpright(look);
  const part = isReadWell(whole) ? null : smallPartWithText(whole);
  const closer = part && (await look(whole.rotation, part));
  const { lines } = closer && clearLetters(closer) > clearLetters(whole) / 2 ? closer : whole;
  return { lines, rotation: whole.rotation };
}
