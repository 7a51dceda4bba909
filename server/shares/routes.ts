import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import {
  createShareQuerySchema,
  createShareRequestSchema,
  serverIdOf,
  tokenSchema,
  type CreateShareResponse,
  type ShareStatus,
} from '@/features/sharing/contract';

import type { Database } from '../database/pool';
import { requireDeviceToken } from '../deviceToken';
import { parseOrRefuse, Refusal } from '../refusal';
import { grantExpiry } from './expiry';
import { eraseExpiredShares, findExpiry, revokeShare, storeShare } from './store';

const CALLS_PER_MINUTE = 120;
const SWEEP_INTERVAL_MS = 60_000;
const ENDED = 'This link was revoked or has expired.';

const linkParamsSchema = z.object({ serverId: tokenSchema });

/** Many clients call every request JSON, and Fastify would refuse such a revoke for its empty body. */
async function ignoreContentType(request: FastifyRequest): Promise<void> {
  delete request.headers['content-type'];
}

export async function shareRoutes(
  app: FastifyInstance,
  { database }: { database: Database },
): Promise<void> {
  // Counted by address, since anyone can make up a device token.
  const limited = { config: { rateLimit: { max: CALLS_PER_MINUTE } } };

  app.post('/shares', limited, async (request, reply): Promise<CreateShareResponse> => {
    const deviceToken = requireDeviceToken(request);
    const body = parseOrRefuse(createShareRequestSchema, request.body);
    const { sentAt } = parseOrRefuse(createShareQuerySchema, request.query);
    const now = new Date();
    const expiresAt = grantExpiry({ expiresAt: body.expiresAt, sentAt }, now);

    const outcome = await storeShare(database, { ...body, expiresAt, deviceToken }, now);
    if (outcome === 'taken') throw new Refusal(409, 'Another link already has this token.');
    if (outcome === 'ended') throw new Refusal(410, ENDED);
    reply.code(201);
    return { serverId: serverIdOf(body.token) };
  });

  app.get('/shares/:serverId', limited, async (request): Promise<ShareStatus> => {
    const deviceToken = requireDeviceToken(request);
    const { serverId } = parseOrRefuse(linkParamsSchema, request.params);

    const expiresAt = await findExpiry(database, serverId, deviceToken);
    const now = new Date();
    if (expiresAt === 'not_yours') throw new Refusal(403, 'Another device made this link.');
    if (!expiresAt || expiresAt <= now) throw new Refusal(410, ENDED);
    return { secondsLeft: differenceInSeconds(expiresAt, now) };
  });

  app.delete(
    '/shares/:serverId',
    { ...limited, preParsing: ignoreContentType },
    async (request, reply) => {
      const deviceToken = requireDeviceToken(request);
      const { serverId } = parseOrRefuse(linkParamsSchema, request.params);

      if ((await revokeShare(database, serverId, deviceToken)) === 'not_yours') {
        throw new Refusal(403, 'Only the device that made a link can revoke it.');
      }
      return reply.code(204).send();
    },
  );

  const sweep = (): Promise<void> =>
    eraseExpiredShares(database, new Date()).catch((error: unknown) => app.log.error(error));
  const sweeps = setInterval(sweep, SWEEP_INTERVAL_MS);
  app.addHook('onReady', sweep);
  app.addHook('onClose', async () => clearInterval(sweeps));
}
