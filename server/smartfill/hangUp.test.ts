import Fastify from 'fastify';
import childProcess from 'node:child_process';
import { once } from 'node:events';

import { specimenImages, SPECIMENS } from '@test/cases/smartfill/specimens';
import { asDevice, DEVICE_TOKEN } from '@test/server';

import { smartFillRoute } from './route';

const app = Fastify({ forceCloseConnections: true });
let url;
let frontReader;

beforeAll(async () => {
  // The readers are the real ones. Under Jest they inherit no loader for TypeScript.
  const { fork } = childProcess;
  const forks = jest
    .spyOn(childProcess, 'fork')
    .mockImplementation((entry, options) =>
      fork(entry, { ...options, execArgv: ['--import', 'tsx'] }),
    );
  await app.register(smartFillRoute);
  url = await app.listen({ host: '127.0.0.1', port: 0 });
  frontReader = forks.mock.results[0].value;
});
afterAll(() => app.close());

function postFront(name, signal) {
  const body = new FormData();
  body.append('front', new Blob([specimenImages(name).front]));
  return fetch(`${url}/smartfill`, {
    method: 'POST',
    headers: asDevice(DEVICE_TOKEN),
    body,
    signal,
  });
}

async function hangUpOnceReadingStarts() {
  const phone = new AbortController();
  const send = frontReader.send.bind(frontReader);
  jest.spyOn(frontReader, 'send').mockImplementationOnce((job) => send(job, () => phone.abort()));
  await expect(postFront('id-card', phone.signal)).rejects.toThrow();
}

it('stops the reading when the phone hangs up', async () => {
  await hangUpOnceReadingStarts();

  const [answer] = await once(frontReader, 'message');

  expect(answer).toBe('stopped');
});

it('gives the next phone its own card', async () => {
  await hangUpOnceReadingStarts();

  const { fields } = await (await postFront('residence-permit')).json();

  expect(fields.surname).toBe(SPECIMENS['residence-permit'].surname);
});
