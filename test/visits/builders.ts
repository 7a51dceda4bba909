import type { TravelDocument } from '@/features/documents/headless';
import { SCHENGEN_LIMIT, stayRuleTable, type Visit, visitTable } from '@/features/visits/headless';
import type { StayRule } from '@/features/visits/types';
import { listTravellers } from '@/features/visits/utils/travellers';
import type { Services } from '@/lib/services';

import { aDocument, aHolder, storeDocument } from '../builders';
import { nodeRandom } from '../fakes/security';

/** To France, unless a country is given. */
export type Dates = [entryDate: string, exitDate: string | null, country?: string];

const FRENCH_VISA = {
  type: 'visa',
  issuingCountry: 'FRA',
  visaCategory: 'C',
  entries: 'multiple',
  isSchengen: true,
} as const;

/** Maya Raman's French short-stay Schengen visa, valid until 9 November 2031. */
export function aVisa(changes: Partial<TravelDocument> = {}) {
  return aDocument({ ...FRENCH_VISA, ...changes });
}

export function aVisit(
  document: TravelDocument,
  [entryDate, exitDate, country = 'FRA']: Dates,
): Visit {
  return {
    id: nodeRandom.id(),
    documentId: document.id,
    country,
    entryDate,
    exitDate,
    allowedUntil: null,
    note: '',
  };
}

/** 90 days in 180. */
export function aRule(visa: TravelDocument, changes: Partial<StayRule> = {}): StayRule {
  const owner = { id: visa.id, documentId: visa.id, holderId: null, place: null };
  const unset = { daysPerVisit: null, monthsPerVisit: null, validFrom: null, validTo: null };
  return { ...owner, ...SCHENGEN_LIMIT, ...unset, ...changes };
}

/** Maya Raman on Pro, with her visits in order, all on the first of her documents. */
export function aTraveller(documents: TravelDocument[], visits: Dates[] = [], holder = aHolder()) {
  const [traveller] = listTravellers({
    holders: [holder],
    documents,
    visits: visits.map((dates) => aVisit(documents[0], dates)),
    rules: [],
    isPro: true,
  });
  return traveller;
}

export async function storeVisits(
  { database }: Pick<Services, 'database'>,
  document: TravelDocument,
  dates: Dates[],
) {
  const visits = dates.map((each) => aVisit(document, each));
  await visitTable.putAll(database, visits);
  return visits;
}

export async function storeVisa(
  services: Pick<Services, 'database'>,
  changes: Partial<TravelDocument> = {},
  visits: Dates[] = [],
) {
  const visa = await storeDocument(services, { ...FRENCH_VISA, ...changes });
  await storeVisits(services, visa, visits);
  return visa;
}

export function storeRule({ database }: Pick<Services, 'database'>, visa: TravelDocument) {
  return stayRuleTable.put(database, aRule(visa));
}
