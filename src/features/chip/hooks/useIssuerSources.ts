import type { UseQueryResult } from '@tanstack/react-query';

import { useStored } from '@/lib/queries';

import { type IssuerSource, listIssuerSources } from '../services/issuerSources';

export function useIssuerSources(): UseQueryResult<IssuerSource[]> {
  return useStored({ key: ['issuerSources'], load: ({ database }) => listIssuerSources(database) });
}
