import type { DocumentFields } from '@/features/documents/headless';
import { SCHENGEN_STATES } from '@/lib/countries';
import { addMonths, type IsoDate, isIsoDate } from '@/lib/dates';

// Its territory, entries, days allowed, and the month and day on which it starts.
const ENDING = /^[T<]([12M])([\d<]{2})(\d\d)(\d\d)$/;
const ENTRIES: Record<string, DocumentFields['entries']> = {
  1: 'single',
  2: 'double',
  M: 'multiple',
};
// Nobody may apply earlier than this (Visa Code, article 9).
const MOST_MONTHS_AHEAD = 6;

/** Whether optional data that starts like this can be a Schengen visa's ending. */
export function mayStartEnding(start: string): boolean {
  return /^([T<]?$|[T<][12M])/.test(start);
}

/** The zone gives the first day no year, so this is the latest that it can be. */
function firstDay(monthAndDay: string, expiryDate: IsoDate, today: IsoDate): IsoDate | null {
  const [limit] = [expiryDate, addMonths(today, MOST_MONTHS_AHEAD)].sort();
  const year = Number(limit.slice(0, 4));
  const date = `${`${year}-${monthAndDay}` <= limit ? year : year - 1}-${monthAndDay}`;
  return isIsoDate(date) ? date : null;
}

/** What a Schengen visa's code and optional data add to its fields. Nothing for other documents. */
export function parseSchengenVisa(
  { type, issuingCountry, expiryDate }: DocumentFields,
  code: string,
  optionalData: string,
  today: IsoDate,
): Partial<DocumentFields> {
  if (type !== 'visa' || !SCHENGEN_STATES.has(issuingCountry)) return {};
  const visaCategory = /^V[ACD]$/.test(code) ? code[1] : null;
  const kind = visaCategory === 'D' ? 'long' : 'short';
  const byCode = { isSchengen: true, visaCategory, visaKind: visaCategory ? kind : null } as const;

  const ending = ENDING.exec(optionalData);
  if (!ending) return byCode;
  const [, entries, days, month, day] = ending;
  return {
    ...byCode,
    entries: ENTRIES[entries],
    // Two digits cannot hold a long stay.
    daysAllowed: (kind === 'short' && Number(days.replace('<', ''))) || null,
    validFrom: expiryDate && firstDay(`${month}-${day}`, expiryDate, today),
  };
}
