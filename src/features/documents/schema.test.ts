import { aDocument } from '@test/builders';

import { documentFieldsSchema } from './schema';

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
