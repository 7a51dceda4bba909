import { serverIdOf } from '@/features/sharing/contract';

import { FakeClock } from './system';
import { grantExpiry } from '../../server/shares/expiry';

function answer(status: number, body = {}) {
  return { ok: status < 300, status, json: async () => body };
}

/** Takes the place of `fetch`, for the failures that the real server cannot be made to show. */
export function fakeShareServer(services) {
  const expiries = new Map<string, Date>();
  const server = {
    /** 'works', 'hangs', or a status to answer with while doing nothing. */
    behaviour: 'works' as string | number,
    /** Its own, which setting the phone's does not move. */
    clock: new FakeClock(),
    calls: [],
    get liveIds() {
      return new Set([...expiries.keys()].filter((id) => expiries.get(id) > server.clock.now()));
    },
  };
  services.network.apiUrl = 'https://share.test';

  function handle(method: string, serverId: string, request) {
    if (method === 'POST') {
      expiries.set(serverId, grantExpiry(request, server.clock.now()));
      return answer(201, { serverId });
    }
    if (method === 'DELETE') {
      expiries.delete(serverId);
      return answer(204);
    }
    if (!server.liveIds.has(serverId)) return answer(410);
    return answer(200, { secondsLeft: (expiries.get(serverId) - server.clock.now()) / 1000 });
  }

  globalThis.fetch = async (url, { method, headers, body, signal }) => {
    const json = body && JSON.parse(body);
    server.calls.push({ method, url, headers, json });
    if (typeof server.behaviour === 'number') return answer(server.behaviour);

    const [path, sentAt] = url.split('?sentAt=');
    const serverId = json ? serverIdOf(json.token) : path.split('/').at(-1);
    const response = handle(method, serverId, { ...json, sentAt });
    if (server.behaviour === 'works') return response;
    return new Promise((_, reject) =>
      signal.addEventListener('abort', () => reject(new Error('Aborted'))),
    );
  };
  return server;
}
