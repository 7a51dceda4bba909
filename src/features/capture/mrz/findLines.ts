import { MAX_LINE_LENGTH, matchStart } from './align';
import { cleanLine, looksLikeZone, ZONE_WIDTHS } from './cleanLine';
import { DATES_LINE, type LineLayout, patternOf, THREE_LINES, TWO_LINES } from './layouts';
import { rank, type Ranked, sum } from './ranking';

const MIN_LINE_LENGTH = 12;
const MAX_PIECES = 8;
const MAX_ROWS_AWAY = 3;
const MIN_DATE_DIGITS = 8;
const MAX_DATES_LINE_COST = 36;
const MAX_COST_BEHIND_CLEAREST = 12;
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

/** A frame's best candidate for a line, if it has one. */
type Match = Ranked<Candidate> | undefined;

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

/** The date, sex, date run makes this line the surest to find. */
function findDatesLine(candidates: Candidate[], layout: LineLayout[]): Match {
  const shortest = patternOf(layout[DATES_LINE]).length - 2;
  const possible = candidates.filter(
    ({ text }) => text.length >= shortest && countDigits(text) >= MIN_DATE_DIGITS,
  );
  return rank(possible, (one) => lineCost(one, layout, DATES_LINE)).find(
    ({ cost }) => cost < MAX_DATES_LINE_COST,
  );
}

/** Each line of the layout, if the frame shows it. A row in the expected place is preferred. */
function linesAround(dates: Match, candidates: Candidate[], layout: LineLayout[]): Match[] {
  const taken = new Set(dates?.value.rows);
  return layout.map((_, index) => {
    if (index === DATES_LINE) return dates;
    const rowsAway = ({ rows }: Candidate): number =>
      dates
        ? Math.min(Math.abs(rows[0] - dates.value.rows[0] - index + DATES_LINE), MAX_ROWS_AWAY)
        : MAX_ROWS_AWAY;
    const free = candidates.filter(
      (one) => (one.isZoneLike || rowsAway(one) <= 1) && !one.rows.some((row) => taken.has(row)),
    );
    const best = rank(
      free,
      (one) => lineCost(one, layout, index) + rowsAway(one) * COST_PER_ROW_AWAY,
    ).find(({ cost }) => cost <= MAX_OTHER_LINE_COST);
    best?.value.rows.forEach((row) => taken.add(row));
    return best;
  });
}

/** One line's text in each frame, leaving out those that fit far worse than the clearest. */
function legibleTexts(matches: Match[]): string[] {
  const found = matches.filter((match) => match !== undefined);
  const clearest = Math.min(...found.map(({ cost }) => cost));
  return found
    .filter(({ cost }) => cost <= clearest + MAX_COST_BEHIND_CLEAREST)
    .map(({ value }) => value.text);
}

/** Picks the zone's lines out of each frame's text. Null if no frame has a dates line. */
export function findLines(frames: string[][]): FoundLines | null {
  const candidates = frames.map(candidatesIn);
  const costOf = (line: Match): number => line?.cost ?? MAX_DATES_LINE_COST;
  const options = [TWO_LINES, THREE_LINES].map((layout) => ({
    layout,
    datesLines: candidates.map((inFrame) => findDatesLine(inFrame, layout)),
  }));
  const { layout, datesLines } = rank(options, (option) => sum(option.datesLines, costOf))[0].value;
  if (!datesLines.some(Boolean)) return null;

  const found = datesLines.map((dates, frame) => linesAround(dates, candidates[frame], layout));
  const texts = layout.map((_, index) => legibleTexts(found.map((lines) => lines[index])));
  const printed = frames.map((rows, frame) => {
    const taken = found[frame].flatMap((line) => line?.value.rows ?? []);
    return rows.filter((_, row) => !taken.includes(row));
  });
  return { layout, texts, printed };
}
