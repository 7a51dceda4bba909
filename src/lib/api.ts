import { bytesToHex } from '@noble/hashes/utils.js';

import type { Services } from './services';

const TIMEOUT_MS = 10_000;
const DEVICE_TOKEN_BYTES = 32;

/** The server answered, and said no. Any other error leaves open what the server did. */
export class ApiRefusal extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`The server answered ${status}`);
    this.status = status;
  }
}

interface ApiRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  deviceToken: string;
  contentType?: string;
  body?: BodyInit;
  /** The only status that counts as success. Without it, any 2xx does. */
  expectedStatus?: number;
}

/** This install's random name, made on first use. There are no accounts. */
export async function loadDeviceToken({
  secrets,
  random,
}: Pick<Services, 'secrets' | 'random'>): Promise<string> {
  const stored = await secrets.get('deviceToken');
  if (stored !== null) return stored;

  const token = bytesToHex(await random.bytes(DEVICE_TOKEN_BYTES));
  await secrets.set('deviceToken', token);
  return token;
}

/** Gives the answer's JSON, or null when it has no body. */
export async function callApi(
  apiUrl: string,
  { method, path, deviceToken, contentType, body, expectedStatus }: ApiRequest,
): Promise<unknown> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  const headers = {
    Authorization: `Bearer ${deviceToken}`,
    ...(contentType && { 'Content-Type': contentType }),
  };

  try {
    const response = await fetch(apiUrl + path, { method, headers, body, signal: timeout.signal });
    const isSuccess = expectedStatus ? response.status === expectedStatus : response.ok;
    if (!isSuccess) throw new ApiRefusal(response.status);
    return response.status === 204 ? null : await response.json();
  } finally {
    clearTimeout(timer);
  }
}
