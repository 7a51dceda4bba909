import { filesOf, HOLDER } from '@test/chip/passport';

import { compareWithRecord } from './compareWithRecord';

function compare(onChip, recorded) {
  return compareWithRecord(filesOf({}, onChip).dataGroups[1], { ...HOLDER, ...recorded });
}

it('matches a number typed with spaces and in lower case', () => {
  expect(compare({}, { number: 'l898 902 c3' })).toEqual({ mismatches: [], namesDiffer: false });
});

it.each([
  ['number', 'L898902C4'],
  ['birthDate', '740813'],
  ['expiryDate', '330415'],
])('reports another %s', (field, value) => {
  expect(compare({}, { [field]: value }).mismatches).toEqual([field]);
});

it.each([
  ['Müller', 'MUELLER'],
  ['Müller', 'MULLER'],
  ["O'Connor-Núñez", 'OCONNOR NUNEZ'],
  ['Søgaard', 'SOEGAARD'],
  ['Wałęsa', 'WALESA'],
])('takes %s and %s as one name', (recorded, onChip) => {
  expect(compare({ surname: onChip }, { surname: recorded }).namesDiffer).toBe(false);
});

it.each([
  { surname: 'ERIKSS0N' },
  { surname: 'ERIKSSON 1' },
  { givenNames: 'ANNA' },
  { givenNames: 'ANNA MARIA KK' },
  { surname: 'ERIKSSON ANNA', givenNames: 'MARIA' },
])('reports that the names differ from %j', (recorded) => {
  expect(compare({}, recorded).namesDiffer).toBe(true);
});

it('does not report a long name that the MRZ cuts short', () => {
  const names = { givenNames: 'ANNA MARIA KRISTINA ELISABETH CHARLOTTA' };

  expect(compare(names, names).namesDiffer).toBe(false);
});
