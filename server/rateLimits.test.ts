import { aShare, asDevice, openLink, postShare, randomToken, startTestServer } from '@test/server';

const from = (address) => ({ ...asDevice(randomToken()), 'x-forwarded-for': address });

async function statuses(count, request) {
  const seen = [];
  for (let index = 0; index < count; index += 1) seen.push((await request(index)).status);
  return seen;
}

let server;

describe('with no proxy named', () => {
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());

  it('refuses the 121st link of a minute, whatever device and address it claims', async () => {
    const seen = await statuses(121, (index) =>
      postShare(server, aShare(), from(`192.0.2.${index}`)),
    );

    expect(seen.slice(-2)).toEqual([201, 429]);
  });
});

describe('behind a trusted proxy', () => {
  const share = aShare();
  beforeAll(async () => {
    server = await startTestServer({ TRUST_PROXY: '127.0.0.1' });
    await postShare(server, share);
    await statuses(300, () => openLink(server, randomToken(), from('192.0.2.1')));
  });
  afterAll(() => server.stop());

  it('asks an address that has opened 300 dead links to wait', async () => {
    expect(await openLink(server, randomToken(), from('192.0.2.1'))).toMatchObject({
      status: 429,
      html: expect.stringContaining('Try again shortly'),
    });
  });

  it('believes only the address that the proxy added', async () => {
    const page = await openLink(server, randomToken(), from('192.0.2.99, 192.0.2.1'));

    expect(page.status).toBe(429);
  });

  it('keeps a live link open to another address, however often it asks', async () => {
    const seen = await statuses(301, () => openLink(server, share.token, from('192.0.2.2')));

    expect(new Set(seen)).toEqual(new Set([200]));
  });
});
