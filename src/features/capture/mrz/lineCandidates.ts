import { MAX_LINE_LENGTH } from './align';
import { cleanLine, looksLikeZone, ZONE_WIDTHS } from './cleanLine';

const MIN_LINE_LENGTH = 12;
// A badly read line may look like ordinary print, but it is still long.
const MIN_GARBLED_LINE_LENGTH = 26;
// A short word before a line of digits is the start of the number, or a mark beside the page.
const STRAY_OPENING = /^[^ <]{1,2} (?=.*\d{3})/;
const MAX_RUN = 3;
const MAX_PIECES = 8;

/** One row of a frame, cleaned, or several that the OCR may have split a line into. */
export interface Candidate {
  text: string;
  rows: number[];
  isZoneLike: boolean;
}

/** By how many characters the text misses the nearest of the widths. */
export function widthGap(text: string, widths: number[] = ZONE_WIDTHS): number {
  let gap = Infinity;
  for (const width of widths) gap = Math.min(gap, Math.abs(text.length - width));
  return gap;
}

function join(first: Candidate, second: Candidate): Candidate {
  return { text: first.text + second.text, rows: first.rows.concat(second.rows), isZoneLike: true };
}

function isWholeLine(text: string): boolean {
  return widthGap(text) <= 1 && looksLikeZone(text) && !/[a-z]{3}/.test(text);
}

/** The lines that two or three pieces make, one under another. */
function joinRuns(pieces: Candidate[]): Candidate[] {
  const lines: Candidate[] = [];
  pieces.forEach((first, index) => {
    let run = first;
    for (const next of pieces.slice(index + 1, index + MAX_RUN)) {
      if (next.rows[0] !== first.rows[0] + run.rows.length) break;
      run = join(run, next);
      if (isWholeLine(run.text)) lines.push(run);
    }
  });
  return lines;
}

/** The lines that any two pieces of a zone make, wherever they stand. */
function joinPairs(pieces: Candidate[]): Candidate[] {
  const halves = pieces.filter(({ isZoneLike }) => isZoneLike).slice(-MAX_PIECES);
  const lines: Candidate[] = [];
  for (const first of halves) {
    for (const second of halves) {
      if (first !== second && isWholeLine(first.text + second.text))
        lines.push(join(first, second));
    }
  }
  return lines;
}

/** The rows of a frame that could be a line of a zone, alone or joined. */
export function candidatesIn(frame: string[]): Candidate[] {
  const singles: Candidate[] = [];
  const pieces: Candidate[] = [];
  frame.forEach((row, index) => {
    const isZoneLike = looksLikeZone(row);
    const mayBeLine = isZoneLike || row.length >= MIN_GARBLED_LINE_LENGTH;
    const mayBePiece = isZoneLike || !row.includes(' ');
    if (!mayBeLine && !mayBePiece) return;
    const candidate = { text: cleanLine(row), rows: [index], isZoneLike };
    if (mayBeLine) singles.push(candidate);
    if (mayBeLine && STRAY_OPENING.test(row)) {
      singles.push({ ...candidate, text: cleanLine(row.replace(STRAY_OPENING, '')) });
    }
    if (mayBePiece && candidate.text !== '') pieces.push(candidate);
  });
  return singles
    .concat(joinRuns(pieces), joinPairs(pieces))
    .filter(({ text }) => text.length >= MIN_LINE_LENGTH && text.length <= MAX_LINE_LENGTH);
}
