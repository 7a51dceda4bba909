import type { TravelDocument } from '@/features/documents/headless';
import type { Profile } from '@/features/profiles/headless';

import { writeTable } from '../table/writeTable';

export const DOCUMENT_TEMPLATE = [
  'type',
  'number',
  'surname',
  'givenNames',
  'nationality',
  'issuingCountry',
  'birthDate',
  'issueDate',
  'expiryDate',
  'profile',
] as const;

const COLUMNS = [
  ...DOCUMENT_TEMPLATE,
  'sex',
  'documentTitle',
  'visaCategory',
  'visaKind',
  'entries',
  'daysAllowed',
  'validFrom',
  'isSchengen',
  'isElectronic',
  'lostOn',
  'passportEndedOn',
  'replacedById',
  'inPassportId',
  'stampfoldId',
] as const;

// Not true and false, which a spreadsheet saves again in its own language.
function visaFlag(document: TravelDocument, flag: 'isSchengen' | 'isElectronic'): string {
  if (document.type !== 'visa') return '';
  return document[flag] ? 'yes' : 'no';
}

export function writeDocumentsCsv(documents: TravelDocument[], profiles: Profile[]): Uint8Array {
  const profileNames = new Map(profiles.map(({ id, name }) => [id, name]));
  const rows = documents.map((document) => ({
    ...document,
    profile: profileNames.get(document.profileId),
    documentTitle: document.title,
    isSchengen: visaFlag(document, 'isSchengen'),
    isElectronic: visaFlag(document, 'isElectronic'),
    inPassportId: document.passportId,
    stampfoldId: document.id,
  }));
  return writeTable(COLUMNS, rows);
}
