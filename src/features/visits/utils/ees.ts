import {
  documentStatus,
  holderName,
  isLongStayVisa,
  type TravelDocument,
} from '@/features/documents/headless';
import { EES_EXEMPT_STATES, EES_FULL_DATE, EES_START_DATE, SCHENGEN_STATES } from '@/lib/countries';
import { addDays, addYears, formatDate, type IsoDate } from '@/lib/dates';

import { eesStrings } from '../strings';
import type { TravelLog, VisitDates } from '../types';
import { isSamePerson, shortStaySchengenVisas, visitsOn } from './visas';
import { currentVisit } from './visitDates';

// Regulation 2017/2226, articles 34 and 17.
const YEARS_KEPT = 3;
const FINGERPRINT_AGE = 12;

export type EesEra = keyof typeof eesStrings.eras;
export type EesNote = keyof typeof eesStrings.notes;

export interface Crossing {
  date: IsoDate;
  direction: 'entry' | 'exit';
  era: EesEra;
}

export interface EesSummary {
  /** Those that have happened, earliest first. */
  crossings: Crossing[];
  /** Offered while no date is set. */
  suggestedDate: IsoDate | null;
  /** A crossing that should be on record, yet comes before the date that is set. */
  earlierRecordedDate: IsoDate | null;
  keptUntil: IsoDate | null;
  note: EesNote | null;
}

function eraOf(date: IsoDate): EesEra {
  if (date < EES_START_DATE) return 'before';
  return date < EES_FULL_DATE ? 'phaseIn' : 'recorded';
}

export function crossingsOf({ entryDate, exitDate }: VisitDates, today: IsoDate): Crossing[] {
  const crossings: Crossing[] = [{ date: entryDate, direction: 'entry', era: eraOf(entryDate) }];
  if (exitDate) crossings.push({ date: exitDate, direction: 'exit', era: eraOf(exitDate) });
  return crossings.filter(({ date }) => date <= today);
}

// By nationality, since a state also issues passports to refugees, who are not its nationals.
function showsExemptNationality({ type, nationality, issuingCountry }: TravelDocument): boolean {
  return type === 'passport' && EES_EXEMPT_STATES.has(nationality || issuingCountry);
}

function givesResidence(document: TravelDocument, today: IsoDate): boolean {
  return (
    (document.type === 'residence_permit' || isLongStayVisa(document)) &&
    SCHENGEN_STATES.has(document.issuingCountry) &&
    documentStatus(document.expiryDate, today) !== 'expired'
  );
}

/** The one note that matters most. `lastSeen` is when EES last had a chance to record the person. */
function noteFor(held: TravelDocument[], lastSeen: IsoDate | null, today: IsoDate): EesNote | null {
  if (held.some(showsExemptNationality)) return 'exemptNational';
  if (held.some((document) => givesResidence(document, today))) return 'exemptResident';
  if (!lastSeen) return null;

  const isSince = (date: IsoDate | null): boolean =>
    date !== null && date > lastSeen && date <= today;
  if (held.some(({ type, issueDate }) => type === 'passport' && isSince(issueDate))) {
    return 'newPassport';
  }
  const birthDate = held.find((document) => document.birthDate)?.birthDate;
  return birthDate && isSince(addYears(birthDate, FINGERPRINT_AGE)) ? 'turnedTwelve' : null;
}

function keptUntil(firstDate: IsoDate | null, lastExit: Crossing | undefined): IsoDate | null {
  if (!firstDate || !lastExit || lastExit.date < firstDate) return null;
  return addDays(addYears(lastExit.date, YEARS_KEPT), 1);
}

type VisaWithEesDate = TravelDocument & { eesFirstDate?: IsoDate | null };

export function eesSummary(visa: VisaWithEesDate, log: TravelLog, today: IsoDate): EesSummary {
  const { eesFirstDate = null } = visa;
  const visits = visitsOn(shortStaySchengenVisas(visa, log), log);
  const crossings = visits.flatMap((visit) => crossingsOf(visit, today));
  const sinceStart = crossings.filter(({ era }) => era !== 'before');
  const earlierRecorded = crossings.find(
    ({ era, date }) => era === 'recorded' && eesFirstDate !== null && date < eesFirstDate,
  );
  const lastSeen = [eesFirstDate, sinceStart.at(-1)?.date].filter(Boolean).sort().at(-1) ?? null;
  const held = log.documents.filter((document) => isSamePerson(visa, document));

  return {
    crossings,
    suggestedDate: eesFirstDate ? null : (sinceStart.at(0)?.date ?? null),
    earlierRecordedDate: earlierRecorded?.date ?? null,
    keptUntil: currentVisit(visits, today) ? null : keptUntil(eesFirstDate, crossings.at(-1)),
    note: noteFor(held, lastSeen, today),
  };
}

/** For a request to see or correct the official record. Notes and numbers stay out of it. */
export function crossingsText(visa: VisaWithEesDate, crossings: Crossing[]): string {
  const heading = [eesStrings.sharedTitle(holderName(visa))];
  if (visa.eesFirstDate) heading.push(`${eesStrings.date}: ${formatDate(visa.eesFirstDate)}`);

  const lines = crossings.map(
    ({ date, direction, era }) =>
      `${formatDate(date)}: ${eesStrings.directions[direction]} (${eesStrings.eras[era]})`,
  );
  return [...heading, '', ...lines, '', eesStrings.sharedSource].join('\n');
}
