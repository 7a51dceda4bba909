import type { TravelDocument } from '@/features/documents/headless';
import {
  SCHENGEN_LIMIT,
  type StayRule,
  stayRuleTable,
  type TravelLog,
  type Visit,
  visitTable,
} from '@/features/visits/headless';
import type { Services } from '@/lib/services';

import { aDocument, storeDocument } from '../builders';
import { nodeRandom } from '../fakes/security';

export type Dates = [entryDate: string, exitDate: string | null];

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

export function aVisit(visa: TravelDocument, [entryDate, exitDate]: Dates): Visit {
  return { id: nodeRandom.id(), documentId: visa.id, entryDate, exitDate, note: '' };
}

/** 90 days in 180. */
export function aRule(visa: TravelDocument, changes: Partial<StayRule> = {}): StayRule {
  return { documentId: visa.id, ...SCHENGEN_LIMIT, validFrom: null, validTo: null, ...changes };
}

/** One visa under the 90/180 rule, with its visits in order and any other documents. */
export function aLog(
  visa: TravelDocument,
  visits: Dates[],
  others: TravelDocument[] = [],
): TravelLog {
  return {
    documents: [visa, ...others],
    visits: visits.map((dates) => aVisit(visa, dates)),
    rules: [aRule(visa)],
  };
}

export async function storeVisa(
  services: Pick<Services, 'database'>,
  changes: Partial<TravelDocument> = {},
  visits: Dates[] = [],
) {
  const visa = await storeDocument(services, { ...FRENCH_VISA, ...changes });
  await visitTable.putAll(services.database, aLog(visa, visits).visits);
  return visa;
}

export function storeRule({ database }: Pick<Services, 'database'>, visa: TravelDocument) {
  return stayRuleTable.put(database, aRule(visa));
}
