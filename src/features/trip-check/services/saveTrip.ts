import type { TravelDocument } from '@/features/documents/headless';
import { addVisaFreeVisit, addVisit } from '@/features/visits/headless';
import { countryName } from '@/lib/countries';
import type { Services } from '@/lib/services';

import type { Trip } from '../types';

/** Logs the trip on a visa, or on the visa-free record of a passport. */
export async function saveTrip(
  services: Services,
  { destination, entryDate, exitDate }: Trip,
  logOn: TravelDocument,
): Promise<void> {
  const visit = { entryDate, exitDate, note: countryName(destination) };
  if (logOn.type === 'visa') await addVisit(services, { ...visit, documentId: logOn.id });
  else await addVisaFreeVisit(services, logOn, destination, visit);
}
