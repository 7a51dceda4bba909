import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import type { Pool } from 'mysql2/promise';

import { STYLE_SOURCE } from './page/style';
import { Refusal } from './refusal';
import { pageRoute } from './shares/pageRoute';
import { shareRoutes } from './shares/routes';
import { smartFillRoute } from './smartfill/route';

const LARGEST_JSON_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const status = error.statusCode ?? 500;
  if (status === 500) {
    request.log.error(error);
    reply.code(500).send({ message: 'Something went wrong on the server. Try again.' });
    return;
  }
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(status).send({ message: error.message });
}

/** One line a request. A path holds a share token, so it gets the route's pattern. */
async function logRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    milliseconds: Math.round(reply.elapsedTime),
  });
}

/** `trustProxy` lists the proxies whose X-Forwarded-For is believed. */
export async function buildApp(database: Pool, trustProxy?: string): Promise<FastifyInstance> {
  const app = Fastify({
    trustProxy,
    bodyLimit: LARGEST_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A link that a messenger has mangled should still end on our page.
    routerOptions: { ignoreTrailingSlash: true, maxParamLength: 2000 },
    logger: true,
    logController: new LogController({ disableRequestLogging: true }),
  });

  await app.register(helmet, {
    frameguard: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: [STYLE_SOURCE],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  await app.register(rateLimit, { global: false, timeWindow: '1 minute' });
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' });
  });
  app.addHook('onResponse', logRequest);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'There is nothing at this address.');
  });

  app.get('/health', async (request) => {
    await database.query('SELECT 1').catch((error: unknown) => {
      request.log.error(error);
      throw new Refusal(503, 'The database is not reachable.');
    });
    return { status: 'ok' };
  });
  await app.register(shareRoutes, { database });
  await app.register(pageRoute, { database });
  await app.register(smartFillRoute);
  return app;
}
