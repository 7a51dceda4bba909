import { foldText } from '../text';
import { COUNTRIES, type Country, findSearchedCountry } from './countries';
import { INFORMAL_NAMES } from './names';

// Whoever types "brit" or "indi" wants the country, not a territory that is named after it.
const NAMED_AFTER_ANOTHER = /^(American|British|French|US|United States) /;

const CHOICES = COUNTRIES.map((country) => {
  const { code, name, otherNames, adjectives } = country;
  const names = [name, ...otherNames, ...adjectives, ...(INFORMAL_NAMES[code] ?? [])];
  return { country, names: names.map(foldText) };
}).sort((a, b) => (a.names[0] < b.names[0] ? -1 : 1));

/** Best first: the country that the text names, then names that start with it, then the rest. */
export function searchCountries(text: string): Country[] {
  const query = foldText(text.trim());
  const namedCode = findSearchedCountry(text);

  function rank({ country, names }: (typeof CHOICES)[number]): number {
    if (country.code === namedCode) return 0;
    // ISO keeps the codes in X for organisations and people without a country.
    if (country.code.startsWith('X')) return 5;
    if (query !== '' && NAMED_AFTER_ANOTHER.test(country.name)) return 4;
    if (names[0].startsWith(query)) return 1;
    return names.some((name) => ` ${name}`.includes(` ${query}`)) ? 2 : 3;
  }

  return CHOICES.filter(
    ({ country, names }) =>
      country.code === namedCode || names.some((name) => name.includes(query)),
  )
    .sort((a, b) => rank(a) - rank(b))
    .map(({ country }) => country);
}
