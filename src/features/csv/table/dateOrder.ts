import type { IsoDate } from '@/lib/dates';

import type { WrittenDate } from './parseDate';
import type { DateOrder, DateQuestion, Layout, RowTexts } from './types';

export interface DatedRow<Column extends string> extends RowTexts<Column> {
  dates: Map<Column, WrittenDate>;
}

/** How a file writes its dates. */
export interface DateStyle {
  orderOf(date: WrittenDate): DateOrder | null;
  isAmbiguous(date: WrittenDate): boolean;
  question: DateQuestion | null;
}

/** The orders that one thing in the file agrees with. */
type Clue = DateOrder[];

interface Evidence {
  /** Dates that some order cannot read, and headings such as "Expiry (DD/MM/YYYY)". */
  proofs: Clue[];
  /** Periods that are likely in only some orders. */
  hints: Clue[];
  usualOrder: DateOrder | undefined;
}

const HEADING_PATTERNS: Record<DateOrder, RegExp> = {
  dayFirst: /\bdd?\Wmm?\Wyy/i,
  monthFirst: /\bmm?\Wdd?\Wyy/i,
  yearFirst: /\byy\Wmm?\Wdd?\b/i,
};

// One clue alone, for an order that these people rarely use, may be a slip.
const CLUES_FOR_UNUSUAL_ORDER = 2;
const CLUES_NOT_TO_ASK = 3;
const CLUES_TO_OUTWEIGH_A_SLIP = 3;

function countFor(clues: Clue[], order: DateOrder, rival: DateOrder): number {
  return clues.filter((clue) => clue.includes(order) && !clue.includes(rival)).length;
}

function outweighs(evidence: Evidence, order: DateOrder, rival: DateOrder): boolean {
  const { proofs, hints, usualOrder } = evidence;
  const clues = [...proofs, ...hints];
  const support = countFor(clues, order, rival) + (order === usualOrder ? 1 : 0);
  const needed = order === 'yearFirst' || rival === usualOrder ? CLUES_FOR_UNUSUAL_ORDER : 1;
  return (
    countFor(proofs, order, rival) > 0 &&
    support >= Math.max(needed, CLUES_TO_OUTWEIGH_A_SLIP * countFor(clues, rival, order))
  );
}

function isBeyondDoubt({ proofs }: Evidence, order: DateOrder, rival: DateOrder): boolean {
  return countFor(proofs, order, rival) >= CLUES_NOT_TO_ASK && countFor(proofs, rival, order) === 0;
}

function headingClues(headings: string[], orders: DateOrder[]): Clue[] {
  return orders
    .filter((order) => headings.some((heading) => HEADING_PATTERNS[order].test(heading)))
    .flatMap((order) => Array.from({ length: CLUES_NOT_TO_ASK }, () => [order]));
}

function periodClues<Column extends string>(
  rows: DatedRow<Column>[],
  { period }: Layout<Column>,
  orders: DateOrder[],
): Clue[] {
  const clues = new Map<string, Clue>();
  for (const { dates } of rows) {
    const start = dates.get(period.start);
    const end = dates.get(period.end);
    if (!start || !end) continue;

    const readable = orders.flatMap((order) => {
      const [from, to] = [start.readings[order], end.readings[order]];
      return from && to ? { order, from, to } : [];
    });
    // Otherwise one of its dates is a proof, which must not count twice.
    if (readable.length < orders.length) continue;
    clues.set(
      `${start.text} ${end.text}`,
      readable.filter(({ from, to }) => period.isLikely(from, to)).map(({ order }) => order),
    );
  }
  return [...clues.values()];
}

/** Each day that a date could mean, with the first order that gives it. */
function meaningsOf({ readings }: WrittenDate, orders: DateOrder[]): [DateOrder, IsoDate][] {
  const meanings: [DateOrder, IsoDate][] = [];
  for (const order of orders) {
    const day = readings[order];
    if (day && meanings.every(([, other]) => other !== day)) meanings.push([order, day]);
  }
  return meanings;
}

function dependsOnOrder({ readings, hasShortYear }: WrittenDate): boolean {
  return readings.dayFirst !== readings.monthFirst || Boolean(hasShortYear);
}

export function findDateStyle<Column extends string>(
  allRows: DatedRow<Column>[],
  headings: string[],
  layout: Layout<Column>,
  chosen: DateOrder | undefined,
): DateStyle {
  const rows = allRows.filter((row) => [...row.dates.values()].some(dependsOnOrder));
  const cells = rows.flatMap(({ line, dates }) =>
    [...dates.values()].filter(dependsOnOrder).map((date) => ({ line, date })),
  );
  // A slip that was copied down a column is still one slip.
  const dates = [...new Map(cells.map(({ date }) => [date.text, date])).values()];
  const orders: DateOrder[] = ['dayFirst', 'monthFirst'];
  const namesYearFirst = headingClues(headings, ['yearFirst']).length > 0;
  if (namesYearFirst || dates.some((date) => date.suggestsYearFirst)) orders.push('yearFirst');

  const evidence: Evidence = {
    proofs: [
      ...dates.map(({ readings }) => orders.filter((order) => readings[order])),
      ...headingClues(headings, orders),
    ],
    hints: periodClues(rows, layout, orders),
    // In a file of one row, a slip has no good rows to spoil.
    usualOrder: rows.length > 1 ? layout.usualOrder?.(rows) : undefined,
  };
  const winnerBy = (beats: typeof outweighs): DateOrder | undefined =>
    orders.find((order) =>
      orders.every((other) => other === order || beats(evidence, order, other)),
    );
  const fileOrder = chosen ?? winnerBy(outweighs) ?? null;
  const dottedSlips = dates.filter(
    (date) => date.isDotted && !date.readings.dayFirst && meaningsOf(date, orders).length > 0,
  ).length;

  function orderOf({ isDotted }: WrittenDate): DateOrder | null {
    if (!isDotted || dottedSlips >= CLUES_FOR_UNUSUAL_ORDER) return fileOrder;
    return dottedSlips > 0 && chosen ? chosen : 'dayFirst';
  }

  function isAmbiguous(date: WrittenDate): boolean {
    return meaningsOf(date, orders).length > 1;
  }

  function findQuestion(): DateQuestion | null {
    if (winnerBy(isBeyondDoubt) === fileOrder) return null;
    const questions = cells
      .filter(({ date }) => isAmbiguous(date) && (!date.isDotted || dottedSlips > 0))
      .map(({ line, date }) => ({
        line,
        text: date.text,
        answers: meaningsOf(date, orders),
        order: orderOf(date),
      }));
    const tellsAllApart = questions.find(({ answers }) => answers.length === orders.length);
    return tellsAllApart ?? questions.at(0) ?? null;
  }

  return { orderOf, isAmbiguous, question: findQuestion() };
}
