import { countryName, findCountryCode, searchCountries } from '.';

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

it.each([
  ['indi', 'India'],
  ['indian', 'India'],
  ['brit', 'United Kingdom'],
  ['amer', 'United States'],
  ['fren', 'France'],
  ['holland', 'Netherlands'],
  ['korea', 'South Korea'],
  ['uk', 'United Kingdom'],
  ['niger', 'Niger'],
  ['virgin', 'British Virgin Islands'],
])('offers first, for "%s", %s', (text, name) => {
  expect(searchCountries(text)[0].name).toBe(name);
});
