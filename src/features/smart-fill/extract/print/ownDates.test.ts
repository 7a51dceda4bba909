import { readTypedCard } from '@test/cases/smartfill/typedCard';

it.each([
  [
    'in a sentence',
    'ETA\nYour ETA is valid from 8 May 2026 to 8 May 2028.\nIt is linked to your passport, which expires on 19 March 2032.',
  ],
  ['in a permit’s remarks', 'AUFENTHALTSTITEL\nGültig bis 08.05.2028\nPASS GÜLTIG BIS 19.03.2032'],
])('is sure of a document’s expiry when the passport’s stands %s', (_where, layout) => {
  const { fields, unsureFields } = readTypedCard(layout);

  expect(fields.expiryDate).toBe('2028-05-08');
  expect(unsureFields).not.toContain('expiryDate');
});

it.each([
  [
    'in a section before its own',
    'e-Visa\nPassport details\nExpiry date: 19 March 2032\nVisa details\nExpiry date: 8 May 2028',
  ],
  [
    'after the passport’s number',
    'e-Visa\nPassport no: 533380006\nExpiry date: 19 March 2032\nValid from: 8 May 2026\nValid until: 8 May 2028',
  ],
])('guesses a document’s own expiry when the passport’s stands %s', (_where, layout) => {
  const { fields, unsureFields } = readTypedCard(layout);

  expect(fields.expiryDate).toBe('2028-05-08');
  expect(unsureFields).toContain('expiryDate');
});

it.each([
  'Policy no: TR1234567',
  'Valid from: 8 May 2026',
  'Entries: Multiple',
  'Length of stay: 30 days',
])('is sure of the only expiry date once "%s" has ended the passport’s details', (row) => {
  const { unsureFields } = readTypedCard(
    `e-Visa\nPassport no: 533380006\n${row}\nExpiry date: 8 May 2028`,
  );

  expect(unsureFields).toEqual([]);
});

it('marks an expiry date under a row that names both documents', () => {
  const { unsureFields } = readTypedCard(`
    e-Visa
    Passport no: 533380006        Visa no: EV1234567
    Expiry date: 19 March 2032    Entries: Multiple`);

  expect(unsureFields).toEqual(['expiryDate']);
});

it('marks the only dates of a visa when they may be the passport’s', () => {
  const { unsureFields } = readTypedCard(
    'e-Visa\nPassport no: 533380006\nDate of issue: 19 March 2022\nDate of expiry: 19 March 2032',
  );

  expect(unsureFields).toEqual(['issueDate', 'expiryDate']);
});

it('guesses the earlier of two expiry dates that both follow the passport’s number', () => {
  const reading = readTypedCard(
    'e-Visa\nPassport no: 533380006\nExpiry date: 19 March 2032\nValid until: 8 May 2028',
  );

  expect(reading).toMatchObject({
    fields: { expiryDate: '2028-05-08' },
    unsureFields: ['expiryDate'],
  });
});

it('marks a visa that seems to outlast the passport', () => {
  const { unsureFields } = readTypedCard(
    'e-Visa\nExpiry date: 19 March 2032\nIt is linked to your passport and is valid until 8 May 2028.',
  );

  expect(unsureFields).toEqual(['expiryDate']);
});

it('marks an expiry date that is not the end of the period of validity', () => {
  const { unsureFields } = readTypedCard(
    'e-Visa\nPassport no: 533380006\nValidity: 8 May 2026 - 8 May 2028\nEntries: Multiple\nExpiry date: 19 March 2032',
  );

  expect(unsureFields).toEqual(['expiryDate']);
});

it('marks a date from a sentence that does not name the document', () => {
  const { unsureFields } = readTypedCard(
    'Travel insurance\nYou may cancel for a full refund until 16 May 2027.',
  );

  expect(unsureFields).toEqual(['expiryDate']);
});

it('guesses the end of a range without a label, rather than the passport’s expiry', () => {
  const reading = readTypedCard(
    'Assurance voyage\nPasseport valable jusqu’au 17/09/2029\nSéjour du 2 mai 2027 au 9 mai 2027',
  );

  expect(reading.fields.expiryDate).toBe('2027-05-09');
  expect(reading.unsureFields).toContain('expiryDate');
});
