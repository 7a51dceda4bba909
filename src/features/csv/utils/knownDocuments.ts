import type { DocumentFields, TravelDocument } from '@/features/documents/headless';
import { hasRoom } from '@/features/subscription/headless';
import { knownPeople, plainWords } from '@/lib/people';

import type { DocumentRow } from '../types';
import { plainNumber } from './documentNumbers';

/** A document that a row may turn out to repeat. */
export interface Known {
  document: TravelDocument;
  isReadOnly: boolean;
  /** Null for one that was in the wallet before. */
  line: number | null;
  /** Of the exported row that it stands for. Two exported documents never become one. */
  stampfoldId: string;
}

interface KnownDocuments {
  add(known: Known): void;
  find(row: DocumentRow): Known | undefined;
  /** Whether a document is `newer`, or was replaced by it in one or more steps. */
  leadsTo(document: TravelDocument, newer: TravelDocument): boolean;
}

/** Where "N/A" or "0000" stands for the number, only what agrees in every detail is the same. */
function identityOf(fields: DocumentFields): string {
  const { type, issuingCountry, number, title, surname, givenNames } = fields;
  const key = [type, issuingCountry, plainNumber(number)];
  if (/[1-9]/.test(number)) return key.join('\n');

  const dates = [fields.birthDate, fields.issueDate, fields.expiryDate];
  return [...key, title, ...plainWords(`${givenNames} ${surname}`), ...dates].join('\n');
}

function isSuggestedHolder(row: DocumentRow, document: TravelDocument): boolean {
  return knownPeople([document]).suggestHolder(row) !== null;
}

/** Another first name, without a birth date to show that it is the same person's. */
export function isPlainlySomeoneElse(row: DocumentRow, document: TravelDocument): boolean {
  if (row.birthDate && row.birthDate === document.birthDate) return false;

  const [first, storedFirst] = [row, document].map(({ givenNames }) => plainWords(givenNames)[0]);
  return (
    Boolean(first && storedFirst) && first !== storedFirst && !isSuggestedHolder(row, document)
  );
}

/** A row may correct a stored surname or birth date. Two rows of one file have to agree. */
export function namesSomeoneElse(row: DocumentRow, { document, line }: Known): boolean {
  return line === null ? isPlainlySomeoneElse(row, document) : !isSuggestedHolder(row, document);
}

export function knownDocuments(oldestFirst: TravelDocument[], isPro: boolean): KnownDocuments {
  const byIdentity = new Map<string, Known[]>();
  const byId = new Map<string | null, Known>();

  function add(known: Known): void {
    const identity = identityOf(known.document);
    byIdentity.set(identity, [...(byIdentity.get(identity) ?? []), known]);
    byId.set(known.document.id, known);
  }

  function find(row: DocumentRow): Known | undefined {
    const candidates = (byIdentity.get(identityOf(row)) ?? []).filter(
      ({ stampfoldId }) => !stampfoldId || !row.stampfoldId || stampfoldId === row.stampfoldId,
    );
    // A licence or a policy is renewed under its old number.
    const sameTerm = candidates.find(({ document }) => document.expiryDate === row.expiryDate);
    return sameTerm ?? candidates.at(-1);
  }

  function leadsTo(document: TravelDocument, newer: TravelDocument): boolean {
    const next = byId.get(document.replacedById);
    return document.id === newer.id || (next !== undefined && leadsTo(next.document, newer));
  }

  oldestFirst.forEach((document, olderCount) => {
    const isReadOnly = !hasRoom('documents', olderCount, isPro);
    add({ document, isReadOnly, line: null, stampfoldId: '' });
  });
  return { add, find, leadsTo };
}
