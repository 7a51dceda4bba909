import { FakeSecrets, nodeRandom } from '@test/fakes/security';

import { callApi, loadDeviceToken } from './api';

const API = 'https://api.example.com';
const revoke = { method: 'DELETE', path: '/shares/1', deviceToken: 'abc' };

function serverAnswers(status) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(null, { status }));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('keeps the device token that it made on first use', async () => {
  const phone = { secrets: new FakeSecrets(), random: nodeRandom };
  const first = await loadDeviceToken(phone);

  expect(await loadDeviceToken(phone)).toBe(first);
});

it('sends the token, and no content type without a body', async () => {
  const fetch = serverAnswers(204);

  await callApi(API, revoke);

  expect(fetch.mock.lastCall[1].headers).toEqual({ Authorization: 'Bearer abc' });
});

it('reports a refusal with its status', async () => {
  serverAnswers(429);

  await expect(callApi(API, revoke)).rejects.toMatchObject({ status: 429 });
});

it('gives up on a silent server after 10 seconds', () => {
  jest.useFakeTimers();
  const fetch = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => undefined));

  callApi(API, revoke);
  jest.advanceTimersByTime(10_000);

  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});
