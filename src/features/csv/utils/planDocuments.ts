import {
  documentFieldsSchemaOn,
  holderName,
  newDocument,
  type TravelDocument,
} from '@/features/documents/headless';
import { FREE_CAPS, hasRoom } from '@/features/subscription/headless';
import type { Services } from '@/lib/services';

import { reasons } from '../reasons';
import type { DocumentRow, DocumentsPlan, DocumentsRequest, Wallet } from '../types';
import { inputFrom, type Links, listChanges, mergeRow, withLife } from './applyRow';
import { DOCUMENT_LAYOUT } from './documentLayout';
import { isVisaFreeStay, passportNumbers } from './documentNumbers';
import { type Known, knownDocuments, namesSomeoneElse } from './knownDocuments';
import { planOwners } from './planOwners';
import { byLine } from '../table/readTable';
import { brokenRule } from '../table/rowCells';

/** Only an export says which passport an electronic visa ends with. */
function lacksItsPassport({ isElectronic, stampfoldId }: DocumentRow): boolean {
  return isElectronic && !stampfoldId;
}

/** Works out what each row does to the wallet, and stores nothing. */
export function planDocuments(
  sources: Pick<Services, 'clock' | 'random'>,
  wallet: Wallet,
  { contents, updatesExisting, fallbackProfileId }: DocumentsRequest,
): DocumentsPlan {
  const { documents, isPro } = wallet;
  const owners = planOwners(sources, wallet, fallbackProfileId);
  const plan: DocumentsPlan = {
    ...owners.planned,
    added: [],
    updated: [],
    skipped: [...contents.skipped],
    rowsNeedingPro: 0,
    differingDuplicates: 0,
  };
  const rules = documentFieldsSchemaOn(sources.clock.today());
  const known = knownDocuments(documents, isPro);
  const storedPassports = passportNumbers(documents);
  // Reversed, so that a row wins over a copy of it further down.
  const exportedRows = new Map([...contents.rows].reverse().map((row) => [row.stampfoldId, row]));
  const begun = new Set<DocumentRow>();
  const placed = new Map<DocumentRow, Known>();

  function skip({ line }: DocumentRow, reason: string): void {
    plan.skipped.push({ line, reason });
  }

  function skipWithoutPro(row: DocumentRow, reason: string): void {
    plan.rowsNeedingPro += 1;
    skip(row, reason);
  }

  /** Plans the row that another names first, so that it is also stored first. */
  function documentFor(stampfoldId: string): TravelDocument | undefined {
    const row = stampfoldId && exportedRows.get(stampfoldId);
    if (!row) return undefined;
    planRow(row);
    return placed.get(row)?.document;
  }

  function add(row: DocumentRow, { replacement, passport }: Links): void {
    if (isVisaFreeStay(row, storedPassports)) return skip(row, reasons.document.visaFree);
    if (!hasRoom('documents', documents.length + plan.added.length, isPro)) {
      return skipWithoutPro(row, reasons.document.pastCap(FREE_CAPS.documents));
    }
    // Without the document that ended it, it would come back into use.
    if (row.replacedById && !replacement) return skip(row, reasons.document.noReplacement);
    if (row.inPassportId && !passport) return skip(row, reasons.document.noPassport);

    const { profileId, holderId } = owners.ownerOf(row, replacement ?? passport);
    const likely = lacksItsPassport(row)
      ? owners.likelyPassport(holderId, row.issueDate)
      : undefined;
    const blank = newDocument(sources, { ...inputFrom(row, profileId), holderId });
    const document = withLife(blank, row, { replacement, passport: passport ?? likely });
    const added = { document, isReadOnly: false, line: row.line, stampfoldId: row.stampfoldId };
    owners.add(document);
    known.add(added);
    placed.set(row, added);
    plan.added.push({ line: row.line, document });
  }

  function update(row: DocumentRow, match: Known, links: Links): void {
    const before = match.document;
    if (namesSomeoneElse(row, match)) {
      return skip(row, reasons.document.numberTaken(holderName(before)));
    }
    placed.set(row, match);
    match.stampfoldId ||= row.stampfoldId;

    // A circle of replaced documents would leave none of them reminding.
    const isCircle = links.replacement && known.leadsTo(links.replacement, before);
    const merged = mergeRow(before, row, sources.clock.now());
    const document = withLife(merged, row, isCircle ? { passport: links.passport } : links);
    const repeats = match.line
      ? reasons.document.sameAsLine(match.line)
      : reasons.document.inWallet;
    if (listChanges(before, document).length === 0) return skip(row, repeats);
    if (match.isReadOnly) return skipWithoutPro(row, reasons.document.readOnly);

    // A row that is sound alone can still clash with a date that the document keeps.
    const clash = brokenRule(rules, document, DOCUMENT_LAYOUT.columns);
    if (clash) return skip(row, clash);

    plan.differingDuplicates += 1;
    if (!updatesExisting) return skip(row, repeats);
    plan.updated.push({ line: row.line, document, before });
    match.document = document;
  }

  function planRow(row: DocumentRow): void {
    if (begun.has(row)) return;
    begun.add(row);

    const links = {
      replacement: documentFor(row.replacedById),
      passport: documentFor(row.inPassportId),
    };
    const match = known.find(row);
    if (match) update(row, match, links);
    else add(row, links);
  }

  // An electronic visa waits for its holder's passports, wherever the file has them.
  contents.rows.filter((row) => !lacksItsPassport(row)).forEach(planRow);
  contents.rows.filter(lacksItsPassport).forEach(planRow);
  plan.skipped.sort(byLine);
  return plan;
}

/** Each document that the plan adds or changes, as its last row leaves it. */
export function documentsToStore({ added, updated }: DocumentsPlan): TravelDocument[] {
  const byId = new Map([...added, ...updated].map(({ document }) => [document.id, document]));
  return [...byId.values()];
}
