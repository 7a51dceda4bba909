import type { Services } from '@/lib/services';

import type { DocumentFields, DocumentInput, TravelDocument } from '../types';

export const BLANK_FIELDS: DocumentFields = {
  type: 'passport',
  number: '',
  surname: '',
  givenNames: '',
  nationality: '',
  issuingCountry: '',
  birthDate: null,
  sex: null,
  issueDate: null,
  expiryDate: null,
  visaCategory: null,
  entries: null,
  isSchengen: false,
};

const NOT_VERIFIED = { nfcVerified: false, nfcVerifiedAt: null, chipPhotoPath: null };
const NOT_A_VISA = { visaCategory: null, entries: null, isSchengen: false };

export function blankInput(profileId: string): DocumentInput {
  return {
    ...BLANK_FIELDS,
    profileId,
    mrzRaw: null,
    images: [],
    extra: {},
    source: 'manual',
    reviewMarks: {},
  };
}

/** Sets the fields that follow from the others. */
function settle(document: TravelDocument): TravelDocument {
  // Saving accepts a suggestion. A failed or unsure field waits for an edit or a confirmation.
  const marks = Object.entries(document.reviewMarks).filter(([, mark]) => mark !== 'suggested');
  return {
    ...document,
    visaCategory: document.visaCategory || null,
    ...(document.type === 'visa' ? {} : NOT_A_VISA),
    reviewMarks: Object.fromEntries(marks),
    needsReview: marks.length > 0,
  };
}

export function newDocument(
  { clock, random }: Pick<Services, 'clock' | 'random'>,
  input: DocumentInput,
): TravelDocument {
  const now = clock.now().toISOString();
  return settle({
    ...input,
    ...NOT_VERIFIED,
    id: random.id(),
    eesFirstDate: null,
    needsReview: false,
    replacedById: null,
    createdAt: now,
    updatedAt: now,
  });
}

/** A chip read vouches only for the number and the dates that opened the chip. */
export function losesVerification(document: TravelDocument, changed: DocumentFields): boolean {
  return (
    document.nfcVerified &&
    (changed.number !== document.number ||
      changed.birthDate !== document.birthDate ||
      changed.expiryDate !== document.expiryDate)
  );
}

export function editedDocument(
  document: TravelDocument,
  changes: Partial<DocumentInput>,
  now: Date,
): TravelDocument {
  const edited = settle({ ...document, ...changes, updatedAt: now.toISOString() });
  return losesVerification(document, edited) ? { ...edited, ...NOT_VERIFIED } : edited;
}
