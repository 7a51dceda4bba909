import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Pool } from 'mysql2/promise';
import { z } from 'zod';

import {
  createShareRequestSchema,
  serverIdOf,
  tokenSchema,
  type CreateShareResponse,
} from '@/features/sharing/contract';

import { requireDeviceToken } from '../deviceToken';
import { parseOrRefuse, Refusal } from '../refusal';
import { grantExpiry } from './expiry';
import { eraseExpiredShares, revokeShare, storeShare } from './store';

const WRITES_PER_MINUTE = 120;
const SWEEP_INTERVAL_MS = 60_000;

const revokeParamsSchema = z.object({ serverId: tokenSchema });

/** Many clients call every request JSON, and Fastify would refuse such a revoke for its empty body. */
async function ignoreContentType(request: FastifyRequest): Promise<void> {
  delete request.headers['content-type'];
}

export async function shareRoutes(
  app: FastifyInstance,
  { database }: { database: Pool },
): Promise<void> {
  // Counted by address, since anyone can make up a device token.
  const limited = { config: { rateLimit: { max: WRITES_PER_MINUTE } } };

  app.post('/shares', limited, async (request, reply): Promise<CreateShareResponse> => {
    const deviceToken = requireDeviceToken(request);
    const body = parseOrRefuse(createShareRequestSchema, request.body);
    const now = new Date();
    const expiresAt = grantExpiry(new Date(body.expiresAt), now);

    const outcome = await storeShare(database, { ...body, expiresAt, deviceToken }, now);
    if (outcome === 'taken') throw new Refusal(409, 'Another link already has this token.');
    if (outcome === 'ended') throw new Refusal(410, 'This link was revoked or has expired.');
    reply.code(201);
    return { serverId: serverIdOf(body.token) };
  });

  app.delete(
    '/shares/:serverId',
    { ...limited, preParsing: ignoreContentType },
    async (request, reply) => {
      const deviceToken = requireDeviceToken(request);
      const { serverId } = parseOrRefuse(revokeParamsSchema, request.params);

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
