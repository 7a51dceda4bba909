import { type Holder, holderName } from '@/features/holders/headless';
import { countryName, EES_FULL_DATE, EES_START_DATE } from '@/lib/countries';
import { addDays, addYears, formatDate, type IsoDate } from '@/lib/dates';

import { eesStrings } from '../strings';
import type { Traveller, Visit } from '../types';
import { currentStay } from './currentStay';
import { exemptionIn } from './nextStay';
import { placeOf, SCHENGEN } from './places';
import { isCitizen, residencesOn } from './rights';
import { isMadeOn, listStays } from './stays';

// Regulation 2017/2226, articles 34 and 17.
const YEARS_KEPT_AFTER_EXIT = 3;
const YEARS_KEPT_WITHOUT_EXIT = 5;
const FINGERPRINT_AGE = 12;

/** How likely a crossing is to be in EES. */
export type EesRecord = keyof typeof eesStrings.records;
export type EesNote = keyof typeof eesStrings.notes;

export interface Crossing {
  date: IsoDate;
  direction: 'entry' | 'exit';
  country: string;
  record: EesRecord;
}

export interface EesSummary {
  /** Those of the area's outer border that have happened, earliest first. */
  crossings: Crossing[];
  /** Offered while no date is set. */
  suggestedDate: IsoDate | null;
  /** A crossing that should be on record, yet comes before the date that is set. */
  earlierRecordedDate: IsoDate | null;
  keptUntil: { date: IsoDate; reason: keyof typeof eesStrings.keptUntilReasons } | null;
  note: EesNote | null;
}

function recordOf(traveller: Traveller, visit: Visit, date: IsoDate): EesRecord {
  if (date < EES_START_DATE) return 'before';
  if (residencesOn(traveller, visit.country, date).length > 0) return 'exempt';

  // A visit on a visa was made before its holder became a citizen.
  const madeOn = traveller.permissions.find((held) => isMadeOn(held, visit));
  if (!madeOn && isCitizen(traveller, SCHENGEN)) return 'exempt';
  return date < EES_FULL_DATE ? 'phaseIn' : 'recorded';
}

function listCrossings(traveller: Traveller, today: IsoDate): Crossing[] {
  const crossings: Crossing[] = [];

  function add(direction: Crossing['direction'], visit: Visit, date: IsoDate | null): void {
    if (date === null || date > today || placeOf(visit.country) !== SCHENGEN) return;
    const record = recordOf(traveller, visit, date);
    crossings.push({ date, direction, country: visit.country, record });
  }

  for (const stay of listStays(traveller.visits)) {
    const [firstLeg, lastLeg] = [stay[0], stay[stay.length - 1]];
    add('entry', firstLeg, firstLeg.entryDate);
    add('exit', lastLeg, lastLeg.exitDate);
  }
  return crossings;
}

/** The one note that matters most. `lastSeen` is when EES last had a chance to record the person. */
function noteFor(traveller: Traveller, lastSeen: IsoDate | null, today: IsoDate): EesNote | null {
  const exemption = exemptionIn(traveller, SCHENGEN, today);
  if (exemption || !lastSeen) return exemption;

  const { documents, holder } = traveller;
  const isSince = (date: IsoDate | null): boolean =>
    date !== null && date > lastSeen && date <= today;
  if (documents.some(({ type, issueDate }) => type === 'passport' && isSince(issueDate))) {
    return 'newPassport';
  }
  const hasTurnedTwelve = holder.birthDate && isSince(addYears(holder.birthDate, FINGERPRINT_AGE));
  return hasTurnedTwelve ? 'turnedTwelve' : null;
}

function keptUntil(
  traveller: Traveller,
  last: Crossing | undefined,
  today: IsoDate,
): EesSummary['keptUntil'] {
  const { eesFirstDate } = traveller.holder;
  if (!eesFirstDate || !last || last.date < eesFirstDate) return null;
  if (last.direction === 'exit') {
    return { date: addDays(addYears(last.date, YEARS_KEPT_AFTER_EXIT), 1), reason: 'exit' };
  }

  const stay = currentStay(traveller, today);
  if (!stay?.isOverdue || !stay.leaveBy || placeOf(stay.visit.country) !== SCHENGEN) return null;
  return { date: addYears(stay.leaveBy.date, YEARS_KEPT_WITHOUT_EXIT), reason: 'noExit' };
}

export function eesSummary(traveller: Traveller, today: IsoDate): EesSummary {
  const { eesFirstDate } = traveller.holder;
  const crossings = listCrossings(traveller, today);
  const seen = crossings.filter(({ record }) => record === 'phaseIn' || record === 'recorded');
  const earlierRecorded = seen.find(
    ({ record, date }) => record === 'recorded' && eesFirstDate !== null && date < eesFirstDate,
  );
  const lastSeen = [eesFirstDate, seen.at(-1)?.date].filter(Boolean).sort().at(-1) ?? null;

  return {
    crossings,
    suggestedDate: eesFirstDate ? null : (seen.at(0)?.date ?? null),
    earlierRecordedDate: earlierRecorded?.date ?? null,
    keptUntil: keptUntil(traveller, seen.at(-1), today),
    note: noteFor(traveller, lastSeen, today),
  };
}

/** For a request to see or correct the official record. Notes and numbers stay out of it. */
export function crossingsText(holder: Holder, crossings: Crossing[]): string {
  const heading = [eesStrings.sharedTitle(holderName(holder))];
  if (holder.eesFirstDate) heading.push(`${eesStrings.date}: ${formatDate(holder.eesFirstDate)}`);

  const lines = crossings.map(
    ({ date, direction, country, record }) =>
      `${formatDate(date)}: ${eesStrings.directions[direction]}, ${countryName(country)} (${eesStrings.records[record]})`,
  );
  return [...heading, '', ...lines, '', eesStrings.sharedSource].join('\n');
}
