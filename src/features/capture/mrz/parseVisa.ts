import type { DocumentFields } from '@/features/documents/headless';
import { SCHENGEN_STATES } from '@/lib/countries';

// A Schengen visa's zone ends in its territory, entries, days allowed and first day.
const SCHENGEN_ENDING = /^[T<]([12M])([\d<]{2})(\d\d)(\d\d)$/;
const ENTRIES: Record<string, DocumentFields['entries']> = {
  1: 'single',
  2: 'double',
  M: 'multiple',
};

/** What a Schengen visa's code and optional data say. Other documents have none of it. */
export function parseVisa(
  code: string,
  issuingCountry: string,
  optionalData: string,
): Pick<DocumentFields, 'isSchengen' | 'visaCategory' | 'entries'> {
  const isSchengen = code.startsWith('V') && SCHENGEN_STATES.has(issuingCountry);
  const ending = isSchengen ? SCHENGEN_ENDING.exec(optionalData) : null;
  return {
    isSchengen,
    visaCategory: isSchengen && /^V[ACD]$/.test(code) ? code[1] : null,
    entries: ending && ENTRIES[ending[1]],
  };
}
