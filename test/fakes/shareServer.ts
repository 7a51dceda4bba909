import { serverIdOf } from '@/features/sharing/contract';

/** Takes the place of `fetch`, for the failures that the real server cannot be made to show. */
export function fakeShareServer(services) {
  const server = {
    /** 'works', 'hangs', or a status to refuse with. */
    behaviour: 'works' as string | number,
    calls: [],
    liveIds: new Set(),
  };
  services.network.apiUrl = 'https://share.test';

  globalThis.fetch = async (url, { method, headers, body, signal }) => {
    const json = body && JSON.parse(body);
    server.calls.push({ method, url, headers, json });
    if (typeof server.behaviour === 'number') return { ok: false, status: server.behaviour };

    const serverId = json ? serverIdOf(json.token) : url.split('/').at(-1);
    if (method === 'POST') server.liveIds.add(serverId);
    if (server.behaviour === 'hangs') {
      await new Promise((_, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      );
    }
    if (method === 'POST') return { ok: true, status: 201, json: async () => ({ serverId }) };

    server.liveIds.delete(serverId);
    return { ok: true, status: 204 };
  };
  return server;
}
