import type { Services } from '@/lib/services';

import type { DocumentChanges, DocumentFields, DocumentInput, TravelDocument } from '../types';
import { suggestVisaKind } from './visas';

const NO_VISA_FIELDS = {
  visaCategory: null,
  entries: null,
  visaKind: null,
  daysAllowed: null,
  validFrom: null,
  isSchengen: false,
  isElectronic: false,
};

export const BLANK_FIELDS: DocumentFields = {
  type: 'passport',
  title: null,
  number: '',
  surname: '',
  givenNames: '',
  nationality: '',
  issuingCountry: '',
  birthDate: null,
  sex: null,
  issueDate: null,
  expiryDate: null,
  ...NO_VISA_FIELDS,
};

const NOT_VERIFIED = { nfcVerified: false, nfcVerifiedAt: null, chipPhotoPath: null };
const NOT_A_VISA = { ...NO_VISA_FIELDS, passportId: null, passportEndedOn: null };

export function blankInput(profileId: string): DocumentInput {
  return {
    ...BLANK_FIELDS,
    profileId,
    holderId: null,
    passportId: null,
    mrzRaw: null,
    images: [],
    attachments: [],
    extra: {},
    source: 'manual',
    reviewMarks: {},
  };
}

function withDerivedFields(document: TravelDocument): TravelDocument {
  // Saving accepts a suggestion. A failed or unsure field waits for an edit or a confirmation.
  const marks = Object.entries(document.reviewMarks).filter(([, mark]) => mark !== 'suggested');
  return {
    ...document,
    title: (document.type === 'other' && document.title) || null,
    visaCategory: document.visaCategory || null,
    visaKind: document.visaKind ?? suggestVisaKind(document.visaCategory),
    passportEndedOn:
      document.isElectronic && !document.passportId ? document.passportEndedOn : null,
    ...(document.type === 'visa' ? {} : NOT_A_VISA),
    reviewMarks: Object.fromEntries(marks),
    needsReview: marks.length > 0,
  };
}

export function newDocument(
  { clock, random }: Pick<Services, 'clock' | 'random'>,
  input: DocumentInput & Pick<TravelDocument, 'holderId'>,
): TravelDocument {
  const now = clock.now().toISOString();
  return withDerivedFields({
    needsReview: false,
    ...input,
    ...NOT_VERIFIED,
    id: random.id(),
    replacedById: null,
    lostOn: null,
    passportEndedOn: null,
    createdAt: now,
    updatedAt: now,
  });
}

/** A chip read vouches only for the number and the dates that opened the chip. */
export function losesVerification(document: TravelDocument, changed: DocumentFields): boolean {
  return (
    document.nfcVerified &&
    (changed.number.toUpperCase() !== document.number.toUpperCase() ||
      changed.birthDate !== document.birthDate ||
      changed.expiryDate !== document.expiryDate)
  );
}

/** It keeps its holder and profile, which only `moveDocument` changes. */
export function editedDocument(
  document: TravelDocument,
  changes: DocumentChanges,
  now: Date,
): TravelDocument {
  const { holderId, profileId } = document;
  const updatedAt = now.toISOString();
  const edited = withDerivedFields({ ...document, ...changes, holderId, profileId, updatedAt });
  return losesVerification(document, edited) ? { ...edited, ...NOT_VERIFIED } : edited;
}
