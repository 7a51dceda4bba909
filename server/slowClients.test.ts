import { postSmartFill, stallRequest, stallUpload, startTestServer } from '@test/server';

let server;

describe('a request that is not all there in time', () => {
  // Far less than the 30 seconds that Node would take to notice by itself.
  const TEST_TIMEOUT_MS = 15_000;
  beforeAll(async () => {
    server = await startTestServer({ REQUEST_TIMEOUT_MS: '300' });
  });
  afterAll(() => server.stop());

  const JSON_START = 'Content-Type: application/json\r\nContent-Length: 90\r\n\r\n{';

  it.each([
    ['headers', () => stallRequest(server, 'GET /health HTTP/1.1\r\nHo')],
    ['JSON', () => stallRequest(server, `POST /shares HTTP/1.1\r\nHost: a\r\n${JSON_START}`)],
    ['images', () => stallUpload(server)],
  ])(
    'gets 408 when it stops in its %s',
    async (_part, stall) => {
      const { answer } = await stall();

      expect(await answer).toContain('HTTP/1.1 408');
    },
    TEST_TIMEOUT_MS,
  );
});

describe('with sixteen uploads stalled, fifteen of them from one address', () => {
  let stalled;
  beforeEach(async () => {
    server = await startTestServer({ TRUST_PROXY: '127.0.0.1' });
    stalled = [await stallUpload(server, '192.0.2.1')];
    while (stalled.length < 16) stalled.push(await stallUpload(server, '192.0.2.2'));
  });
  afterEach(() => {
    stalled.forEach(({ socket }) => socket.destroy());
    return server.stop();
  });

  it('still receives another', async () => {
    const response = await postSmartFill(server, { front: Buffer.from('hello') });

    expect((await response.json()).message).toContain('front: this is not a JPEG');
  });

  it('makes room by cutting off the oldest of the fifteen', async () => {
    await postSmartFill(server, { front: Buffer.from('hello') });

    expect(await stalled[1].answer).toContain('The upload was too slow');
    expect(stalled.filter(({ socket }) => socket.closed)).toHaveLength(1);
  });
});
