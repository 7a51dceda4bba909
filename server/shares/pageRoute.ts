import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Pool } from 'mysql2/promise';

import { sharePath } from '@/features/sharing/contract';

import { createShareFinder } from './store';
import { GONE_PAGE, TRY_AGAIN_PAGE } from '../page/notices';
import { sharePage } from '../page/sharePage';

const DEAD_LINKS_PER_MINUTE = 300;

function sendPage(reply: FastifyReply, status: number, page: string): FastifyReply {
  return reply.code(status).type('text/html; charset=utf-8').send(page);
}

export async function pageRoute(
  app: FastifyInstance,
  { database }: { database: Pool },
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
    const share = await findShare(request.params.token, now);
    if (share) return sendPage(reply, 200, sharePage(share, now));

    await deadLinks(request);
    return sendPage(reply, 410, GONE_PAGE);
  });
}
