import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

import apiProxy from '@dev/preview/apiProxy';
import { copyVendorFiles, OFFLINE_EXPO } from '@dev/preview/prepare';

/** Exports the preview as a release would be built, and serves it on a free loopback port. */
export async function servePreview(apiUrl?: string) {
  copyVendorFiles();
  execSync('npx expo export dev/preview --platform web', {
    env: { ...process.env, ...OFFLINE_EXPO },
  });

  const files = sirv('dev/preview/dist', { single: true });
  const proxy = apiUrl ? apiProxy(apiUrl) : null;
  const server = createServer((request, response) =>
    proxy ? proxy(request, response, () => files(request, response)) : files(request, response),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
