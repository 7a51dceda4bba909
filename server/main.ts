import type { FastifyInstance } from 'fastify';

import { buildApp } from './app';
import { readConfig } from './config';
import { openDatabase } from './database/openDatabase';

const SHUTDOWN_GRACE_MS = 5000;

/** Lets requests in hand finish, but does not wait on a client that keeps its connection open. */
async function shutDown(app: FastifyInstance): Promise<void> {
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearTimeout(deadline);
}

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const database = await openDatabase(config);
  const app = await buildApp(database, config);

  // Ctrl-C arrives twice under npm, from the terminal and from npm, so the handlers stay on.
  const stopRequested = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  await app.listen({ host: config.HOST, port: config.PORT });

  await stopRequested;
  await shutDown(app);
  await database.close();
}

main().catch((error: Error) => {
  console.error(`The server cannot run: ${error.message}`);
  process.exit(1);
});
