import { TODAY, zoneLines } from '@test/mrz/zones';

import { parseMrz } from './parseMrz';

function aVisa(code, ending, changes = {}) {
  const lines = zoneLines(
    'MRV-B',
    { issuingCountry: 'ITA', expiryDate: '2027-02-20', ...changes },
    ending,
  );
  return parseMrz([code + lines[0].slice(2), lines[1]], TODAY).fields;
}

it('reads a short-stay visa’s entries, days allowed and first day', () => {
  expect(aVisa('VC', '<1301220')).toMatchObject({
    isSchengen: true,
    visaCategory: 'C',
    visaKind: 'short',
    entries: 'single',
    daysAllowed: 30,
    validFrom: '2026-12-20',
  });
});

it('takes a D visa for a long stay, with no days allowed', () => {
  expect(aVisa('VD', '<M<<0901')).toMatchObject({ visaKind: 'long', daysAllowed: null });
});

it('does not start a visa of several years more than six months from today', () => {
  expect(aVisa('VC', '<M901115', { expiryDate: '2029-11-14' }).validFrom).toBe('2026-11-15');
});

it('reads nothing into the optional data of another country’s visa', () => {
  expect(aVisa('VC', '<1301220', { issuingCountry: 'JPN' })).toMatchObject({
    isSchengen: false,
    daysAllowed: null,
    validFrom: null,
  });
});
