import type { UseQueryResult } from '@tanstack/react-query';

import { type StoredQuery, useStored } from '@/lib/queries';

import { hasTimeLeft, listLinks, listPendingRevokes } from '../services/linkStorage';
import { strings } from '../strings';
import type { ListedLink } from '../types';

// A link's time runs out without any write, so what shows one reads it again this often.
const TICK_MS = 15_000;

const pendingRevokeCountQuery: StoredQuery<number> = {
  key: ['pendingRevokeCount'],
  load: async ({ database }) => (await listPendingRevokes(database)).length,
};

/** The revokes that the server has yet to confirm, whatever the phone's clock says of their links. */
export function usePendingRevokeCount(): number {
  return useStored(pendingRevokeCountQuery).data ?? 0;
}

export function useLinks(documentId: string): UseQueryResult<ListedLink[]> {
  return useStored(
    { key: ['shareLinks', documentId], load: (services) => listLinks(services, documentId) },
    { gcTime: 0, refetchInterval: ({ state }) => Boolean(state.data?.length) && TICK_MS },
  );
}

/** A link whose revoke is pending still works, so it counts as live. */
export function useLinkCounts(documentId: string): { live: number; notEnded: number } {
  const notEnded = (useLinks(documentId).data ?? []).filter(({ state }) => state !== 'ended');
  const live = notEnded.filter((link) => hasTimeLeft(link, link.listedAt));
  return { live: live.length, notEnded: notEnded.length };
}

/** What an edit or a delete means for the document's live links. Neither is set if it has none. */
export function useLinkWarnings(documentId: string): {
  editWarning?: string;
  deleteWarning?: string;
} {
  const { live } = useLinkCounts(documentId);
  if (live === 0) return {};
  return { editWarning: strings.editWarning(live), deleteWarning: strings.deleteWarning(live) };
}
