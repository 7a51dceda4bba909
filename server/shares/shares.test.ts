import { createHash } from 'node:crypto';

import {
  aShare,
  asDevice,
  DEVICE_TOKEN,
  hoursFromNow,
  openLink,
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

const sha256 = (text) => createHash('sha256').update(text).digest();

async function createLink(changes) {
  const share = aShare(changes);
  expect((await postShare(server, share)).status).toBe(201);
  return share;
}

async function storedRow(token) {
  const [row] = await server.database.query('SELECT * FROM shares WHERE id = ?', [sha256(token)]);
  return row;
}

function expire(token) {
  return server.database.query('UPDATE shares SET expires_at_ms = ? WHERE id = ?', [
    Date.now(),
    sha256(token),
  ]);
}

describe('creating a link', () => {
  it('answers with the SHA-256 of the token', async () => {
    const share = aShare();

    const response = await postShare(server, share);

    expect(await response.json()).toEqual({ serverId: sha256(share.token).toString('hex') });
  });

  it('answers every one of five identical requests sent at once', async () => {
    const share = aShare();

    const responses = await Promise.all([1, 2, 3, 4, 5].map(() => postShare(server, share)));

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201, 201, 201]);
  });

  it('refuses other fields under the same token', async () => {
    const share = await createLink();

    expect((await postShare(server, { ...share, fields: { surname: 'Other' } })).status).toBe(409);
  });

  it('refuses a token that another device holds', async () => {
    const share = await createLink();

    expect((await postShare(server, share, asDevice(randomToken()))).status).toBe(409);
  });

  it.each([
    ['an expiry 8 days away', { expiresAt: hoursFromNow(192) }, 'expiresAt: is over 7 days'],
    ['an expiry in the past', { expiresAt: hoursFromNow(-1) }, 'expiresAt: has already passed'],
    ['an expiry without a zone', { expiresAt: '2031-11-09T14:05' }, 'expiresAt: must be an ISO'],
    ['a short token', { token: 'abc123' }, 'token: must be 64 hexadecimal'],
    ['a field outside the list', { fields: { surname: 'Roy', images: 'a.jpg' } }, 'images'],
    ['no fields', { fields: {} }, 'fields: must hold a value'],
    ['a value that is not text', { fields: { number: 7 } }, 'fields.number: must be text'],
    ['a value of 201 characters', { fields: { surname: 'x'.repeat(201) } }, 'at most 200'],
  ])('refuses %s and names the cause', async (_name, changes, cause) => {
    const response = await postShare(server, aShare(changes));

    expect(response.status).toBe(400);
    expect((await response.json()).message).toContain(cause);
  });

  it('refuses a body over 16 KB', async () => {
    const share = aShare({ fields: { surname: 'x'.repeat(17_000) } });

    expect((await postShare(server, share)).status).toBe(413);
  });

  it.each([{}, asDevice('guest')])('refuses the credentials %j', async (headers) => {
    expect((await postShare(server, aShare(), headers)).status).toBe(401);
  });
});

describe('opening a link', () => {
  it('shows the shared fields', async () => {
    const { token } = await createLink({ fields: { number: 'AB123456' } });

    expect(await openLink(server, token)).toMatchObject({
      status: 200,
      html: expect.stringContaining('AB123456'),
    });
  });

  it('keeps the page from caches, search engines, referrers and scripts', async () => {
    const { headers } = await openLink(server, (await createLink()).token);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
    });
  });

  it('answers expired, revoked, unknown and cut-off links alike', async () => {
    const [expired, revoked] = [await createLink(), await createLink()];
    await expire(expired.token);
    await revokeLink(server, revoked.token);

    const tokens = [expired.token, revoked.token, randomToken(), 'abc'];
    const pages = await Promise.all(tokens.map((token) => openLink(server, token)));

    expect(pages[0].html).toContain('No longer available');
    expect(pages).toMatchObject(tokens.map(() => ({ status: 410, html: pages[0].html })));
  });

  it.each(['.', ')', ').', ',', '!', '>', '%22', '/', '…', '。', '%20', '.Thanks'])(
    'works with the %s that a message put after it',
    async (ending) => {
      const { token } = await createLink();

      expect((await openLink(server, token + ending)).status).toBe(200);
    },
  );

  it('does not take a longer token that starts the same', async () => {
    const { token } = await createLink();

    expect((await openLink(server, `${token}0`)).status).toBe(410);
  });

  it('does not take a token in the wrong case', async () => {
    const { token } = await createLink();

    expect((await openLink(server, token.toUpperCase())).status).toBe(410);
  });
});

describe('revoking a link', () => {
  it('erases its fields', async () => {
    const { token } = await createLink();

    await revokeLink(server, token);

    expect((await storedRow(token)).sealed_fields).toBeNull();
  });

  it('can be repeated', async () => {
    const { token } = await createLink();
    await revokeLink(server, token);

    expect((await revokeLink(server, token)).status).toBe(204);
  });

  it('works from a client that calls its empty body JSON', async () => {
    const { token } = await createLink();
    const headers = { ...asDevice(DEVICE_TOKEN), 'content-type': 'application/json' };

    expect((await revokeLink(server, token, headers)).status).toBe(204);
  });

  it('is left to the device that made the link', async () => {
    const { token } = await createLink();

    expect((await revokeLink(server, token, asDevice(randomToken()))).status).toBe(403);
    expect((await openLink(server, token)).status).toBe(200);
  });

  it('wins over a create that arrives later', async () => {
    const share = aShare();
    await revokeLink(server, share.token);

    expect((await postShare(server, share)).status).toBe(410);
    expect((await openLink(server, share.token)).status).toBe(410);
  });

  it('wins over a create that arrives at the same moment', async () => {
    const shares = Array.from({ length: 10 }, () => aShare());

    await Promise.all(
      shares.flatMap((share) => [postShare(server, share), revokeLink(server, share.token)]),
    );

    const pages = await Promise.all(shares.map(({ token }) => openLink(server, token)));
    expect(pages.map(({ status }) => status)).toEqual(Array(10).fill(410));
  });
});

describe('what the server keeps', () => {
  it('stores neither token nor field in a form that can be read', async () => {
    const { token } = await createLink({ fields: { surname: 'Tremblay' } });

    const { id, device_hash, sealed_fields } = await storedRow(token);

    const stored = Buffer.concat([id, device_hash, sealed_fields]);
    const dump = stored.toString('latin1') + stored.toString('hex');
    expect(dump).not.toMatch(new RegExp(`${token}|${DEVICE_TOKEN}|Tremblay`));
  });

  it('logs route patterns, and no token or field', async () => {
    const { token } = await createLink({ fields: { surname: 'Tremblay' } });
    await openLink(server, token);
    await openLink(server, `${token}/more`);
    await fetch(`${server.url}/health`);

    expect(server.output()).toContain('"route":"/s/:token"');
    expect(server.output()).not.toMatch(/[0-9a-f]{64}|Tremblay/);
  });
});

it('gives each of several links opened at once its own page', async () => {
  const first = await createLink({ fields: { number: 'FIRST1' } });
  const second = await createLink({ fields: { number: 'SECOND2' } });
  const tokens = [second.token, randomToken(), first.token, second.token];

  const pages = await Promise.all(tokens.map((token) => openLink(server, token)));

  const shown = pages.map(({ html }) => html.match(/FIRST1|SECOND2|No longer available/)[0]);
  expect(shown).toEqual(['SECOND2', 'No longer available', 'FIRST1', 'SECOND2']);
});
