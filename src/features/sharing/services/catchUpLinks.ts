import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { ApiRefusal, callApi } from '@/lib/api';
import type { CatchUpStep } from '@/lib/catchUpStep';
import type { Services } from '@/lib/services';

import { type ShareStatus, shareStatusSchema } from '../contract';
import type { ShareLink } from '../types';
import { hasTimeLeft, linkTable } from './linkStorage';
import { retryRevokes } from './revokeLinks';

async function askAbout(
  { network }: Services,
  { serverId, deviceToken }: ShareLink,
): Promise<ShareStatus | 'ended' | 'unknown'> {
  if (network.apiUrl === null || !(await network.isOnline())) return 'unknown';
  try {
    const path = `/shares/${serverId}`;
    return shareStatusSchema.parse(
      await callApi(network.apiUrl, { method: 'GET', path, deviceToken }),
    );
  } catch (error) {
    return error instanceof ApiRefusal && error.status === 410 ? 'ended' : 'unknown';
  }
}

/** The phone's clock may have been set since, or the link revoked from the phone before this one. */
async function checkWithServer(services: Services, link: ShareLink): Promise<void> {
  const { database, clock } = services;
  const status = await askAbout(services, link);
  if (status === 'unknown') return;
  if (status === 'ended') return linkTable.update(database, link.id, { revoked: true });

  const expiresAt = addSeconds(clock.now(), status.secondsLeft).toISOString();
  // Less than a minute is the answer's time on its way, and not worth a write.
  if (differenceInMinutes(expiresAt, link.expiresAt) === 0) return;
  await linkTable.update(database, link.id, { expiresAt });
}

/** A revoked link stays until its time is up, so that a restore cannot make it look live. */
async function pruneLinks({ database, clock, network }: Services): Promise<void> {
  for (const link of await linkTable.all(database)) {
    const awaitsServer = !link.revoked && network.apiUrl !== null;
    if (!awaitsServer && !hasTimeLeft(link, clock.now())) await linkTable.remove(database, link.id);
  }
}

export const shareLinksStep: CatchUpStep = {
  async run(services) {
    const inUse = 'WHERE NOT revoked AND NOT revokePending AND documentId IS NOT NULL';
    const links = await linkTable.all(services.database, inUse);
    await Promise.all([
      retryRevokes(services),
      ...links.map((link) => checkWithServer(services, link)),
    ]);
    await pruneLinks(services);
  },
};
