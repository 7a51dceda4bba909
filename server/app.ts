import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';

import type { Config } from './config';
import type { Database } from './database/pool';
import { aboutRoutes } from './page/aboutRoutes';
import { STYLE_SOURCE } from './page/style';
import { Refusal } from './refusal';
import { pageRoute } from './shares/pageRoute';
import { shareRoutes } from './shares/routes';
import { smartFillRoute } from './smartfill/route';

const LARGEST_JSON_BYTES = 16 * 1024;
const TIMEOUT_CHECK_MS = 250;

function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const status = error.statusCode ?? 500;
  if (status === 500) {
    request.log.error(error);
    reply.code(500).send({ message: 'Something went wrong on the server. Try again.' });
    return;
  }
  if (status === 503 && error.cause) request.log.error(error);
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

export async function buildApp(database: Database, config: Config): Promise<FastifyInstance> {
  const app = Fastify({
    trustProxy: config.TRUST_PROXY,
    bodyLimit: LARGEST_JSON_BYTES,
    requestTimeout: config.REQUEST_TIMEOUT_MS,
    // Node goes by the longer of its two limits, and by default looks only every 30 seconds.
    http: {
      headersTimeout: config.REQUEST_TIMEOUT_MS,
      connectionsCheckingInterval: TIMEOUT_CHECK_MS,
    },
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

  app.get('/health', async () => {
    await database.query('SELECT 1');
    return { status: 'ok' };
  });
  await app.register(shareRoutes, { database });
  await app.register(pageRoute, { database });
  await app.register(aboutRoutes, { supportEmail: config.SUPPORT_EMAIL });
  await app.register(smartFillRoute);
  return app;
}
