import { MAX_LINE_LENGTH } from './align';
import { cleanLine, looksLikeZone, ZONE_WIDTHS } from './cleanLine';

const MIN_LINE_LENGTH = 12;
const MAX_PIECES = 8;

/** One row of a frame, cleaned, or several that the OCR may have split a line into. */
export interface Candidate {
  text: string;
  rows: number[];
  isZoneLike: boolean;
}

/** By how many characters the text misses the nearest of the widths. */
export function widthGap(text: string, widths: number[] = ZONE_WIDTHS): number {
  return Math.min(...widths.map((width) => Math.abs(text.length - width)));
}

function join(pieces: Candidate[]): Candidate {
  const text = pieces.map((piece) => piece.text).join('');
  return { text, rows: pieces.map((piece) => piece.rows[0]), isZoneLike: true };
}

function isWholeLine({ text }: Candidate): boolean {
  return widthGap(text) <= 1 && looksLikeZone(text) && !/[a-z]{3}/.test(text);
}

/** Every row, every two or three in a row that make a line, and any two pieces of a zone that do. */
export function candidatesIn(frame: string[]): Candidate[] {
  const singles = frame
    .map((row, index) => ({ text: cleanLine(row), rows: [index], isZoneLike: looksLikeZone(row) }))
    .filter(({ text }) => text !== '');
  const isProse = ({ rows, isZoneLike }: Candidate): boolean =>
    !isZoneLike && frame[rows[0]].includes(' ');
  const runs = singles
    .flatMap((_, index) => [singles.slice(index, index + 2), singles.slice(index, index + 3)])
    .filter((run) => run.length > 1 && !run.some(isProse));

  const pieces = singles.filter(({ isZoneLike }) => isZoneLike).slice(-MAX_PIECES);
  const pairs = pieces.flatMap((first) =>
    pieces.filter((second) => second !== first).map((second) => [first, second]),
  );

  const joined = [...runs, ...pairs].map(join).filter(isWholeLine);
  return [...singles, ...joined].filter(
    ({ text }) => text.length >= MIN_LINE_LENGTH && text.length <= MAX_LINE_LENGTH,
  );
}
