import { spellingOf } from './cellText';
import { isDateSerial, looksLikeDate } from './parseDate';
import type { Choices, ColumnMatch, ColumnRule, FileColumn, Layout } from './types';

interface HeadingMatch<Column extends string> extends Pick<
  ColumnMatch<Column>,
  'positions' | 'sameForAll'
> {
  /** Columns whose heading is there twice. */
  repeated: Column[];
}

export function columnsOf<Column extends string>({ columns }: Layout<Column>): Column[] {
  return Object.keys(columns) as Column[];
}

/** What the headings alone say. */
export function readHeadings<Column extends string>(
  headings: string[],
  layout: Layout<Column>,
): HeadingMatch<Column> {
  const spellings = headings.map(spellingOf);
  const untaken = new Set(spellings);
  const match: HeadingMatch<Column> = { positions: new Map(), sameForAll: {}, repeated: [] };
  const subject = layout.subject?.find(spellings);
  const subjectColumn = layout.subject?.column;

  function headingOf(column: Column, prefix: string = ''): string | undefined {
    return layout.columns[column].headings
      .map((heading) => prefix + heading)
      .find((heading) => untaken.has(heading));
  }

  const isAllOneSubject = subject && subjectColumn && !headingOf(subjectColumn);
  if (isAllOneSubject) match.sameForAll[subjectColumn] = subject;

  for (const column of columnsOf(layout)) {
    const plain = headingOf(column);
    const prefixed = subject && column !== subjectColumn ? headingOf(column, subject) : undefined;
    // In a list of passports, "Passport country" is surer than "Country". In a mixed list it is not.
    const heading = isAllOneSubject ? (prefixed ?? plain) : (plain ?? prefixed);
    if (!heading) continue;

    untaken.delete(heading);
    match.positions.set(column, spellings.indexOf(heading));
    if (spellings.indexOf(heading) !== spellings.lastIndexOf(heading)) match.repeated.push(column);
  }
  return match;
}

function holdsDates({ samples }: FileColumn): boolean {
  return samples.some((text) => looksLikeDate(text) || isDateSerial(text));
}

function fitsVaguely({ heading, samples }: FileColumn, { vague }: ColumnRule): boolean {
  if (!vague?.heading.test(heading)) return false;
  return samples.length > 0 && samples.every((text) => vague.cell.test(text));
}

/** What the headings say, with the user's choices over them. */
export function matchColumns<Column extends string>(
  fileColumns: FileColumn[],
  layout: Layout<Column>,
  choices: Choices<Column>,
): ColumnMatch<Column> {
  const headings = fileColumns.map(({ heading }) => heading);
  const { positions, repeated, ...read } = readHeadings(headings, layout);
  const sameForAll = { ...read.sameForAll, ...choices.sameForAll };
  const isUnanswered = (column: Column): boolean => choices.positions?.[column] === undefined;

  for (const column of columnsOf(layout)) {
    const vague = fileColumns.findIndex((each) => fitsVaguely(each, layout.columns[column]));
    if (vague !== -1 && !positions.has(column)) positions.set(column, vague);

    const chosen = choices.positions?.[column];
    if (typeof chosen === 'number') positions.set(column, chosen);
    else if (chosen === null || repeated.includes(column)) positions.delete(column);
  }

  const used = new Set(positions.values());
  const unused = fileColumns.filter(({ samples }, at) => !used.has(at) && samples.length > 0);
  const missing = layout.needed
    .filter((group) => !group.some((column) => positions.has(column) || sameForAll[column]))
    .map(([column]) => column);
  // Expiry dates under an unknown heading would be lost, and their reminders with them.
  const { end } = layout.period;
  const hidden = !positions.has(end) && unused.some(holdsDates) ? [end] : [];

  return {
    fileColumns,
    positions,
    sameForAll,
    unmatched: [...new Set([...missing, ...[...repeated, ...hidden].filter(isUnanswered)])],
    unusedColumns: unused.map(({ heading }) => heading),
  };
}
