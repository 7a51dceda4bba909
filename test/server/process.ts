import { spawn } from 'node:child_process';
import path from 'node:path';

import { createTestDatabase } from './database';

const FROM_SOURCE = {
  folder: path.join(__dirname, '..', '..'),
  nodeArguments: ['--import', 'tsx', 'server/main.ts'],
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Runs the server on a free loopback port. Rejects with its output if it does not start. */
export async function startServerProcess(settings: Record<string, string>, program = FROM_SOURCE) {
  const child = spawn(process.execPath, program.nodeArguments, {
    cwd: program.folder,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', TRUST_PROXY: '', ...settings },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = output.match(/listening at (http:[^"]+)"/)?.[1];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    exitCode.then((code) => reject(new Error(`The server exited with ${code}: ${output}`)));
  });

  return {
    /** Such as http://127.0.0.1:41873 */
    url,
    /** All that the server has logged so far. */
    output: () => output,
    /** Asks the server to shut down, and gives its exit code. */
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}

/** The real server on a database of its own. `stop` removes both. */
export async function startTestServer(
  settings: Record<string, string> = {},
  program = FROM_SOURCE,
) {
  const database = await createTestDatabase();
  const server = await startServerProcess(
    { DATABASE_URL: database.url, ...settings },
    program,
  ).catch(async (error) => {
    await database.drop();
    throw error;
  });

  return {
    ...server,
    database,
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
