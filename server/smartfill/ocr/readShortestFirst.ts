import type { TextLine } from '@/lib/services/textRecognizer';
import { type Point, uprightLine } from '@/lib/textLines';

import type { DecodedLine } from './decodeLine';
import { doubtsIn } from './doubts';
import { lengthOf } from './lineStrip';

// In line heights. A card, or a letter without its terms, has up to about 350 in all.
const MOST_LENGTH = 500;
const LONG_LINE = 9;
const MOST_GARBLED_IN_A_ROW = 4;

/**
 * Values are short. The long lines come last, and are given up when they prove to be pages of terms
 * or a background of tiny words, either of which would take many seconds.
 */
export async function readShortestFirst(
  outlines: Point[][],
  read: (corners: Point[]) => Promise<DecodedLine>,
): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  let length = 0;
  let garbledInARow = 0;

  for (const corners of [...outlines].sort((a, b) => lengthOf(a) - lengthOf(b))) {
    length += lengthOf(corners);
    if (length > MOST_LENGTH || garbledInARow === MOST_GARBLED_IN_A_ROW) break;

    const decoded = await read(corners);
    const doubts = doubtsIn(decoded);
    const isGarbled = lengthOf(corners) > LONG_LINE && doubts.length >= decoded.text.length / 3;
    garbledInARow = isGarbled ? garbledInARow + 1 : 0;

    const line = uprightLine(decoded.text, corners);
    if (line?.text) lines.push({ ...line, doubts });
  }
  return lines;
}
