import type { DocumentType, TravelDocument } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';

import type { Journey, Permission, Traveller, Visit } from '../types';
import { placeOf } from './places';
import {
  admitsTo,
  hasDates,
  isCitizen,
  isEuropeanIdCard,
  isValidOn,
  movesFreely,
  nationalityOn,
} from './rights';
import { entriesBeyond } from './stays';
import { draftVisit } from './terms';
import { withVisit } from './travellers';

const TRAVEL_TYPES: DocumentType[] = ['passport', 'visa', 'id_card', 'residence_permit'];

export function canHoldVisits({ type }: Pick<TravelDocument, 'type'>): boolean {
  return TRAVEL_TYPES.includes(type);
}

export function hasEntryFor(traveller: Traveller, visa: Permission, visit: Visit): boolean {
  const isLimited = visa.document.entries === 'single' || visa.document.entries === 'double';
  return !isLimited || !entriesBeyond(visa, withVisit(traveller, visit).visits).includes(visit);
}

/** Narrows the choice by each wish in turn, passing over one that nothing left fulfils. */
function bestOf<Item>(items: Item[], wishes: ((item: Item) => boolean)[]): Item | undefined {
  const best = wishes.reduce((left, wish) => (left.some(wish) ? left.filter(wish) : left), items);
  return best.at(-1);
}

function bestPermission(
  traveller: Traveller,
  journey: Journey,
  today: IsoDate,
): TravelDocument | undefined {
  const { country, entryDate } = journey;
  const usable = traveller.permissions
    .filter((held) => admitsTo(held, country) && isValidOn(held, entryDate))
    // What has since been lost or replaced may well have served for an earlier trip.
    .filter(({ ending }) => !ending || entryDate < today)
    .filter((held) => hasEntryFor(traveller, held, draftVisit(journey, held.document.id)));
  return bestOf(usable, [
    ({ isResidence }) => isResidence,
    ({ ending }) => !ending,
    hasDates,
    ({ document }) => document.issuingCountry === country,
  ])?.document;
}

function bestIdentity(
  { documents, visits }: Traveller,
  journey: Journey,
): TravelDocument | undefined {
  const { country, entryDate } = journey;
  const lastThere = visits.filter((visit) => placeOf(visit.country) === placeOf(country)).at(-1);
  const identities = documents.filter(({ type }) => type === 'passport' || type === 'id_card');
  return bestOf(identities, [
    (document) => document.type === 'passport' || isEuropeanIdCard(document, country),
    ({ issueDate, expiryDate }) =>
      isValidOn({ validFrom: issueDate, validTo: expiryDate }, entryDate),
    ({ replacedById, lostOn }) => !replacedById && !lostOn,
    (document) => movesFreely(nationalityOn(document), country),
    ({ id }) => id === lastThere?.documentId,
    ({ type }) => type === 'passport',
  ]);
}

/** The document that a trip was most likely made on. Null for someone with none that travels. */
export function proposeDocument(
  traveller: Traveller,
  journey: Journey,
  today: IsoDate,
): TravelDocument | null {
  const permission = isCitizen(traveller, journey.country)
    ? undefined
    : bestPermission(traveller, journey, today);
  return (
    permission ??
    bestIdentity(traveller, journey) ??
    bestOf(traveller.permissions, [(held) => admitsTo(held, journey.country)])?.document ??
    null
  );
}
