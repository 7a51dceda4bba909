import { matchStart } from './align';
import { hasSpecks } from './cleanLine';
import { DATES_LINE, type LineLayout, patternOf, THREE_LINES, TWO_LINES } from './layouts';
import { type Candidate, widthGap } from './lineCandidates';
import { rank, type Ranked, sum } from './ranking';

const OPENING_LENGTH = 12;
const MAX_WIDTH_GAP = 4;
const MAX_ROWS_AWAY = 3;
const MIN_DATE_DIGITS = 8;
const MAX_DATES_LINE_COST = 36;
const MAX_COST_BEHIND_CLEAREST = 22;
const MAX_OTHER_LINE_COST = 22;
const COST_PER_JOIN = 2;
const COST_PER_MISSING_CHARACTER = 0.4;
const COST_PER_FOREIGN_CHARACTER = 2;
const COST_PER_ROW_AWAY = 1;
const COST_OF_LOOKING_PRINTED = 14;

/** A frame's best candidate for a line, if it has one. */
type Match = Ranked<Candidate> | undefined;

export interface FoundLines {
  layout: LineLayout[];
  /** For each line of the layout, its cleaned text in each frame that shows it. */
  texts: string[][];
  /** The OCR saw stray marks in or beside the zone. */
  isSpeckled: boolean;
  /** The rows of each frame that are no part of the zone. */
  printed: string[][];
}

/** A quick test before aligning. It counts the letters most often read for digits too. */
function mayHoldDates({ text, isZoneLike }: Candidate): boolean {
  return (
    (isZoneLike || widthGap(text) <= MAX_WIDTH_GAP) &&
    /\d/.test(text) &&
    text.replace(/[^\dOISBZ]/g, '').length >= MIN_DATE_DIGITS
  );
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
  const opening = text.slice(0, OPENING_LENGTH);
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
  const possible = candidates.filter((one) => one.text.length >= shortest && mayHoldDates(one));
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

/** One line in each frame, leaving out those that fit far worse than the clearest. */
function legible(matches: Match[]): (Candidate | undefined)[] {
  const limit =
    Math.min(...matches.map((match) => match?.cost ?? Infinity)) + MAX_COST_BEHIND_CLEAREST;
  return matches.map((match) => (match && match.cost <= limit ? match.value : undefined));
}

/** Picks the zone's lines out of each frame's text. Null if no frame has a dates line. */
export function findLines(frames: string[][], candidates: Candidate[][]): FoundLines | null {
  const costOf = (line: Match): number => line?.cost ?? MAX_DATES_LINE_COST;
  const options = [TWO_LINES, THREE_LINES].map((layout) => ({
    layout,
    datesLines: candidates.map((inFrame) => findDatesLine(inFrame, layout)),
  }));
  const { layout, datesLines } = rank(options, (option) => sum(option.datesLines, costOf))[0].value;
  if (!datesLines.some(Boolean)) return null;

  const found = datesLines.map((dates, frame) => linesAround(dates, candidates[frame], layout));
  const lines = layout.map((_, index) => legible(found.map((inFrame) => inFrame[index])));
  const texts = lines.map((line) => line.flatMap((inFrame) => inFrame?.text ?? []));
  const zoneRows = frames.map((_, frame) => lines.flatMap((line) => line[frame]?.rows ?? []));
  return {
    layout,
    texts,
    isSpeckled: frames.some((rows, frame) => zoneRows[frame].some((row) => hasSpecks(rows[row]))),
    printed: frames.map((rows, frame) => rows.filter((_, row) => !zoneRows[frame].includes(row))),
  };
}
