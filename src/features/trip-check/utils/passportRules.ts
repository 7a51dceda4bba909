import type { TravelDocument } from '@/features/documents/headless';
import {
  isEuropeanIdCard,
  lastSchengenEntryDate,
  movesFreely,
  nationalityOn,
  type Permission,
} from '@/features/visits/headless';
import { SCHENGEN_AREA } from '@/lib/countries';
import { addMonths, type IsoDate } from '@/lib/dates';

import { reasons } from '../strings';
import type { Finding, Trip, TripContext } from '../types';
import { bestOf, type Checked, nameOf, needsEdit, needsRenewal, verdictOf } from './findings';

type CheckedPassport = Checked<TravelDocument | undefined>;

/** What a destination asks of a passport, beyond lasting the trip. */
type Demands = (passport: TravelDocument, expiryDate: IsoDate, trip: Trip) => Finding[];

const SCHENGEN_MONTHS_AFTER_LEAVING = 3;
const USUAL_MONTHS_LEFT = 6;

function schengenDemands(passport: TravelDocument, expiryDate: IsoDate, trip: Trip): Finding[] {
  const name = nameOf(passport);
  const problems: Finding[] = [];

  const neededUntil = addMonths(trip.exitDate, SCHENGEN_MONTHS_AFTER_LEAVING);
  if (expiryDate < neededUntil) {
    problems.push(needsRenewal('stop', passport, reasons.threeMonths(name, neededUntil)));
  }

  if (passport.issueDate === null) {
    problems.push(needsEdit('look', passport, reasons.issueDateUnknown(name)));
  } else if (lastSchengenEntryDate(passport.issueDate) < trip.entryDate) {
    problems.push(needsRenewal('stop', passport, reasons.tenYears(name)));
  }
  return problems;
}

function usualDemands(passport: TravelDocument, expiryDate: IsoDate, trip: Trip): Finding[] {
  if (expiryDate >= addMonths(trip.exitDate, USUAL_MONTHS_LEFT)) return [];
  return [needsRenewal('look', passport, reasons.sixMonths(nameOf(passport)))];
}

function checkDocument(
  document: TravelDocument,
  { trip, today }: TripContext,
  demands?: Demands,
): Finding[] {
  const { expiryDate, lostOn } = document;
  const name = nameOf(document);
  if (lostOn) return [needsRenewal('stop', document, reasons.lost(name))];
  if (expiryDate === null) return [needsEdit('look', document, reasons.noExpiry(name))];
  if (expiryDate < today)
    return [needsRenewal('stop', document, reasons.expired(name, expiryDate))];
  if (expiryDate < trip.exitDate) {
    return [needsRenewal('stop', document, reasons.endsTooSoon(name, expiryDate))];
  }

  const problems = demands?.(document, expiryDate, trip) ?? [];
  return problems.length > 0
    ? problems
    : [{ verdict: 'fine', reason: reasons.serves(name, expiryDate) }];
}

/** Newest first, so that of two that fare alike the later is named. A lost one comes last. */
function passportsOf({ traveller }: TripContext): TravelDocument[] {
  return traveller.documents
    .filter(({ type, replacedById }) => type === 'passport' && !replacedById)
    .reverse()
    .sort((a, b) => Number(a.lostOn !== null) - Number(b.lostOn !== null));
}

function canBeUsed(checked: Checked<TravelDocument> | undefined): boolean {
  return checked !== undefined && verdictOf(checked.findings) !== 'stop';
}

const NO_PASSPORT: CheckedPassport = {
  item: undefined,
  findings: [{ verdict: 'look', reason: reasons.noPassport, nextStep: { kind: 'addPassport' } }],
};

export function checkCitizensPassport(context: TripContext): CheckedPassport {
  const { country } = context.trip;
  const check = (document: TravelDocument): Finding[] => checkDocument(document, context);
  const passports = passportsOf(context);
  const ownPassports = passports.filter((passport) =>
    movesFreely(nationalityOn(passport), country),
  );
  const idCards = context.traveller.documents.filter(
    (document) => !document.replacedById && isEuropeanIdCard(document, country),
  );

  const own = bestOf([...ownPassports, ...idCards], check);
  const other = bestOf(passports, check);
  if (!own || !other || canBeUsed(own) || !canBeUsed(other)) return own ?? other ?? NO_PASSPORT;

  const warning = needsRenewal('look', own.item, reasons.ownPassportLapsed(nameOf(own.item)));
  return { item: other.item, findings: [...other.findings, warning] };
}

/** Some countries let in Europeans with an ID card. The only sign of that is an earlier visit. */
function idCardUsedBefore(context: TripContext): CheckedPassport | undefined {
  const { traveller, trip } = context;
  const visits = traveller.visits.filter(({ country }) => country === trip.country);
  const usedIds = new Set(visits.map(({ documentId }) => documentId));
  const idCards = traveller.documents.filter(
    ({ id, type, replacedById }) => type === 'id_card' && !replacedById && usedIds.has(id),
  );
  const best = bestOf(idCards, (idCard) => checkDocument(idCard, context));
  if (!best || !canBeUsed(best)) return undefined;
  const reason = reasons.idCardOutsideEurope(nameOf(best.item));
  return { item: best.item, findings: [{ verdict: 'look', reason }] };
}

function checkVisaIsOn(passport: TravelDocument, visa: TravelDocument): Finding[] {
  if (visa.passportId === passport.id) return [];
  if (visa.passportId) return [{ verdict: 'look', reason: reasons.inOtherPassport(nameOf(visa)) }];

  const isOlder = visa.issueDate && passport.issueDate && visa.issueDate < passport.issueDate;
  if (!visa.isElectronic || !isOlder) return [];
  return [needsEdit('look', visa, reasons.olderThanPassport(nameOf(visa)))];
}

export function checkVisitorsPassport(
  context: TripContext,
  permission?: Permission,
): CheckedPassport {
  const { country } = context.trip;
  const visa = permission?.document;
  // Schengen's demands are for short stays, so not for someone who lives in the area.
  const demands =
    SCHENGEN_AREA.has(country) && !permission?.isResidence ? schengenDemands : usualDemands;

  const passports = passportsOf(context);
  const named = passports.filter(({ id }) => id === visa?.passportId);
  const choices = visa?.isElectronic && named.length > 0 ? named : [...named, ...passports];
  const best = bestOf(choices, (passport) => checkDocument(passport, context, demands));
  if (!best || !canBeUsed(best)) return idCardUsedBefore(context) ?? best ?? NO_PASSPORT;
  if (!visa) return best;
  return { item: best.item, findings: [...best.findings, ...checkVisaIsOn(best.item, visa)] };
}
