import type { FastifyInstance } from 'fastify';

import { sharePath } from '@/features/sharing/contract';

import { createShareFinder } from './store';
import type { Database } from '../database/pool';
import { sendPage } from '../page/layout';
import { GONE_PAGE, TRY_AGAIN_PAGE } from '../page/notices';
import { sharePage } from '../page/sharePage';

const DEAD_LINKS_PER_MINUTE = 300;

/** Messengers often take the "." or ")" after a link, and what follows it, as part of the link. */
function tokenIn(pathEnd: string): string {
  return pathEnd.split(/[^0-9a-z]/i)[0];
}

export async function pageRoute(
  app: FastifyInstance,
  { database }: { database: Database },
): Promise<void> {
  const findShare = createShareFinder(database);
  // Only dead links count, so a whole hotel or airport behind one address can open live ones.
  const deadLinks = app.createRateLimit({ max: DEAD_LINKS_PER_MINUTE });

  // An outage must not tell the recipient that a live link has ended.
  app.setErrorHandler((error, request, reply) => {
    request.log.error(error);
    return sendPage(reply, 503, TRY_AGAIN_PAGE);
  });

  app.get<{ Params: { token: string } }>(sharePath(':token'), async (request, reply) => {
    const limit = await deadLinks(request, { increment: false });
    if (!limit.isAllowed && limit.isExceeded) {
      return sendPage(reply.header('retry-after', limit.ttlInSeconds), 429, TRY_AGAIN_PAGE);
    }

    const now = new Date();
    const share = await findShare(tokenIn(request.params.token), now);
    if (share) return sendPage(reply, 200, sharePage(share, now));

    await deadLinks(request);
    return sendPage(reply, 410, GONE_PAGE);
  });
}
