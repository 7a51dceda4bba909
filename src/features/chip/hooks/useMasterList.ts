import type { UseQueryResult } from '@tanstack/react-query';

import { useStored } from '@/lib/queries';

import { findMasterList, type ImportedList } from '../services/issuerCertificates';

export function useMasterList(): UseQueryResult<ImportedList | null> {
  return useStored({ key: ['masterList'], load: ({ database }) => findMasterList(database) });
}
