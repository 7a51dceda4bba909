import { SHAREABLE_FIELDS } from '@/features/sharing/contract';

import { sharePage } from './sharePage';

const NOW = new Date('2027-01-07T21:05:00Z');

function pageOf(fields, expiresAt = '2027-01-08T21:05:00Z') {
  return sharePage({ fields, expiresAt: new Date(expiresAt) }, NOW);
}

const inEveryField = (text) => Object.fromEntries(SHAREABLE_FIELDS.map((field) => [field, text]));

it.each([
  [{ nationality: 'CAN' }, 'Canada'],
  [{ expiryDate: '2031-11-09' }, '9 Nov 2031'],
  [{ type: 'id_card' }, 'ID card'],
  [{ expiryDate: '2031-02-30' }, '2031-02-30'],
  [{ nationality: 'Atlantis' }, 'Atlantis'],
  [{ type: 'constructor' }, 'constructor'],
])('shows %j as "%s"', (fields, shown) => {
  expect(pageOf(fields)).toContain(`>${shown}</dd>`);
});

it('has a row only for a field with a value', () => {
  expect(pageOf({ number: 'AB123456', surname: ' ' }).match(/<dd/g)).toHaveLength(1);
});

it('shows markup in any field as text', () => {
  const page = pageOf(inEveryField('<script>"'));

  expect(page).not.toContain('<script');
  expect(page).toContain('&lt;script&gt;&quot;');
});

it('keeps the holder out of the head, which link previews read', () => {
  expect(pageOf({ surname: 'Tremblay' }).split('<body>')[0]).not.toContain('Tremblay');
});

it.each([
  ['2027-01-07T21:05:20Z', '1 minute'],
  ['2027-01-07T22:35:00Z', '90 minutes'],
  ['2027-01-08T20:25:00Z', '23 hours'],
  ['2027-01-08T20:55:00Z', '24 hours'],
  ['2027-01-09T09:05:00Z', '36 hours'],
  ['2027-01-14T21:05:00Z', '7 days'],
])('says that a link until %s ends in %s', (expiresAt, left) => {
  expect(pageOf({ number: 'AB123456' }, expiresAt)).toContain(`This link ends in <span>${left}<`);
});

it('gives the end in UTC', () => {
  const page = pageOf({ number: 'AB123456' }, '2027-01-09T01:30:00+02:00');

  expect(page).toContain('8 Jan 2027, 23:30 UTC');
});

it('stays under 15 KB with 200 letters in every field', () => {
  expect(Buffer.byteLength(pageOf(inEveryField('é'.repeat(200))))).toBeLessThan(15_000);
});
