import { buildApp } from './app';
import { readConfig } from './config';
import { openDatabase } from './database';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const database = await openDatabase(config.DATABASE_URL);
  const app = await buildApp(database, config.TRUST_PROXY);

  // Ctrl-C arrives twice under npm, from the terminal and from npm, so the handlers stay on.
  const stopRequested = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  await app.listen({ host: config.HOST, port: config.PORT });

  await stopRequested;
  await app.close();
  await database.end();
}

main().catch((error: Error) => {
  console.error(`The server cannot run: ${error.message}`);
  process.exit(1);
});
