import { checkDigit } from './checkDigit';

it.each([
  ['520727', '3'],
  ['AB2134<<<', '5'],
  ['D23145890734', '9'],
])('gives %s the check digit %s, as ICAO 9303 does', (text, digit) => {
  expect(checkDigit(text)).toBe(digit);
});
