import fc from 'fast-check';

import { DOCUMENT_TYPES } from '@/features/documents/headless';
import { COUNTRIES } from '@/lib/countries';
import { aDocument, aProfile } from '@test/builders';

import { readDocumentsCsv } from './readDocumentsCsv';
import { writeDocumentsCsv } from './writeDocumentsCsv';

function exported(fields = {}, profileName = 'Maya') {
  const profile = aProfile({ name: profileName });
  return writeDocumentsCsv([aDocument({ ...fields, profileId: profile.id })], [profile]);
}

it('starts with the byte-order mark that Excel needs, and the ten main columns', () => {
  expect(Buffer.from(exported()).toString()).toMatch(
    /^\ufefftype,number,surname,givenNames,nationality,issuingCountry,birthDate,issueDate,expiryDate,profile,/,
  );
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])(
  'keeps %j from running as a formula',
  (surname) => {
    expect(Buffer.from(exported({ surname })).toString()).toContain(`,"'${surname}",`);
  },
);

it('gives the same values back on import', () => {
  const text = fc
    .string({ unit: fc.constantFrom(...`aZé胡 ,;|"'=+-@?`), minLength: 1 })
    .filter((value) => value === value.trim());
  const country = fc.constantFrom(...COUNTRIES.map(({ code }) => code));
  const anyFields = fc.record({
    type: fc.constantFrom(...DOCUMENT_TYPES),
    number: text,
    surname: text,
    givenNames: fc.oneof(text, fc.constant('')),
    nationality: fc.oneof(country, fc.constant('')),
    issuingCountry: country,
    birthDate: fc.constantFrom(null, '1990-04-03'),
    expiryDate: fc.constantFrom(null, '2031-03-04'),
  });

  fc.assert(
    fc.property(anyFields, text, (fields, profile) => {
      expect(readDocumentsCsv(exported(fields, profile), '2027-01-07').rows).toMatchObject([
        { ...fields, profile },
      ]);
    }),
    { numRuns: 1000 },
  );
});
