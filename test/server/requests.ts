import { randomBytes } from 'node:crypto';

import { serverIdOf, sharePath } from '@/features/sharing/contract';

type Server = { url: string };
type Headers = Record<string, string>;

export function randomToken() {
  return randomBytes(32).toString('hex');
}

export function hoursFromNow(hours: number) {
  return new Date(Date.now() + hours * 3_600_000).toISOString();
}

export function asDevice(deviceToken: string): Headers {
  return { authorization: `Bearer ${deviceToken}` };
}

export const DEVICE_TOKEN = 'd'.repeat(64);

/** The body of a POST /shares for a 24-hour link. */
export function aShare(changes: object = {}) {
  return {
    token: randomToken(),
    fields: { surname: 'Tremblay', number: 'AB123456' },
    expiresAt: hoursFromNow(24),
    ...changes,
  };
}

export function postShare(
  server: Server,
  body: object,
  headers = asDevice(DEVICE_TOKEN),
  query = '',
) {
  return fetch(`${server.url}/shares${query}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

export function revokeLink(server: Server, token: string, headers = asDevice(DEVICE_TOKEN)) {
  return fetch(`${server.url}/shares/${serverIdOf(token)}`, { method: 'DELETE', headers });
}

export function askAboutLink(server: Server, token: string, headers = asDevice(DEVICE_TOKEN)) {
  return fetch(`${server.url}/shares/${serverIdOf(token)}`, { headers });
}

export async function openLink(server: Server, token: string, headers: Headers = {}) {
  const response = await fetch(server.url + sharePath(token), { headers });
  return { status: response.status, headers: response.headers, html: await response.text() };
}

export function postSmartFill(
  server: Server,
  parts: Record<string, Uint8Array>,
  headers = asDevice(DEVICE_TOKEN),
) {
  const body = new FormData();
  for (const [name, bytes] of Object.entries(parts)) {
    body.append(name, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), `${name}.jpg`);
  }
  return fetch(`${server.url}/smartfill`, { method: 'POST', headers, body });
}
