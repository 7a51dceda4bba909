import { byId, holderName } from '@/features/documents/headless';
import type { Traveller } from '@/features/visits/headless';

import { writeTable } from '../table/writeTable';

export const TRIP_TEMPLATE = ['traveller', 'country', 'entryDate', 'exitDate', 'note'] as const;

const COLUMNS = [...TRIP_TEMPLATE, 'allowedUntil', 'documentType', 'documentNumber'] as const;

export function writeTripsCsv(travellers: Traveller[]): Uint8Array {
  const rows = travellers.flatMap(({ holder, documents, visits }) => {
    const held = byId(documents);
    return visits.map((visit) => ({
      ...visit,
      traveller: holderName(holder),
      documentType: held.get(visit.documentId)?.type,
      documentNumber: held.get(visit.documentId)?.number,
    }));
  });
  return writeTable(COLUMNS, rows);
}
