import {
  BLANK_FIELDS,
  type DocumentFields,
  type DocumentRules,
} from '@/features/documents/headless';
import { profileInputSchema } from '@/features/profiles/headless';
import { findCountryCode } from '@/lib/countries';
import type { IsoDate } from '@/lib/dates';

import { strings } from '../strings';
import type { CsvRow, SkippedRow } from '../types';
import { type Column, COLUMN_LABELS, COLUMNS } from './columns';
import { damageTo } from './damageTo';
import { type DateOrder, readDate } from './readDate';
import { findDocumentType } from './spellings';

/** A row's text under each column. A column that the file lacks is empty. */
export type RowTexts = Record<Column, string> & { line: number };

// 1.23E+08, 123456789.00 or 123,456,789.
const NUMBER_AS_FIGURE = /^\d([.,]\d+E[+-]?|E\+)\d+$|^\d{5,}[.,]00?$|^\d{1,3}(,\d{3})+(\.00)?$/i;
const NO_VALUE = /^([-–—]*|n\/a|n\.a\.|none|null|never|no expiry|indefinite|permanent)$/i;

/** What a document's own rules hold against these fields, or null. */
export function brokenRule(fields: DocumentFields, rules: DocumentRules): string | null {
  const [issue] = rules.safeParse(fields).error?.issues ?? [];
  return issue ? `${COLUMN_LABELS[issue.path[0] as Column]}: ${issue.message}.` : null;
}

function brokenProfileRule(name: string): string | null {
  if (name === '') return null;
  const [issue] = profileInputSchema.shape.name.safeParse(name).error?.issues ?? [];
  return issue ? `${COLUMN_LABELS.profile}: ${issue.message}.` : null;
}

/** The document that a row describes, or the first reason why it describes none. */
export function readRow(
  texts: RowTexts,
  order: DateOrder | null,
  rules: DocumentRules,
): CsvRow | SkippedRow {
  const problems: string[] = [];

  function refuse(column: Column, problem: string): null {
    const label = COLUMN_LABELS[column];
    const text = texts[column];
    problems.push(text ? strings.row.badCell(label, text, problem) : strings.row.emptyCell(label));
    return null;
  }

  function country(column: Column): string {
    const code = findCountryCode(texts[column]);
    if (!code) refuse(column, strings.cell.unknownCountry);
    return code ?? '';
  }

  function date(column: Column): IsoDate | null {
    if (NO_VALUE.test(texts[column])) return null;
    const result = readDate(texts[column], order);
    return 'date' in result ? result.date : refuse(column, result.problem);
  }

  for (const column of COLUMNS) {
    const damage = damageTo(texts[column]);
    if (damage) refuse(column, damage);
  }
  const type = findDocumentType(texts.type);
  if (!type) refuse('type', strings.cell.unknownType);
  if (NUMBER_AS_FIGURE.test(texts.number)) refuse('number', strings.cell.mangledNumber);

  const row: CsvRow = {
    ...texts,
    type: type ?? 'other',
    nationality: NO_VALUE.test(texts.nationality) ? '' : country('nationality'),
    issuingCountry: country('issuingCountry'),
    birthDate: date('birthDate'),
    issueDate: date('issueDate'),
    expiryDate: date('expiryDate'),
  };
  const reason =
    problems[0] ?? brokenRule({ ...BLANK_FIELDS, ...row }, rules) ?? brokenProfileRule(row.profile);
  return reason ? { line: row.line, reason } : row;
}
