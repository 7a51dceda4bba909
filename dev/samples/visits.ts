import type { TravelDocument } from '@/features/documents/headless';
import {
  addVisits,
  eesSummary,
  readTravelLog,
  saveStayRule,
  SCHENGEN_LIMIT,
  setEesDate,
} from '@/features/visits/headless';
import { addDays } from '@/lib/dates';
import type { Services } from '@/lib/services';

/** The entry is in days from today. A visit of no length is still open. */
type SampleVisit = [entry: number, days: number | null, note: string];

// prettier-ignore
const VISITS_BY_COUNTRY: Record<string, SampleVisit[]> = {
  FRA: [
    [-565, 15, 'Marseille'], [-430, 9, 'Paris'], [-322, 8, 'Innsbruck'], [-276, 12, 'Amsterdam'],
    [-226, 6, 'Prague'], [-158, 19, 'Lisbon'], [-104, 10, 'Athens'], [-71, 5, 'Florence'],
    [-11, null, 'Munich'], [125, 14, 'Porto'], [186, 45, 'Mallorca'],
  ],
  USA: [[-402, 5, 'New York'], [-250, 4, 'Chicago'], [-45, 6, 'Seattle']],
  GBR: [[-196, 7, 'London']],
  IND: [[-530, 21, 'Chennai'], [290, 18, 'Diwali']],
  CHN: [[-60, 9, 'Shenzhen']],
};

export async function addSampleVisits(
  services: Services,
  documents: TravelDocument[],
): Promise<void> {
  const today = services.clock.today();
  const visas = documents.filter(({ type }) => type === 'visa');
  const visits = visas.flatMap(({ id, issuingCountry }) =>
    (VISITS_BY_COUNTRY[issuingCountry] ?? []).map(([entry, days, note]) => ({
      documentId: id,
      entryDate: addDays(today, entry),
      exitDate: days === null ? null : addDays(today, entry + days - 1),
      note,
    })),
  );
  await addVisits(services, visits);

  const log = await readTravelLog(services.database);
  for (const visa of visas.filter(({ isSchengen }) => isSchengen)) {
    const rule = { ...SCHENGEN_LIMIT, documentId: visa.id, validFrom: null, validTo: null };
    await saveStayRule(services, rule);
    await setEesDate(services, visa.id, eesSummary(visa, log, today).suggestedDate);
  }
}
