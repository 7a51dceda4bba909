import { editDocument } from '@/features/documents/headless';
import { definePreference, type Sql } from '@/lib/database';
import type { Services } from '@/lib/services';

const declinedVisaIds = definePreference<string[]>('visasDeclinedAsSchengen', []);

/** The visas that the user has said are not Schengen visas. */
export function listDeclinedVisaIds(sql: Sql): Promise<string[]> {
  return declinedVisaIds.read(sql);
}

export function declineSchengen({ database }: Services, visaId: string): Promise<void> {
  return database.transaction(async (sql) =>
    declinedVisaIds.write(sql, [...(await listDeclinedVisaIds(sql)), visaId]),
  );
}

export async function markAsSchengen(services: Services, visaId: string): Promise<void> {
  await editDocument(services, visaId, { isSchengen: true });
}
