import {
  aShare,
  asDevice,
  askAboutLink,
  hoursFromNow,
  postShare,
  randomToken,
  revokeLink,
  startTestServer,
} from '@test/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createLink(changes) {
  const share = aShare(changes);
  await postShare(server, share);
  return share;
}

function postAt(sentAt, share) {
  return postShare(server, share, undefined, `?sentAt=${sentAt}`);
}

async function hoursLeft({ token }) {
  const { secondsLeft } = await (await askAboutLink(server, token)).json();
  return secondsLeft / 3600;
}

describe('a link’s life', () => {
  it.each([120, -120, 9000])('is 24 hours from a phone that is %d hours ahead', async (ahead) => {
    const share = aShare({ expiresAt: hoursFromNow(ahead + 24) });

    await postAt(hoursFromNow(ahead), share);

    expect(await hoursLeft(share)).toBeCloseTo(24, 1);
  });

  it('runs to expiresAt when the request has no sentAt', async () => {
    expect(await hoursLeft(await createLink({ expiresAt: hoursFromNow(72) }))).toBeCloseTo(72, 1);
  });

  it('is cut to 7 days when the request is six minutes over', async () => {
    const link = await createLink({ expiresAt: hoursFromNow(168.1) });

    expect(await hoursLeft(link)).toBeCloseTo(168, 1);
  });

  it('cannot be stretched past 7 days by an early sentAt', async () => {
    expect((await postAt(hoursFromNow(-200), aShare())).status).toBe(400);
  });

  it('is refused for a sentAt that is no instant', async () => {
    const { message } = await (await postAt('yesterday', aShare())).json();

    expect(message).toMatch(/^sentAt: must be an ISO instant/);
  });

  it('is not extended by a repeat', async () => {
    const link = await createLink({ expiresAt: hoursFromNow(24) });

    await postShare(server, { ...link, expiresAt: hoursFromNow(72) });

    expect(await hoursLeft(link)).toBeCloseTo(24, 1);
  });
});

describe('asking how long a link has left', () => {
  it('gives 410 once it is revoked', async () => {
    const { token } = await createLink();
    await revokeLink(server, token);

    expect((await askAboutLink(server, token)).status).toBe(410);
  });

  it('gives 410 once it has expired', async () => {
    const { token } = await createLink();
    await server.database.query('UPDATE shares SET expires_at_ms = ?', [Date.now()]);

    expect((await askAboutLink(server, token)).status).toBe(410);
  });

  it('gives 410 for one that was never made', async () => {
    expect((await askAboutLink(server, randomToken())).status).toBe(410);
  });

  it('is left to the device that made it', async () => {
    const { token } = await createLink();

    expect((await askAboutLink(server, token, asDevice(randomToken()))).status).toBe(403);
  });
});
