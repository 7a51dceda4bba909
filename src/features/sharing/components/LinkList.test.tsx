import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp, leaveAppFor, settle, tap } from '@test/app';
import { setTier } from '@test/services';
import { aSharingWallet } from '@test/sharingWallet';

let services, document, server, share, passHours;
beforeEach(async () => {
  ({ services, document, server, share, passHours } = await aSharingWallet());
  await share();
});

const open = (page = '') => launchApp(services, `/document/${document.id}${page}`);
const revokeCalls = () => server.calls.filter(({ method }) => method === 'DELETE').length;

async function waitSeconds(seconds) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  await settle();
}

describe('a live link', () => {
  it('counts down while the screen is open', async () => {
    await open('/share');

    passHours(19);
    await waitSeconds(15);

    expect(screen.getByText('5 hours left')).toBeOnTheScreen();
  });

  it('can be revoked after Pro is lost', async () => {
    await setTier(services, { pro: false });
    await open();

    await tap(/^Share/);
    await tap('Revoke');

    expect(server.liveIds.size).toBe(0);
  });

  it('keeps its row once revoked, so that the next link stays where it was', async () => {
    await share();
    await open('/share');

    fireEvent.press(screen.getAllByText('Revoke')[0]);
    await settle();

    const titles = screen.getAllByText(/^Revoked$| left$/).map(({ props }) => props.children);
    expect(titles).toEqual(['Revoked', '24 hours left']);
  });

  it('is said to keep the old details when its document is edited', async () => {
    await open('/edit');

    expect(screen.getByText(/link keeps the old details/)).toBeOnTheScreen();
  });
});

describe('a link whose time is up while the phone is offline', () => {
  beforeEach(() => {
    services.network.goOffline();
    passHours(24.2);
  });

  it('is not counted as live', async () => {
    await open();

    expect(screen.queryByText('1 live')).toBeNull();
  });

  it('keeps its Revoke', async () => {
    await open('/share');

    expect(screen.getByText('Should have ended')).toBeOnTheScreen();
    expect(screen.getByText('Revoke')).toBeOnTheScreen();
  });
});

describe('a link whose document is deleted offline', () => {
  beforeEach(async () => {
    services.network.goOffline();
    await open();
    await tap('Delete');
  });

  it('is said to work until the server is reached', () => {
    expect(screen.getByText(/works until this phone reaches the server/)).toBeOnTheScreen();
  });

  it('shows on the Wallet as pending', async () => {
    await tap('Delete');

    expect(screen.getByText(/^An emergency link may still work/)).toBeOnTheScreen();
  });

  it('stays pending when the phone’s clock passes its end', async () => {
    await tap('Delete');

    await leaveAppFor(services, 8 * 24 * 3600_000);

    expect(screen.getByText('Revoke pending')).toBeOnTheScreen();
  });

  it('is revoked on reconnecting', async () => {
    await tap('Delete');

    services.network.goOnline();
    await settle();

    expect(server.liveIds.size).toBe(0);
    expect(screen.queryByText('Revoke pending')).toBeNull();
  });
});

describe('a revoke that fails', () => {
  async function failToRevoke(status = 503) {
    server.behaviour = status;
    const app = await open('/share');
    await tap('Revoke');
    return app;
  }

  it.each([200, 403, 503])('with %d shows as pending', async (status) => {
    await failToRevoke(status);

    expect(screen.getByText('Revoke pending')).toBeOnTheScreen();
  });

  it('is retried while the app stays open', async () => {
    await failToRevoke();
    server.behaviour = 'works';

    await waitSeconds(5);

    expect(server.liveIds.size).toBe(0);
    expect(screen.getByText('Revoked')).toBeOnTheScreen();
  });

  it('is retried after 5, 10, 20 and 40 seconds, then each minute', async () => {
    await failToRevoke();
    const callsBefore = revokeCalls();
    const retries = [];

    for (const seconds of [5, 10, 20, 40, 60, 60]) {
      await waitSeconds(seconds);
      retries.push(revokeCalls() - callsBefore);
    }

    expect(retries).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('is retried on returning to the app', async () => {
    await failToRevoke();
    server.behaviour = 'works';

    await leaveAppFor(services, 1000);

    expect(server.liveIds.size).toBe(0);
  });

  it('is retried at the next launch', async () => {
    (await failToRevoke()).unmount();
    server.behaviour = 'works';

    await launchApp(services);

    expect(server.liveIds.size).toBe(0);
  });
});
