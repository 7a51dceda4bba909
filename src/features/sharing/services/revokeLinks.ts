import { callApi } from '@/lib/api';
import type { Services } from '@/lib/services';

import type { ServerShare, ShareLink } from '../types';
import { beingCreated, linkTable, unansweredTable } from './linkStorage';

type Revoker = Pick<Services, 'database' | 'network'>;

/** Says whether the server confirmed it. */
async function askToRevoke(
  { network }: Revoker,
  { serverId, deviceToken }: ServerShare,
): Promise<boolean> {
  if (network.apiUrl === null || !(await network.isOnline())) return false;
  try {
    await callApi(network.apiUrl, { method: 'DELETE', path: `/shares/${serverId}`, deviceToken });
    return true;
  } catch {
    return false;
  }
}

async function finishRevoke(services: Revoker, link: ShareLink): Promise<boolean> {
  if (!(await askToRevoke(services, link))) return false;
  await linkTable.update(services.database, link.id, { revoked: true, revokePending: false });
  return true;
}

/** Says whether the link is dead now. If not, it stays pending for `retryRevokes`. */
export async function revokeLink(services: Revoker, link: ShareLink): Promise<boolean> {
  await linkTable.update(services.database, link.id, { revokePending: true });
  return finishRevoke(services, link);
}

/** Revokes pending links, those of deleted documents, and those whose create got no answer. */
export async function retryRevokes(services: Revoker): Promise<void> {
  const { database } = services;

  const pending = 'WHERE NOT revoked AND (revokePending OR documentId IS NULL)';
  for (const link of await linkTable.all(database, pending)) await finishRevoke(services, link);

  const unanswered = await unansweredTable.all(database);
  for (const share of unanswered.filter(({ serverId }) => !beingCreated.has(serverId))) {
    if (await askToRevoke(services, share)) await unansweredTable.remove(database, share.serverId);
  }
}
