import type { UseQueryResult } from '@tanstack/react-query';

import type { CatchUpStep } from '@/lib/catchUpStep';
import { useStored } from '@/lib/queries';

import { listLiveLinks } from '../services/linkStorage';
import { retryRevokes } from '../services/revokeLinks';
import type { ShareLink } from '../types';

const LINKS_KEY = ['shareLinks'];

export const revokeLinksStep: CatchUpStep = { run: retryRevokes };

export function useLiveLinks(documentId: string): UseQueryResult<ShareLink[]> {
  return useStored({
    key: [...LINKS_KEY, documentId],
    load: (services) => listLiveLinks(services, documentId),
  });
}
