import { createTestServices } from '@test/services';
import { aSharingWallet } from '@test/sharingWallet';
import { backUp, restore } from '@test/wallets';

import { shareLinksStep } from './catchUpLinks';
import { listLinks } from './linkStorage';
import { revokeLink } from './revokeLinks';
import { timeLeft } from '../utils/timeLeft';

const RIGHT_TIME = new Date(2027, 0, 7, 12);
const FIVE_DAYS_AHEAD = new Date(2027, 0, 12, 12);

let services, document, server, share, passHours;
beforeEach(async () => {
  ({ services, document, server, share, passHours } = await aSharingWallet());
});

/** Runs the step, and gives each link's time left or else its state. */
async function catchUp(phone = services) {
  await shareLinksStep.run(phone, 'foreground');
  return (await listLinks(phone, document.id)).map(({ state, expiresAt, listedAt }) =>
    state === 'live' ? timeLeft(new Date(expiresAt), listedAt) : state,
  );
}

describe('a 24-hour link made with the clock five days ahead', () => {
  beforeEach(async () => {
    services.clock.set(FIVE_DAYS_AHEAD);
    await share();
  });

  it('ends after 24 hours', () => {
    passHours(24);

    expect(server.liveIds.size).toBe(0);
  });

  it('is asked for in a body that the first release’s server takes', () => {
    expect(Object.keys(server.calls[0].json)).toEqual(['token', 'fields', 'expiresAt']);
  });

  it('shows its true time left once the clock is put right', async () => {
    services.clock.set(RIGHT_TIME);
    passHours(4);

    expect(await catchUp()).toEqual(['20 hours']);
  });
});

describe('a live link when the clock jumps five days ahead', () => {
  beforeEach(async () => {
    await share();
    services.clock.set(FIVE_DAYS_AHEAD);
  });

  it('keeps its time left', async () => {
    expect(await catchUp()).toEqual(['24 hours']);
  });

  it.each([200, 404, 503])('is kept while the server only answers %d', async (status) => {
    server.behaviour = status;

    expect(await catchUp()).toEqual(['timeUp']);
  });
});

it('prunes a link once the server says that it has expired', async () => {
  await share();
  passHours(24);

  expect(await catchUp()).toEqual([]);
});

it('prunes a revoked link when its time is up, with no need for the server', async () => {
  await revokeLink(services, await share());
  services.network.goOffline();
  passHours(24);

  expect(await catchUp()).toEqual([]);
});

it('prunes by the phone’s clock in a build that has no server', async () => {
  await share();
  services.network.apiUrl = null;
  passHours(24);

  expect(await catchUp()).toEqual([]);
});

it('learns on a new phone that a link was revoked after the backup', async () => {
  const link = await share();
  const backup = await backUp(services);
  await revokeLink(services, link);
  const newPhone = { ...(await createTestServices()), network: services.network };

  await restore(newPhone, backup);

  expect(await catchUp(newPhone)).toEqual(['ended']);
});

it('makes no call for a wallet without links', async () => {
  await catchUp();

  expect(server.calls).toEqual([]);
});
