import { foldText } from '../text';
import { COUNTRIES, type Country, findCountryCode } from './countries';

/** Best first: the country that the text names, then names that start with it, then the rest. */
export function searchCountries(text: string): Country[] {
  const query = foldText(text.trim());
  const namedCode = findCountryCode(text);

  function sortKey({ code, name }: Country): string {
    if (code === namedCode) return '0';
    const folded = foldText(name);
    // ISO keeps the codes in X for organisations and people without a country.
    if (code.startsWith('X')) return `3${folded}`;
    return `${folded.startsWith(query) ? 1 : 2}${folded}`;
  }

  function matches({ code, name, otherNames, adjectives }: Country): boolean {
    return (
      code === namedCode ||
      [name, ...otherNames, ...adjectives].some((each) => foldText(each).includes(query))
    );
  }

  return COUNTRIES.filter(matches)
    .map((country) => ({ country, key: sortKey(country) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ country }) => country);
}
