import { defineTable } from '@/lib/database';
import type { Services } from '@/lib/services';

import type { ServerShare, ShareLink } from '../types';

export const linkTable = defineTable<ShareLink>('shareLinks', {
  key: 'id',
  booleans: ['revoked', 'revokePending'],
  json: ['fields'],
});

export const unansweredTable = defineTable<ServerShare>('unansweredShares', { key: 'serverId' });

/** The server ids of links whose create is under way. */
export const beingCreated = new Set<string>();

/** Newest first. A link whose revoke is pending still works, so it is among them. */
export function listLiveLinks(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  documentId: string,
): Promise<ShareLink[]> {
  return linkTable.all(
    database,
    'WHERE documentId = ? AND NOT revoked AND expiresAt > ? ORDER BY rowid DESC',
    [documentId, clock.now().toISOString()],
  );
}
