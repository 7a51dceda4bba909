import Fastify from 'fastify';
import { once } from 'node:events';

import { specimenImages } from '@test/cases/smartfill/specimens';
import { asDevice, DEVICE_TOKEN } from '@test/server';

import { smartFillRoute } from './route';

const mockRead = jest.fn();
jest.mock('./sideReader', () => ({
  createSideReader: () => ({ start: async () => {}, read: mockRead, close() {} }),
}));

it('tells the reader to stop when the phone hangs up', async () => {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(smartFillRoute);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const phone = new AbortController();
  const stopped = new Promise((resolve) =>
    mockRead.mockImplementation(async (_job, signal) => {
      phone.abort();
      await once(signal, 'abort');
      resolve(signal.reason);
      throw signal.reason;
    }),
  );
  const body = new FormData();
  body.append('front', new Blob([specimenImages('id-card').front]));

  const request = { method: 'POST', headers: asDevice(DEVICE_TOKEN), body, signal: phone.signal };
  await expect(fetch(`${url}/smartfill`, request)).rejects.toThrow();

  expect(await stopped).toMatchObject({ statusCode: 408 });
  await app.close();
});
