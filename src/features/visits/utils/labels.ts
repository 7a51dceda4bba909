import {
  documentStatus,
  holderName,
  maskedNumber,
  type TravelDocument,
} from '@/features/documents/headless';
import { countryName } from '@/lib/countries';
import { formatDate, type IsoDate } from '@/lib/dates';

import { strings } from '../strings';
import type { VisitDates } from '../types';
import { isVisaFree, VISA_FREE_CATEGORY } from './visaFree';
import { isSamePerson, isShortStaySchengen } from './visas';

export function formatAs(date: IsoDate, pattern: string): string {
  return formatDate(date, pattern);
}

/** "3–14 Mar", "27 Feb – 3 Mar" or "Since 27 Dec", for where the year is shown beside it. */
export function shortVisitDates({ entryDate, exitDate }: VisitDates): string {
  const entry = formatAs(entryDate, 'd MMM');
  if (exitDate === null) return strings.since(entry);
  if (exitDate === entryDate) return entry;

  const exit = formatAs(exitDate, 'd MMM');
  const isOneMonth = formatAs(entryDate, 'yyyy-MM') === formatAs(exitDate, 'yyyy-MM');
  return isOneMonth ? `${formatAs(entryDate, 'd')}–${exit}` : `${entry} – ${exit}`;
}

/** "3–14 Mar 2026" or "27 Dec 2026 – 3 Jan 2027" */
export function formatVisitDates(visit: VisitDates): string {
  const { entryDate, exitDate } = visit;
  const year = formatAs(entryDate, 'yyyy');
  if (exitDate === null || exitDate.startsWith(year)) return `${shortVisitDates(visit)} ${year}`;
  return `${formatDate(entryDate)} – ${formatDate(exitDate)}`;
}

/** Where a visa lets one go. */
export function placeOf(visa: TravelDocument): string {
  return isShortStaySchengen(visa) ? strings.schengenArea : countryName(visa.issuingCountry);
}

function visaName(visa: TravelDocument): string {
  if (isVisaFree(visa)) return `${placeOf(visa)} · ${VISA_FREE_CATEGORY}`;
  return countryName(visa.issuingCountry);
}

function visaLabel(visa: TravelDocument, namesakes: TravelDocument[], today: IsoDate): string {
  const twins = namesakes.filter((other) => other !== visa);
  return [
    visaName(visa),
    twins.some((twin) => !isSamePerson(visa, twin)) && holderName(visa).split(' ')[0],
    twins.some((twin) => isSamePerson(visa, twin)) && maskedNumber(visa.number),
    documentStatus(visa.expiryDate, today) === 'expired' && strings.expiredVisa,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Each visa's name, with as much more as tells it from the others. */
export function visaLabels(visas: TravelDocument[], today: IsoDate): string[] {
  const names = visas.map(visaName);
  return visas.map((visa, index) => {
    const namesakes = visas.filter((_, other) => names[other] === names[index]);
    return visaLabel(visa, namesakes, today);
  });
}
