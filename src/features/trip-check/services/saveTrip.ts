import type { TravelDocument } from '@/features/documents/pure';
import { addVisaFreeStay, addVisit } from '@/features/visits/pure';
import type { Services } from '@/lib/services';
import { countryName } from '@/shared/countries';

import type { Trip } from '../types';

/** Logs the trip on a visa, or on the visa-free record of a passport. */
export async function saveTrip(
  services: Services,
  { destination, entryDate, exitDate }: Trip,
  logOn: TravelDocument,
): Promise<void> {
  const visa =
    logOn.type === 'visa'
      ? logOn
      : await addVisaFreeStay(services, { passportId: logOn.id, destination });
  await addVisit(services, {
    documentId: visa.id,
    entryDate,
    exitDate,
    note: countryName(destination),
  });
}
