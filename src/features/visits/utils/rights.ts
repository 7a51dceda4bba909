import type { TravelDocument } from '@/features/documents/headless';
import { EES_EXEMPT_STATES, SCHENGEN_AREA, SCHENGEN_STATES } from '@/lib/countries';
import type { IsoDate } from '@/lib/dates';

import type { Permission, Place, StayRule, Traveller, Validity } from '../types';
import { SCHENGEN } from './places';

export type IdentityFacts = Pick<
  TravelDocument,
  'type' | 'nationality' | 'issuingCountry' | 'replacedById'
>;

/** States also give passports to refugees and ID cards to foreigners, so the issuer comes second. */
export function nationalityOn({ type, nationality, issuingCountry }: IdentityFacts): string {
  if (type === 'passport') return nationality || issuingCountry;
  return type === 'id_card' ? nationality : '';
}

/** A citizenship outlasts a passport that expires or is lost. */
export function nationalitiesOf(documents: IdentityFacts[]): string[] {
  const current = documents.filter(({ replacedById }) => !replacedById);
  return [...new Set(current.map(nationalityOn))].filter(Boolean);
}

/** In one's own country, or as a European in Europe. */
export function movesFreely(nationality: string, destination: Place): boolean {
  const isInEurope = destination === SCHENGEN || EES_EXEMPT_STATES.has(destination);
  return nationality === destination || (isInEurope && EES_EXEMPT_STATES.has(nationality));
}

export function isCitizen(
  { nationalities }: Pick<Traveller, 'nationalities'>,
  destination: Place,
): boolean {
  return nationalities.some((nationality) => movesFreely(nationality, destination));
}

/** Within Europe, a national ID card is a travel document. */
export function isEuropeanIdCard(document: TravelDocument, country: string): boolean {
  return (
    document.type === 'id_card' &&
    EES_EXEMPT_STATES.has(country) &&
    EES_EXEMPT_STATES.has(document.issuingCountry) &&
    document.nationality === document.issuingCountry
  );
}

export function isValidOn({ validFrom, validTo }: Validity, date: IsoDate): boolean {
  return (validFrom === null || validFrom <= date) && (validTo === null || date <= validTo);
}

export function admitsTo({ document, isResidence }: Permission, country: string): boolean {
  if (document.issuingCountry === country) return true;
  const isSchengenResidence = isResidence && SCHENGEN_STATES.has(document.issuingCountry);
  return SCHENGEN_AREA.has(country) && (document.isSchengen || isSchengenResidence);
}

/** A permit without an end is permanent. A visa without one is only missing its dates. */
export function hasDates({ validTo, document }: Permission): boolean {
  return validTo !== null || document.type === 'residence_permit';
}

/** The permits and long-stay visas that let someone be in a country on a date. */
export function residencesOn(traveller: Traveller, country: string, date: IsoDate): Permission[] {
  return traveller.permissions.filter(
    (held) =>
      held.isResidence && hasDates(held) && admitsTo(held, country) && isValidOn(held, date),
  );
}

/** There is one if the user has said that this person needs no visa for the place. */
export function visaFreeRuleOn(
  { visaFreeRules }: Traveller,
  place: Place,
  date: IsoDate,
): StayRule | undefined {
  return visaFreeRules.find((rule) => rule.place === place && isValidOn(rule, date));
}
