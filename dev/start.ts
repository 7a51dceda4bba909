import concurrently from 'concurrently';

import { createDatabase, devDatabaseUrl, explainDatabaseError } from './database';
import { copyVendorFiles, OFFLINE_EXPO } from './preview/prepare';

const PORT = process.env.PORT ?? '3000';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';

const preview = {
  name: 'app',
  command: `expo start dev/preview --localhost --port ${Number(PREVIEW_PORT)}`,
  env: { ...OFFLINE_EXPO, PORT },
};
const server = {
  name: 'server',
  command: 'npm run --silent server',
  env: { DATABASE_URL: devDatabaseUrl(), PORT },
};

async function hasDatabase(): Promise<boolean> {
  try {
    await createDatabase(devDatabaseUrl());
    return true;
  } catch (error) {
    console.warn(`${explainDatabaseError(error)} The app runs without its server.`);
    return false;
  }
}

async function main(): Promise<void> {
  copyVendorFiles();
  const commands = (await hasDatabase()) ? [preview, server] : [preview];
  console.log(`Stampfold preview: http://localhost:${PREVIEW_PORT}`);
  await concurrently(commands).result.catch(() => (process.exitCode = 1));
}

main();
