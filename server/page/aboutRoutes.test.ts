import { startTestServer } from '@test/server';

describe.each([
  ['help@example.com', 'href="mailto:help@example.com"'],
  ['', 'Stampfold’s page in your app store'],
])('with SUPPORT_EMAIL set to "%s"', (SUPPORT_EMAIL, contact) => {
  let server;
  beforeAll(async () => {
    server = await startTestServer({ SUPPORT_EMAIL });
  });
  afterAll(() => server.stop());

  it.each(['/privacy', '/support'])('%s says how to get in touch', async (path) => {
    expect(await (await fetch(server.url + path)).text()).toContain(contact);
  });
});
