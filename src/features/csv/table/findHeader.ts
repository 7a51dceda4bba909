import { cellText } from './cellText';
import { readHeadings } from './matchColumns';
import { looksLikeDate } from './parseDate';
import { SEPARATORS, splitRecords } from './splitRecords';
import type { Layout } from './types';

export interface Header {
  /** The rows start below it. */
  line: number;
  separator: string;
  /** All empty in a file that starts with its rows. */
  headings: string[];
}

/** Room for a title and an export's details above the header. */
export const RECORDS_SEARCHED = 30;

// One known word could be a title or a value.
const FEWEST_KNOWN_HEADINGS = 2;
const FEWEST_COLUMNS = 3;

function bestBy(
  candidates: Header[],
  score: (each: Header) => number,
  least: number,
): Header | undefined {
  const scores = candidates.map(score);
  return candidates[scores.indexOf(Math.max(least, ...scores))];
}

function widthOf({ headings }: Header): number {
  return headings.filter(Boolean).length;
}

/** The top of a table whose headings are unknown or missing, for the user to match. */
function topOfTable(candidates: Header[]): Header | null {
  const widest = bestBy(candidates, widthOf, FEWEST_COLUMNS);
  if (!widest) return null;

  const rows = candidates.filter(
    (each) => each.separator === widest.separator && widthOf(each) >= FEWEST_COLUMNS,
  );
  const [top] = rows;
  if (top.headings.some(looksLikeDate)) {
    return { ...top, line: top.line - 1, headings: widest.headings.map(() => '') };
  }
  return rows.length > 1 ? top : null;
}

/** The row, and the separator, that name the most columns. Null when there is no table. */
export function findHeader<Column extends string>(
  lines: string[],
  layout: Layout<Column>,
): Header | null {
  const candidates = SEPARATORS.flatMap((separator) =>
    splitRecords(lines, separator, RECORDS_SEARCHED).flatMap(({ line, cells }) =>
      cells && cells.length > 1 ? { line, separator, headings: cells.map(cellText) } : [],
    ),
  );
  const knownCount = ({ headings }: Header): number =>
    readHeadings(headings, layout).positions.size;
  return bestBy(candidates, knownCount, FEWEST_KNOWN_HEADINGS) ?? topOfTable(candidates);
}
