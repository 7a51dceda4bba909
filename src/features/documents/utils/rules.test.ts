import { aDocument } from '@test/builders';

import {
  documentFieldsSchema,
  documentStatus,
  editedDocument,
  findDuplicate,
  holderName,
  suggestVisaKind,
} from '../headless';

const NOW = new Date(2027, 0, 8);
const VERIFIED = {
  nfcVerified: true,
  nfcVerifiedAt: '2027-01-01T10:00:00.000Z',
  chipPhotoPath: 'face',
};

it.each([
  ['2027-01-06', 'expired'],
  ['2027-01-07', 'expiring'],
  ['2027-07-06', 'expiring'],
  ['2027-07-07', 'valid'],
  [null, 'no_expiry'],
])('calls an expiry of %s "%s" on 7 January 2027', (expiryDate, status) => {
  expect(documentStatus(expiryDate, '2027-01-07')).toBe(status);
});

it.each([
  [{ givenNames: 'ANNE-MARIE', surname: "O'NEIL" }, "Anne-Marie O'Neil"],
  [{ givenNames: 'Piet', surname: 'van der Berg' }, 'Piet van der Berg'],
  [{ givenNames: '', surname: 'SUKARNI' }, 'Sukarni'],
])('shows %j as "%s"', (holder, name) => {
  expect(holderName(holder)).toBe(name);
});

it.each([
  ['D', true],
  ['Type D', true],
  ['D7', true],
  ['Long-stay', true],
  ['C', false],
  ['Diplomatic', false],
])('tells whether category "%s" is a long stay: %s', (visaCategory, isLong) => {
  expect(suggestVisaKind(visaCategory) === 'long').toBe(isLong);
});

it.each([
  [{ number: ' ' }, 'Enter the document number'],
  [{ surname: '', givenNames: '' }, 'Enter the holder’s name'],
  [{ issuingCountry: '' }, 'Pick a country'],
  [{ expiryDate: '2031-02-30' }, 'This is not a real date'],
  [{ expiryDate: '9999-01-01' }, 'Check the year'],
  [{ issueDate: '2032-01-01' }, 'The expiry date is before the issue date'],
])('refuses %j', (changes, message) => {
  expect(documentFieldsSchema.safeParse(aDocument(changes)).error.issues).toMatchObject([
    { message },
  ]);
});

describe('an edit', () => {
  it.each([{ number: 'X1' }, { birthDate: '1991-01-01' }, { expiryDate: '2032-01-01' }])(
    'of %j removes the chip verification',
    (changes) => {
      expect(editedDocument(aDocument(VERIFIED), changes, NOW)).toMatchObject({
        nfcVerified: false,
        nfcVerifiedAt: null,
        chipPhotoPath: null,
      });
    },
  );

  it('of a name keeps the chip verification', () => {
    expect(editedDocument(aDocument(VERIFIED), { surname: 'Raman' }, NOW)).toMatchObject(VERIFIED);
  });

  it('drops the visa fields of a document that is no visa', () => {
    const visa = aDocument({ type: 'visa', visaCategory: 'C', isSchengen: true });

    expect(editedDocument(visa, { type: 'other' }, NOW)).toMatchObject({
      visaCategory: null,
      isSchengen: false,
    });
  });

  it('accepts a suggested field without asking for a review', () => {
    const edited = editedDocument(aDocument(), { reviewMarks: { issueDate: 'suggested' } }, NOW);

    expect(edited.needsReview).toBe(false);
  });
});

describe('a duplicate', () => {
  const passport = aDocument({ number: 'AB123456' });

  it('has the same type, country and number, however spaced', () => {
    expect(findDuplicate([passport], aDocument({ number: 'ab 123-456' }))).toBe(passport);
  });

  it.each([{ type: 'visa' }, { issuingCountry: 'USA' }])('is not one with %j', (difference) => {
    expect(findDuplicate([passport], { ...passport, ...difference })).toBeUndefined();
  });

  it('is never found among documents without a number', () => {
    const unnumbered = aDocument({ type: 'other', number: '' });

    expect(findDuplicate([unnumbered], unnumbered)).toBeUndefined();
  });
});
