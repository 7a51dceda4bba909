import type { Version6Wallet } from './version6';

const CREATED_AT = '2026-06-01T12:00:00.000Z';

const TOM = { surname: 'BECKER', givenNames: 'TOM', birthDate: '1984-02-17' };
const ANNA = { surname: 'Müller', givenNames: 'Anna Katharina', birthDate: '1986-03-11' };
const LEA = { surname: 'BECKER', givenNames: 'LEA', birthDate: '2016-09-30' };
const MIA = { ...LEA, givenNames: 'MIA' };
const VISA = {
  type: 'visa',
  issuingCountry: 'FRA',
  visaCategory: 'C',
  entries: 'multiple',
  isSchengen: 1,
};
const VISA_FREE = { ...VISA, visaCategory: 'Visa-free', expiryDate: null };

export function aProfileRow(id: string, changes = {}) {
  return { id, name: 'Me', relation: 'self', createdAt: CREATED_AT, ...changes };
}

/** Tom's Canadian passport in the profile `me`, with its id for a number. */
export function aDocumentRow(id: string, changes = {}) {
  return {
    ...TOM,
    id,
    profileId: 'me',
    type: 'passport',
    number: id.toUpperCase(),
    nationality: 'CAN',
    issuingCountry: 'CAN',
    expiryDate: '2031-11-09',
    isSchengen: 0,
    images: '[]',
    extra: '{}',
    source: 'manual',
    needsReview: 0,
    reviewMarks: '{}',
    nfcVerified: 0,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...changes,
  };
}

export function aVisitRow(documentId: string, entryDate: string, exitDate: string | null) {
  return { id: `${documentId} ${entryDate}`, documentId, entryDate, exitDate, note: '' };
}

export function aPlanRow(id: string, changes = {}) {
  return {
    id,
    profileId: 'me',
    kind: 'renewal',
    title: id,
    notes: '',
    status: 'open',
    createdAt: CREATED_AT,
    ...changes,
  };
}

/** A family as the first release let one build up: four people in one profile, and one in another. */
export const UNTIDY_WALLET: Version6Wallet = {
  files: ['tomPhoto', 'stampPhoto', 'ticket'],
  tables: {
    profiles: [aProfileRow('me'), aProfileRow('gran', { name: 'Gran', relation: 'other' })],
    documents: [
      aDocumentRow('tom', { images: '["tomPhoto"]' }),
      aDocumentRow('tomOld', { expiryDate: '2026-05-01', replacedById: 'tom' }),
      aDocumentRow('tomLicence', { type: 'driver_licence', birthDate: null }),
      aDocumentRow('tomSpain', {
        ...VISA_FREE,
        number: 'TOM',
        issuingCountry: 'ESP',
        eesFirstDate: '2026-08-01',
        images: '["stampPhoto"]',
        extra: '{"Note":"Stamped in Madrid"}',
      }),
      aDocumentRow('anna', { ...ANNA, nationality: 'IND', issuingCountry: 'IND' }),
      aDocumentRow('annaVisa', {
        ...ANNA,
        ...VISA,
        surname: 'MUELLER',
        givenNames: 'ANNA KATHARINA',
        nationality: 'IND',
        eesFirstDate: '2026-10-12',
      }),
      aDocumentRow('lea', LEA),
      aDocumentRow('mia', MIA),
      aDocumentRow('miaJapan', {
        ...MIA,
        ...VISA_FREE,
        number: 'MIA',
        issuingCountry: 'JPN',
        isSchengen: 0,
      }),
      aDocumentRow('nameless', { type: 'other', surname: '', givenNames: '', birthDate: null }),
      // The passport that it was made from has been deleted.
      aDocumentRow('granItaly', {
        ...VISA_FREE,
        profileId: 'gran',
        givenNames: 'EDITH',
        birthDate: null,
        number: 'GONE',
        issuingCountry: 'ITA',
      }),
    ],
    visits: [
      aVisitRow('tomSpain', '2026-08-01', '2026-08-20'),
      aVisitRow('annaVisa', '2026-10-12', '2026-12-30'),
      aVisitRow('miaJapan', '2026-04-02', '2026-04-16'),
      aVisitRow('granItaly', '2026-12-28', null),
    ],
    stayRules: [
      { documentId: 'tomSpain', maxDays: 90, windowDays: 180 },
      { documentId: 'miaJapan', maxDays: 180, windowDays: 365 },
    ],
    plans: [
      aPlanRow('etias', { documentId: 'tomSpain', remindAt: '2027-01-20T09:00:00.000Z' }),
      aPlanRow('oldRenewal', { documentId: 'tomOld' }),
    ],
    planSteps: [{ id: 'apply', planId: 'etias', text: 'Apply online', done: 0, order: 0 }],
    attachments: [
      {
        id: 'ticket',
        planId: 'etias',
        name: 'Ticket.txt',
        path: 'ticket',
        mime: 'text/plain',
        sizeBytes: 6,
      },
    ],
  },
};
