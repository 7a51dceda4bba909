import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { createDatabase } from './database';
import { copyVendorFiles, OFFLINE_EXPO } from './preview/prepare';

const PORT = process.env.PORT ?? '3000';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';

const preview = {
  name: 'app',
  command: `expo start dev/preview --localhost --port ${Number(PREVIEW_PORT)}`,
  env: { ...OFFLINE_EXPO, PORT },
};

async function commandsToRun(): Promise<ConcurrentlyCommandInput[]> {
  try {
    const env = { DATABASE_URL: await createDatabase(), PORT };
    return [preview, { name: 'server', command: 'npm run --silent server', env }];
  } catch (error) {
    console.warn(`${(error as Error).message} The app runs without its server.`);
    return [preview];
  }
}

async function main(): Promise<void> {
  copyVendorFiles();
  const commands = await commandsToRun();
  console.log(`Stampfold preview: http://localhost:${PREVIEW_PORT}`);
  await concurrently(commands).result.catch(() => (process.exitCode = 1));
}

main();
