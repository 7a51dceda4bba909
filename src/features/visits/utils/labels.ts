import { documentTitle, maskedNumber, type TravelDocument } from '@/features/documents/headless';
import { countryName } from '@/lib/countries';
import { daysBetween, formatDate, type IsoDate } from '@/lib/dates';

import { strings } from '../strings';
import type { Journey, VisitDates } from '../types';

// Further off than this, a day without its year could be taken for the wrong one.
const DAYS_WITHOUT_YEAR = 300;

/** "3–14 Mar", "27 Feb – 3 Mar" or "Since 27 Dec", for where the year is shown beside it. */
export function shortVisitDates({ entryDate, exitDate }: VisitDates): string {
  const entry = formatDate(entryDate, 'd MMM');
  if (exitDate === null) return strings.since(entry);
  if (exitDate === entryDate) return entry;

  const exit = formatDate(exitDate, 'd MMM');
  const isOneMonth = formatDate(entryDate, 'yyyy-MM') === formatDate(exitDate, 'yyyy-MM');
  return isOneMonth ? `${formatDate(entryDate, 'd')}–${exit}` : `${entry} – ${exit}`;
}

/** "3–14 Mar 2026" or "27 Dec 2026 – 3 Jan 2027" */
export function formatVisitDates(visit: VisitDates): string {
  const { entryDate, exitDate } = visit;
  const year = formatDate(entryDate, 'yyyy');
  if (exitDate === null || exitDate.startsWith(year)) return `${shortVisitDates(visit)} ${year}`;
  return `${formatDate(entryDate)} – ${formatDate(exitDate)}`;
}

/** "France, 3–14 Mar 2026" */
export function describeVisit(visit: Journey): string {
  return `${countryName(visit.country)}, ${formatVisitDates(visit)}`;
}

/** A coming day, in a pattern without the year for as long as that is clear. */
export function formatComingDay(date: IsoDate, today: IsoDate, pattern: string): string {
  return daysBetween(today, date) > DAYS_WITHOUT_YEAR
    ? formatDate(date)
    : formatDate(date, pattern);
}

/** "Visa · France · •••• 8273" */
export function describeDocument(document: TravelDocument): string {
  return `${documentTitle(document)} · ${maskedNumber(document.number)}`;
}
