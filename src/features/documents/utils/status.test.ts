import { documentStatus } from './status';

it.each([
  ['2027-01-06', 'expired'],
  ['2027-01-07', 'expiring'],
  ['2027-07-06', 'expiring'],
  ['2027-07-07', 'valid'],
  [null, 'no_expiry'],
])('calls an expiry of %s "%s" on 7 January 2027', (expiryDate, status) => {
  expect(documentStatus(expiryDate, '2027-01-07')).toBe(status);
});
