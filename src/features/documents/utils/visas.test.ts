import { suggestVisaKind } from './visas';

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
