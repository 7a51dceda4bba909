import { countryName, SCHENGEN_AREA } from '@/lib/countries';

import { strings } from '../strings';
import type { Place, Traveller } from '../types';

export const SCHENGEN: Place = 'SCHENGEN';

// The names that English puts "the" before.
const TAKES_ARTICLE =
  /^(United |Schengen|Netherlands|Philippines|Bahamas|Maldives)|(Republic|Islands)$/;

export function placeOf(country: string): Place {
  return SCHENGEN_AREA.has(country) ? SCHENGEN : country;
}

export function placeName(place: Place): string {
  return place === SCHENGEN ? strings.schengenArea : countryName(place);
}

/** "Thailand", but "the United States". */
export function placeInSentence(place: Place): string {
  const name = placeName(place);
  return TAKES_ARTICLE.test(name) ? `the ${name}` : name;
}

/** The countries of someone's visits, latest first, and then those of their visas. */
export function knownCountries({ visits, permissions }: Traveller): string[] {
  const visited = visits.map(({ country }) => country).reverse();
  const visas = permissions.filter(({ document, ending }) => document.type === 'visa' && !ending);
  return [...new Set([...visited, ...visas.map(({ document }) => document.issuingCountry)])];
}

/** Wherever someone has a visit, a visa or a rule. */
export function knownPlaces(traveller: Traveller): Place[] {
  const visaFree = traveller.visaFreeRules.flatMap(({ place }) => place ?? []);
  return [...new Set([...knownCountries(traveller).map(placeOf), ...visaFree])];
}

/** The country that stands for a place: in the Schengen area, the one that they last went to. */
export function likeliestCountry(traveller: Traveller, place: Place): string | undefined {
  if (place !== SCHENGEN) return place;
  return knownCountries(traveller).find((country) => placeOf(country) === SCHENGEN);
}
