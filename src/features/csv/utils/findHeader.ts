import { UserError } from '@/lib/errors';

import { strings } from '../strings';
import { cellText } from './cellText';
import { type Column, COLUMNS } from './columns';
import { HEADING_SPELLINGS, spellingOf } from './spellings';
import { SEPARATORS, splitRecords } from './splitRecords';

export interface Header {
  line: number;
  separator: string;
  headings: string[];
  /** Where each column that the file has stands in a row. */
  positions: Map<Column, number>;
}

/** Room for a title and an export's details above the header. */
export const RECORDS_SEARCHED = 30;

// One known word could be a title or a value.
const FEWEST_KNOWN_HEADINGS = 2;

function positionsOf(headings: string[]): Map<Column, number> {
  const spellings = headings.map(spellingOf);
  const positions = new Map<Column, number>();
  for (const column of COLUMNS) {
    const spelling = HEADING_SPELLINGS[column].find((each) => spellings.includes(each));
    if (spelling) positions.set(column, spellings.indexOf(spelling));
  }
  return positions;
}

/** The row, and the separator, that name the most columns. */
export function findHeader(lines: string[]): Header | null {
  let best: Header | null = null;
  for (const separator of SEPARATORS) {
    for (const { line, cells } of splitRecords(lines, separator, RECORDS_SEARCHED)) {
      if (!cells || cells.length < FEWEST_KNOWN_HEADINGS) continue;

      const positions = positionsOf(cells);
      if (positions.size >= FEWEST_KNOWN_HEADINGS && positions.size > (best?.positions.size ?? 0)) {
        best = { line, separator, positions, headings: cells.map(cellText) };
      }
    }
  }
  return best;
}

export function unusedHeadings({ headings, positions }: Header): string[] {
  const used = new Set(positions.values());
  return headings.filter((heading, position) => heading !== '' && !used.has(position));
}

function neededColumns({ positions }: Header): Column[] {
  return [
    'type',
    'number',
    'issuingCountry',
    positions.has('givenNames') ? 'givenNames' : 'surname',
  ];
}

/** Refuses a header that leaves it unclear where a detail is. */
export function checkHeader(header: Header): void {
  const { headings, positions } = header;
  const used = [...positions.values()].map((position) => spellingOf(headings[position]));
  const repeated = unusedHeadings(header).find((heading) => used.includes(spellingOf(heading)));
  if (repeated) throw new UserError(strings.file.repeatedColumn(repeated));

  const missing = neededColumns(header).filter((column) => !positions.has(column));
  if (missing.length > 0) throw new UserError(strings.file.missingColumns(missing));
}
