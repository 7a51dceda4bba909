import {
  blankInput,
  documentFieldsSchemaOn,
  type DocumentInput,
  duplicateKey,
  mergedDocument,
  newDocument,
  type TravelDocument,
} from '@/features/documents/headless';
import { newProfile } from '@/features/profiles/headless';
import { FREE_CAPS, hasRoom } from '@/features/subscription/headless';
import { knownPeople } from '@/lib/people';
import type { Services } from '@/lib/services';

import { strings } from '../strings';
import type { CsvRow, ImportPlan, ImportRequest, Wallet } from '../types';
import { DOCUMENT_COLUMNS, type DocumentColumn } from './columns';
import { brokenRule } from './readRow';

/** A document that a row may turn out to repeat. */
interface Known {
  document: TravelDocument;
  isReadOnly: boolean;
  /** Null for one that was in the wallet before. */
  line: number | null;
}

/** Without a number, only a document that agrees in every column is the same one. */
function identityOf(fields: Pick<CsvRow, DocumentColumn>): string {
  // A spreadsheet that opens an export drops the zeros at the start of an all-digit number.
  const number = fields.number.replace(/^0+(?=\d+$)/, '');
  return (
    duplicateKey({ ...fields, number }) ??
    JSON.stringify(DOCUMENT_COLUMNS.map((column) => fields[column]))
  );
}

function inputFrom(row: CsvRow, profileId: string): DocumentInput {
  const fields = Object.fromEntries(DOCUMENT_COLUMNS.map((column) => [column, row[column]]));
  return { ...blankInput(profileId), ...fields, source: 'csv' };
}

function mergeRow(before: TravelDocument, row: CsvRow, now: Date): TravelDocument {
  // A doubtful value that went out in an export and came back has still not been checked.
  const reviewMarks = { ...before.reviewMarks };
  for (const column of DOCUMENT_COLUMNS) {
    if (row[column] !== before[column]) delete reviewMarks[column];
  }
  return mergedDocument(before, { ...inputFrom(row, before.profileId), reviewMarks }, now);
}

/** Works out what each row does to the wallet, and stores nothing. */
export function planImport(
  sources: Pick<Services, 'clock' | 'random'>,
  { documents, profiles, isPro }: Wallet,
  { contents, updatesExisting, fallbackProfileId }: ImportRequest,
): ImportPlan {
  const plan: ImportPlan = {
    added: [],
    updated: [],
    skipped: [...contents.skipped],
    newProfiles: [],
    newHolders: [],
    refusedProfiles: [],
    rowsNeedingPro: 0,
    differingDuplicates: 0,
  };
  const profileIds = new Map(profiles.map(({ id, name }) => [name.toLowerCase(), id]));
  const rules = documentFieldsSchemaOn(sources.clock.today());
  const people = knownPeople(documents);
  const known = new Map<string, Known>(
    documents.map((document, olderCount) => [
      identityOf(document),
      { document, isReadOnly: !hasRoom('documents', olderCount, isPro), line: null },
    ]),
  );

  function skip({ line }: CsvRow, reason: string): void {
    plan.skipped.push({ line, reason });
  }

  function skipWithoutPro(row: CsvRow, reason: string): void {
    plan.rowsNeedingPro += 1;
    skip(row, reason);
  }

  function makeProfile(name: string): string {
    if (!hasRoom('profiles', profiles.length + plan.newProfiles.length, isPro)) {
      plan.refusedProfiles.push(name);
      return fallbackProfileId;
    }
    const profile = newProfile(sources, { name, relation: 'other' });
    plan.newProfiles.push(profile);
    return profile.id;
  }

  function profileIdFor(name: string): string {
    if (name === '') return fallbackProfileId;
    const id = profileIds.get(name.toLowerCase()) ?? makeProfile(name);
    profileIds.set(name.toLowerCase(), id);
    return id;
  }

  function makeHolder(profileId: string): string {
    const id = sources.random.id();
    plan.newHolders.push({ id, profileId, eesFirstDate: null });
    return id;
  }

  function add(row: CsvRow): void {
    if (!hasRoom('documents', documents.length + plan.added.length, isPro)) {
      return skipWithoutPro(row, strings.row.pastCap(FREE_CAPS.documents));
    }
    const profileId = profileIdFor(row.profile);
    const holderId = people.suggestHolder(row, profileId) ?? makeHolder(profileId);
    const document = newDocument(sources, { ...inputFrom(row, profileId), holderId });
    people.add(document);
    plan.added.push({ line: row.line, document });
    known.set(identityOf(row), { document, isReadOnly: false, line: row.line });
  }

  function update(row: CsvRow, match: Known): void {
    const before = match.document;
    const document = mergeRow(before, row, sources.clock.now());
    const isSame = DOCUMENT_COLUMNS.every((column) => document[column] === before[column]);
    const repeats = match.line ? strings.row.sameAsLine(match.line) : strings.row.inWallet;
    if (isSame) return skip(row, repeats);
    if (match.isReadOnly) return skipWithoutPro(row, strings.row.readOnly);

    // A row that is sound alone can still clash with a date that the document keeps.
    const clash = brokenRule(document, rules);
    if (clash) return skip(row, clash);

    plan.differingDuplicates += 1;
    if (!updatesExisting) return skip(row, repeats);
    plan.updated.push({ line: row.line, document, before });
    match.document = document;
  }

  for (const row of contents.rows) {
    const match = known.get(identityOf(row));
    if (match) update(row, match);
    else add(row);
  }
  plan.skipped.sort((a, b) => a.line - b.line);
  return plan;
}

/** Each document that the plan adds or changes, as its last row leaves it. */
export function documentsToStore({ added, updated }: ImportPlan): TravelDocument[] {
  const byId = new Map([...added, ...updated].map(({ document }) => [document.id, document]));
  return [...byId.values()];
}
