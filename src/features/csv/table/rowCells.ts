import type { z } from 'zod';

import { findSearchedCountry } from '@/lib/countries';
import type { IsoDate } from '@/lib/dates';

import { reasons } from '../reasons';
import { spellingOf } from './cellText';
import { damageTo, damageToName, type EncodingRisks } from './damageTo';
import type { DatedRow, DateStyle } from './dateOrder';
import { isDateSerial } from './parseDate';
import type { ColumnRule } from './types';

/** Reads the cells of one row. A cell that cannot be read gives a blank, and adds to `problems`. */
export interface RowCells<Column extends string> {
  line: number;
  problems: string[];
  has(column: Column): boolean;
  /** As the file has it. */
  heading(column: Column): string;
  isBlank(column: Column): boolean;
  hasShortYear(column: Column): boolean;
  text(column: Column): string;
  name(column: Column): string;
  country(column: Column): string;
  date(column: Column): IsoDate | null;
  oneOf<Value extends string>(column: Column, spellings: Record<Value, RegExp>): Value | null;
  refuse(column: Column, problem: string): null;
  /** Holds what was read to a schema whose fields are named after the columns. */
  check(schema: z.ZodType, fields: object): void;
}

/** What holds for every row of a file. */
interface FileFacts<Column extends string> {
  columns: Record<Column, ColumnRule>;
  headings: Map<Column, string>;
  style: DateStyle;
  risks: EncodingRisks;
}

const NO_VALUE =
  /^([-–—]*|n\/a|n\.a\.|none|null|never|no expir(y|ation)|does not expire|indefinite|permanent|lifetime)$/i;

// No document carries these names, but lists do.
const PLACES: [RegExp, string][] = [
  [/^northern ireland$/i, 'GBR'],
  [/^schengen( area| states| zone)?$/i, 'EUE'],
];

export function countryNamed(text: string): string | undefined {
  return (
    findSearchedCountry(text) ??
    findSearchedCountry(text.replace(/ (citizen|national)$/i, '')) ??
    PLACES.find(([pattern]) => pattern.test(text))?.[1]
  );
}

/** The first thing that a schema holds against the fields, under its column's label. */
export function brokenRule(
  schema: z.ZodType,
  fields: object,
  columns: Record<string, ColumnRule>,
): string | null {
  const [issue] = schema.safeParse(fields).error?.issues ?? [];
  return issue ? `${columns[String(issue.path[0])].label}: ${issue.message}.` : null;
}

export function rowCells<Column extends string>(
  { line, texts, dates }: DatedRow<Column>,
  { columns, headings, style, risks }: FileFacts<Column>,
): RowCells<Column> {
  const problems: string[] = [];
  const text = (column: Column): string => texts[column] ?? '';
  const isBlank = (column: Column): boolean => NO_VALUE.test(text(column));

  function refuse(column: Column, problem: string): null {
    const { label } = columns[column];
    const cell = text(column);
    problems.push(cell ? reasons.row.badCell(label, cell, problem) : reasons.row.emptyCell(label));
    return null;
  }

  function name(column: Column): string {
    const damage = damageToName(text(column), risks);
    if (damage) refuse(column, damage);
    return text(column);
  }

  function date(column: Column): IsoDate | null {
    if (isBlank(column)) return null;
    if (isDateSerial(text(column))) return refuse(column, reasons.cell.serialDate);
    const written = dates.get(column);
    if (!written) return refuse(column, reasons.cell.notADate);

    const order = style.orderOf(written);
    if (order && written.readings[order]) return written.readings[order];

    const day = written.readings.dayFirst ?? written.readings.monthFirst;
    if (!day) return refuse(column, reasons.cell.impossibleDate);
    if (style.isAmbiguous(written)) return refuse(column, reasons.cell.ambiguousDate);
    // Whoever turned this date round may have turned the row's others too.
    const castsDoubt = order !== null && [...dates.values()].some(style.isAmbiguous);
    return castsDoubt ? refuse(column, reasons.cell.turnedDate) : day;
  }

  function oneOf<Value extends string>(
    column: Column,
    spellings: Record<Value, RegExp>,
  ): Value | null {
    if (isBlank(column)) return null;
    const values = Object.keys(spellings) as Value[];
    const spelling = spellingOf(text(column));
    const value = values.find((each) => spellings[each].test(spelling));
    return value ?? refuse(column, reasons.cell.unknownValue(values));
  }

  for (const column of Object.keys(texts) as Column[]) {
    const damage = damageTo(text(column));
    if (damage) refuse(column, damage);
  }

  return {
    line,
    problems,
    has: (column) => column in texts,
    heading: (column) => headings.get(column) ?? '',
    isBlank,
    hasShortYear: (column) => dates.get(column)?.hasShortYear ?? false,
    text,
    name,
    country: (column) =>
      countryNamed(text(column)) ?? refuse(column, reasons.cell.unknownCountry) ?? '',
    date,
    oneOf,
    refuse,
    check(schema, fields) {
      const broken = problems.length === 0 && brokenRule(schema, fields, columns);
      if (broken) problems.push(broken);
    },
  };
}
