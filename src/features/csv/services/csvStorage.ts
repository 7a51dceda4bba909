import { documentTable, listDocuments } from '@/features/documents/headless';
import { holderTable } from '@/features/holders/headless';
import { listProfiles, profileTable } from '@/features/profiles/headless';
import { readIsPro } from '@/features/subscription/headless';
import { readTravellers, saveVisits } from '@/features/visits/headless';
import type { Services } from '@/lib/services';

import type { DocumentsPlan, DocumentsRequest, TripsPlan, TripsRequest } from '../types';
import { documentsToStore, planDocuments } from '../utils/planDocuments';
import { planTrips } from '../utils/planTrips';

type Storage = Pick<Services, 'database' | 'clock' | 'random'>;

/** Plans afresh inside the transaction, so that the caps hold whatever the preview saw. */
export function importDocuments(
  services: Storage,
  request: DocumentsRequest,
): Promise<DocumentsPlan> {
  return services.database.transaction(async (sql) => {
    const wallet = {
      documents: await listDocuments(sql),
      profiles: await listProfiles(sql),
      isPro: await readIsPro(sql),
    };
    const plan = planDocuments(services, wallet, request);
    await profileTable.putAll(sql, plan.newProfiles);
    await holderTable.putAll(sql, plan.newHolders);
    await documentTable.putAll(sql, documentsToStore(plan));
    return plan;
  });
}

/** `saveVisits` checks each visit again, and stores all of them or none. */
export async function importTrips(services: Storage, request: TripsRequest): Promise<TripsPlan> {
  const { database, clock } = services;
  const wallet = {
    travellers: await readTravellers(database),
    documents: await listDocuments(database),
    isPro: await readIsPro(database),
  };
  const plan = planTrips(wallet, request, clock.today());
  const visits = plan.added.map(({ visit }) => visit);
  await saveVisits(services, visits);
  return plan;
}
