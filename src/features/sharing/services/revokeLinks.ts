import { callApi } from '@/lib/api';
import type { Services } from '@/lib/services';

import type { ServerShare, ShareLink } from '../types';
import { linkTable, listPendingRevokes, listUnanswered, unansweredTable } from './linkStorage';

type Revoker = Pick<Services, 'database' | 'network'>;

/** Says whether the server confirmed it. */
async function askToRevoke(
  { network }: Revoker,
  { serverId, deviceToken }: ServerShare,
): Promise<boolean> {
  if (network.apiUrl === null || !(await network.isOnline())) return false;
  try {
    // A proxy's holding page can answer 200 to anything.
    await callApi(network.apiUrl, {
      method: 'DELETE',
      path: `/shares/${serverId}`,
      deviceToken,
      expectedStatus: 204,
    });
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

async function revokeUnanswered(services: Revoker, share: ServerShare): Promise<void> {
  if (!(await askToRevoke(services, share))) return;
  await unansweredTable.remove(services.database, share.serverId);
}

export async function retryRevokes(services: Revoker): Promise<void> {
  const pending = await listPendingRevokes(services.database);
  const unanswered = await listUnanswered(services.database);
  await Promise.all([
    ...pending.map((link) => finishRevoke(services, link)),
    ...unanswered.map((share) => revokeUnanswered(services, share)),
  ]);
}
