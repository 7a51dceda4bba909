import { countryName, findCountryCode } from '.';

it.each([
  ['CAN', 'Canada'],
  ['USA', 'United States'],
  ['RKS', 'Kosovo'],
  ['XXA', 'Stateless'],
])('names %s "%s"', (code, name) => {
  expect(countryName(code)).toBe(name);
});

it.each([
  ['Canada', 'CAN'],
  ['ca', 'CAN'],
  ['Canadian', 'CAN'],
  ['American', 'USA'],
  ['British', 'GBR'],
  ['U.K.', 'GBR'],
  ["cote d'ivoire", 'CIV'],
  ['D<<', 'DEU'],
  ['XXK', 'RKS'],
])('reads "%s" as %s', (text, code) => {
  expect(findCountryCode(text)).toBe(code);
});

it('finds no country in other text', () => {
  expect(findCountryCode('Atlantis')).toBeNull();
});

it('does not choose between two countries of one name', () => {
  expect(findCountryCode('Congo')).toBeNull();
});
