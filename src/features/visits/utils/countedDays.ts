import { SCHENGEN_JOINING_DATES } from '@/lib/countries';
import { addDays, type IsoDate } from '@/lib/dates';

import type { Place, Traveller, Validity, Visit, VisitDates } from '../types';
import { placeOf } from './places';
import { admitsTo, hasDates, isCitizen } from './rights';
import { lastDateOf } from './visitDates';

/** What is left of a visit before a period and after it. */
function outside(
  { validFrom, validTo }: Validity,
  dates: VisitDates,
  today: IsoDate,
): VisitDates[] {
  const lastDate = lastDateOf(dates, today);
  if ((validFrom && validFrom > lastDate) || (validTo && validTo < dates.entryDate)) return [dates];

  const parts: VisitDates[] = [];
  if (validFrom && validFrom > dates.entryDate) {
    parts.push({ entryDate: dates.entryDate, exitDate: addDays(validFrom, -1) });
  }
  if (validTo && validTo < lastDate) {
    parts.push({ entryDate: addDays(validTo, 1), exitDate: dates.exitDate });
  }
  return parts;
}

function uncountedPeriods({ permissions }: Traveller, visit: Visit): Validity[] {
  const periods = permissions
    .filter((held) => held.isResidence && admitsTo(held, visit.country))
    .filter((held) => hasDates(held) || held.document.id === visit.documentId)
    // A visit that is logged on a permit was made as a resident, if on an earlier card.
    .map(({ document, validFrom, validTo }) => ({
      validFrom: document.id === visit.documentId && document.type !== 'visa' ? null : validFrom,
      validTo,
    }));
  const joiningDate = SCHENGEN_JOINING_DATES[visit.country];
  if (joiningDate && joiningDate > visit.entryDate) {
    periods.push({ validFrom: null, validTo: addDays(joiningDate, -1) });
  }
  return periods;
}

/** The parts of a visit that count towards a limit: none of a citizen's or a resident's. */
export function countedPartsOf(traveller: Traveller, visit: Visit, today: IsoDate): VisitDates[] {
  if (isCitizen(traveller, visit.country)) return [];
  return uncountedPeriods(traveller, visit).reduce<VisitDates[]>(
    (parts, period) => parts.flatMap((part) => outside(period, part, today)),
    [visit],
  );
}

/** Days follow the person, whichever document each visit is on. */
export function countedVisits(traveller: Traveller, place: Place, today: IsoDate): VisitDates[] {
  const counted: VisitDates[] = [];
  for (const visit of traveller.visits) {
    if (placeOf(visit.country) === place) counted.push(...countedPartsOf(traveller, visit, today));
  }
  return counted;
}
