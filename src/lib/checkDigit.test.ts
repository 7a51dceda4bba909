import { checkDigit, checkHolds } from './checkDigit';

it.each([
  ['520727', '3'],
  ['AB2134<<<', '5'],
  ['D23145890734', '9'],
])('gives %s the check digit %s, as ICAO 9303 does', (text, digit) => {
  expect(checkDigit(text)).toBe(digit);
});

it.each(['5207273', '<<<<<<0', '<<<<<<<'])('finds that the check of %s holds', (text) => {
  expect(checkHolds(text)).toBe(true);
});

it.each(['5207274', '520724<'])('finds that the check of %s fails', (text) => {
  expect(checkHolds(text)).toBe(false);
});
