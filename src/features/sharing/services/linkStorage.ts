import { defineTable, type Sql } from '@/lib/database';
import type { Services } from '@/lib/services';

import type { LinkState, ListedLink, ServerShare, ShareLink } from '../types';

export const linkTable = defineTable<ShareLink>('shareLinks', {
  key: 'id',
  booleans: ['revoked', 'revokePending'],
  json: ['fields'],
});

export const unansweredTable = defineTable<ServerShare>('unansweredShares', { key: 'serverId' });

/** The server ids of links whose create is under way. */
export const beingCreated = new Set<string>();

function stateOf(link: ShareLink, now: Date): LinkState {
  if (link.revoked) return 'ended';
  if (link.revokePending) return 'revokePending';
  return hasTimeLeft(link, now) ? 'live' : 'timeUp';
}

export function hasTimeLeft({ expiresAt }: ShareLink, now: Date): boolean {
  return new Date(expiresAt) > now;
}

/** Newest first. */
export async function listLinks(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  documentId: string,
): Promise<ListedLink[]> {
  const links = await linkTable.all(database, 'WHERE documentId = ? ORDER BY rowid DESC', [
    documentId,
  ]);
  const listedAt = clock.now();
  return links.map((link) => ({ ...link, state: stateOf(link, listedAt), listedAt }));
}

/** Links that the user revoked, or whose document is gone, and that the server has yet to end. */
export function listPendingRevokes(sql: Sql): Promise<ShareLink[]> {
  return linkTable.all(sql, 'WHERE NOT revoked AND (revokePending OR documentId IS NULL)');
}

/** Links whose create got no answer, and so may be live although nobody has their address. */
export async function listUnanswered(sql: Sql): Promise<ServerShare[]> {
  return (await unansweredTable.all(sql)).filter(({ serverId }) => !beingCreated.has(serverId));
}
