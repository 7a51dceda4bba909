import { MAX_LINE_LENGTH, matchStart } from './align';
import { cleanLine, looksLikeZone, ZONE_WIDTHS } from './cleanLine';
import { DATES_LINE, type LineLayout, patternOf, THREE_LINES, TWO_LINES } from './layouts';
import { rank, sum } from './ranking';

const MIN_LINE_LENGTH = 12;
const MAX_PIECES = 8;
const MIN_DATE_DIGITS = 8;
const MAX_DATES_LINE_COST = 36;
const MAX_COST_BEHIND_CLEAREST = 16;
const MAX_OTHER_LINE_COST = 22;
const COST_PER_JOIN = 2;
const COST_PER_MISSING_CHARACTER = 0.4;
const COST_PER_FOREIGN_CHARACTER = 2;
const COST_PER_ROW_AWAY = 1;
const COST_OF_LOOKING_PRINTED = 14;

/** One row of the frame, or several that the OCR may have split a line into. */
interface Candidate {
  text: string;
  rows: number[];
  isZoneLike: boolean;
}

export interface FoundLines {
  layout: LineLayout[];
  /** For each line of the layout, its cleaned text in each frame that shows it. */
  texts: string[][];
  /** The rows of each frame that are no part of the zone. */
  printed: string[][];
}

function widthGap(text: string, widths: number[]): number {
  return Math.min(...widths.map((width) => Math.abs(text.length - width)));
}

function join(pieces: Candidate[]): Candidate {
  const text = pieces.map((piece) => piece.text).join('');
  return { text, rows: pieces.flatMap((piece) => piece.rows), isZoneLike: true };
}

function candidatesIn(frame: string[]): Candidate[] {
  const rows = frame
    .map((row, index) => ({ text: cleanLine(row), rows: [index], isZoneLike: looksLikeZone(row) }))
    .filter(({ text }) => text !== '');
  const pieces = rows.filter((row) => row.isZoneLike).slice(-MAX_PIECES);
  const pairs = pieces.flatMap((first) =>
    pieces.filter((second) => second !== first).map((second) => [first, second]),
  );
  const runs = rows
    .flatMap((_, index) => [rows.slice(index, index + 2), rows.slice(index, index + 3)])
    .filter((run) => run.every((row) => row.isZoneLike || !frame[row.rows[0]].includes(' ')));
  const joined = [...runs, ...pairs]
    .map(join)
    .filter(({ text }) => widthGap(text, ZONE_WIDTHS) <= 1);
  return [
    ...rows,
    ...joined.filter(({ text }) => looksLikeZone(text) && !/[a-z]{3}/.test(text)),
  ].filter(({ text }) => text.length >= MIN_LINE_LENGTH && text.length <= MAX_LINE_LENGTH);
}

/** Digits, and the letters most often read for them. */
function countDigits(text: string): number {
  return text.replace(/[^\dOISBZ]/g, '').length;
}

function lineCost(candidate: Candidate, layout: LineLayout[], index: number): number {
  const { text, rows, isZoneLike } = candidate;
  const widths = layout === THREE_LINES ? [30] : [36, 44];
  const shapeCost =
    matchStart(patternOf(layout[index]), text).cost +
    widthGap(text, widths) * COST_PER_MISSING_CHARACTER +
    (rows.length - 1) * COST_PER_JOIN;
  if (index === DATES_LINE) return shapeCost;

  // These patterns are so loose that ordinary print fits them too.
  const opening = text.slice(0, MIN_LINE_LENGTH);
  const foreign = opening.replace(layout[index].rest === 'name' ? /[A-Z<]/g : /[A-Z0-9<]/g, '');
  const isOtherLine = layout[index].rest === 'name' ? /^<<<|\d{4}/.test(opening) : !/\d/.test(text);
  return (
    shapeCost +
    foreign.length * COST_PER_FOREIGN_CHARACTER +
    (isZoneLike && !isOtherLine ? 0 : COST_OF_LOOKING_PRINTED)
  );
}

/** The dates line is found first, as the surest; the others are looked for around it. */
function findInFrame(
  candidates: Candidate[],
  layout: LineLayout[],
): { lines: (Candidate | undefined)[]; cost: number } {
  const withDigits = candidates.filter(
    ({ text }) =>
      text.length >= patternOf(layout[DATES_LINE]).length - 2 &&
      countDigits(text) >= MIN_DATE_DIGITS,
  );
  const [dates] = rank(withDigits, (one) => lineCost(one, layout, DATES_LINE)).filter(
    ({ cost }) => cost < MAX_DATES_LINE_COST,
  );
  const taken = new Set(dates?.value.rows);

  const lines = layout.map((_, index) => {
    if (index === DATES_LINE) return dates?.value;
    const free = candidates.filter(
      ({ rows, isZoneLike }) => (dates || isZoneLike) && !rows.some((row) => taken.has(row)),
    );
    const [best] = rank(free, (one) => {
      const rowsAway = dates ? one.rows[0] - dates.value.rows[0] - index + DATES_LINE : 0;
      return lineCost(one, layout, index) + Math.min(Math.abs(rowsAway), 4) * COST_PER_ROW_AWAY;
    });
    if (!best || best.cost > MAX_OTHER_LINE_COST) return undefined;
    best.value.rows.forEach((row) => taken.add(row));
    return best.value;
  });
  return { lines, cost: dates?.cost ?? MAX_DATES_LINE_COST };
}

/** Picks the zone's lines out of each frame's text. Null if no frame has a dates line. */
export function findLines(frames: string[][]): FoundLines | null {
  const candidates = frames.map(candidatesIn);
  const options = [TWO_LINES, THREE_LINES].map((layout) => ({
    layout,
    found: candidates.map((inFrame) => findInFrame(inFrame, layout)),
  }));
  const { layout, found } = rank(options, (one) => sum(one.found, ({ cost }) => cost))[0].value;

  const clearest = Math.min(...found.map(({ cost }) => cost));
  const texts = layout.map((_, index) =>
    found
      .filter(({ cost }) => index !== DATES_LINE || cost <= clearest + MAX_COST_BEHIND_CLEAREST)
      .flatMap(({ lines }) => lines[index]?.text ?? []),
  );
  if (texts[DATES_LINE].length === 0) return null;
  const printed = frames.map((frame, index) => {
    const taken = found[index].lines.flatMap((line) => line?.rows ?? []);
    return frame.filter((_, row) => !taken.includes(row));
  });
  return { layout, texts, printed };
}
