import { TODAY, typedSide } from '@test/cases/smartfill/typedCard';

import { extractFields } from './extractFields';

function read(...pages: string[]) {
  return extractFields(
    pages.map((page) => typedSide(page)),
    TODAY,
  );
}

it('reads an e-visa whose values stand beside their labels', () => {
  const { fields } = read(`
    Republic of Kenya
    Electronic Visa
    Visa number            KE7734021
    Visa type              Tourist
    Date of issue          20/01/2026
    Valid from             10/02/2027
    Valid until            08/08/2027
    Number of entries      Multiple Entry
    Duration of stay       90 days
    Surname                MORALES RUIZ
    Given name(s)          ANA SOFIA
    Nationality            Mexico
    Passport number        G12345678
    Passport expiry date   15/06/2031`);

  expect(fields).toEqual({
    type: 'visa',
    isElectronic: true,
    issuingCountry: 'KEN',
    number: 'KE7734021',
    visaCategory: 'Tourist',
    issueDate: '2026-01-20',
    validFrom: '2027-02-10',
    expiryDate: '2027-08-08',
    entries: 'multiple',
    daysAllowed: 90,
    surname: 'MORALES RUIZ',
    givenNames: 'ANA SOFIA',
    nationality: 'MEX',
  });
});

describe('an ESTA, which lists the passport too', () => {
  const ESTA = `
    Electronic System for Travel Authorization
    Family Name        Application Number    Expiration Date
    WRIGHT             2K7R4M9X1B3C5D8E      November 5, 2028

    Passport Number    Issuing Country       Expiration Date
    533380006          UNITED KINGDOM        June 2, 2032`;

  it('has its own number and issuer', () => {
    expect(read(ESTA).fields).toMatchObject({ number: '2K7R4M9X1B3C5D8E', issuingCountry: 'USA' });
  });

  it('has the first of the two expiry dates, marked', () => {
    const { fields, unsureFields } = read(ESTA);

    expect(fields.expiryDate).toBe('2028-11-05');
    expect(unsureFields).toContain('expiryDate');
  });
});

it('reads labels and dates that wrap in a table’s narrow columns', () => {
  const { fields } = read(`
    ESTA
    Application        Expiry
    Number             Date
    2R8T44K19X7B3L05   Nov 18,
                       2028`);

  expect(fields).toMatchObject({ number: '2R8T44K19X7B3L05', expiryDate: '2028-11-18' });
});

it('leaves a visa’s number empty rather than take the passport’s', () => {
  expect(read('e-Visa\nDocument number: G12345678').fields.number).toBeUndefined();
});

it('reads the dates in a sentence', () => {
  const { fields } = read(
    'ETA\nYour ETA is valid from 4 January 2027 until 4 January 2029 and is linked to your passport.',
  );

  expect(fields).toMatchObject({ validFrom: '2027-01-04', expiryDate: '2029-01-04' });
});

it('takes no name from a sentence about one', () => {
  const { fields } = read(
    'e-Visa\nYou must travel on a passport that has the same name\nImportant Notes',
  );

  expect(fields.surname).toBeUndefined();
});

it('does not turn a stay in months into days', () => {
  expect(read('e-Visa\nLength of stay: 3 months').fields.daysAllowed).toBeUndefined();
});

it('reads an insurance letter across its three pages', () => {
  const { fields } = read(
    'Travel Insurance Certificate\nPolicy number: TRV-0045678',
    'Insured person: THOMPSON, Sarah',
    'Period of insurance: 01/01/2027 to 31/12/2027',
  );

  expect(fields).toEqual({
    type: 'other',
    title: 'Travel insurance',
    number: 'TRV-0045678',
    surname: 'THOMPSON',
    givenNames: 'Sarah',
    issueDate: '2027-01-01',
    expiryDate: '2027-12-31',
  });
});

it('marks an expiry date on which two pages differ', () => {
  const { unsureFields } = read('e-Visa\nExpiry date: 2 June 2032', 'Valid until: 5 May 2028');

  expect(unsureFields).toEqual(['expiryDate']);
});

it.each(['11 December\n2028.', '11\nDecember 2028.'])(
  'reads a date at which a sentence wraps, as in %j',
  (date) => {
    const { fields } = read(
      `ETA\nYou can travel as often as you like, and your ETA expires on ${date}`,
    );

    expect(fields.expiryDate).toBe('2028-12-11');
  },
);

it('guesses the bare number in a visa’s section, not the one in the passport’s', () => {
  const { fields } = read(
    'e-Visa\nPassport details\nNumber: A18840327\nVisa details\nNumber: ETV8830217',
  );

  expect(fields.number).toBe('ETV8830217');
});

it('marks a document number on an insurance letter, as it may be the holder’s', () => {
  expect(read('Seguro de viaje\nDNI: 50881273K').unsureFields).toEqual(['number']);
});

it('guesses the sooner of two pages’ expiry dates, though only the later is clear', () => {
  const reading = read(
    'e-Visa\nPassport no: 533380006\nValid until: 8 May 2028',
    'Date of expiry: 19 March 2032',
  );

  expect(reading).toMatchObject({
    fields: { expiryDate: '2028-05-08' },
    unsureFields: ['expiryDate'],
  });
});

it('is not sure of a date under a sentence that has ended', () => {
  const { unsureFields } = read(
    'ETA\nYou can travel as often as you like until your ETA expires.\n8 May 2026',
  );

  expect(unsureFields).toEqual(['expiryDate']);
});
