import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp, leaveAppFor, settle, tap } from '@test/app';
import { aSharingWallet } from '@test/sharingWallet';

import { linkTable } from '../services/linkStorage';

async function openShare({ services, document }) {
  return launchApp(services, `/document/${document.id}/share`);
}

async function waitSeconds(seconds) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  await settle();
}

describe('creating a link', () => {
  it('uploads the chosen fields and nothing else', async () => {
    const wallet = await aSharingWallet({ images: ['photo'] });
    await openShare(wallet);

    await tap('Given names', 'checkbox');
    await tap('Expiry date', 'checkbox');
    await tap('Create link');

    expect(wallet.server.calls[0].json.fields).toEqual({
      type: 'passport',
      number: 'HK583920',
      surname: 'RAMAN',
      issuingCountry: 'CAN',
      expiryDate: '2031-11-09',
    });
  });

  it('ends it after the chosen time', async () => {
    const wallet = await aSharingWallet();
    await openShare(wallet);

    await tap('7 days', 'radio');
    await tap('Create link');

    expect(wallet.server.calls[0].json.expiresAt).toBe(new Date(2027, 0, 14, 12).toISOString());
  });

  it('sends the device token from secure storage as the bearer', async () => {
    const { services, server, share } = await aSharingWallet();

    await share();

    expect(server.calls[0].headers.Authorization).toBe(
      `Bearer ${await services.secrets.get('deviceToken')}`,
    );
  });

  it('shows its QR code, and copies its address', async () => {
    const wallet = await aSharingWallet();
    await openShare(wallet);

    await tap('Create link');
    await tap('Copy link');

    expect(screen.getByLabelText('QR code of the link')).toBeOnTheScreen();
    expect(wallet.services.system.clipboard).toMatch(/^https:\/\/share\.test\/s\/[0-9a-f]{64}$/);
  });

  it('lists what it shares in its sheet', async () => {
    await openShare(await aSharingWallet());

    await tap('Given names', 'checkbox');
    await tap('Create link');

    expect(screen.getByLabelText('Your link')).toHaveTextContent(
      /Type, Document number, Surname, Issuing country/,
    );
  });

  it('makes one link for a double tap', async () => {
    const wallet = await aSharingWallet();
    await openShare(wallet);

    fireEvent.press(screen.getByText('Create link'));
    fireEvent.press(screen.getByText('Create link'));
    await settle();

    expect(wallet.server.liveIds.size).toBe(1);
  });

  it('makes no call while offline', async () => {
    const wallet = await aSharingWallet();
    wallet.services.network.goOffline();
    await openShare(wallet);

    await tap('Create link');

    expect(screen.getByText('Connect to create a link')).toBeOnTheScreen();
    expect(wallet.server.calls).toEqual([]);
  });

  it('stops asking for a connection once there is one', async () => {
    const wallet = await aSharingWallet();
    wallet.services.network.goOffline();
    await openShare(wallet);
    await tap('Create link');

    act(() => wallet.services.network.goOnline());
    await settle();

    expect(screen.queryByText('Connect to create a link')).toBeNull();
  });

  it('keeps no link when the server refuses', async () => {
    const wallet = await aSharingWallet();
    wallet.server.behaviour = 400;
    await openShare(wallet);

    await tap('Create link');

    expect(screen.getByText(/server refused/)).toBeOnTheScreen();
    expect(await linkTable.all(wallet.services.database)).toEqual([]);
  });

  it('gives up after 10 seconds, and works on a retry', async () => {
    const wallet = await aSharingWallet();
    wallet.server.behaviour = 'hangs';
    await openShare(wallet);
    await tap('Create link');
    await waitSeconds(10);

    wallet.server.behaviour = 'works';
    await tap('Try again');

    expect(await linkTable.all(wallet.services.database)).toHaveLength(1);
  });

  it('revokes a link that the server made without answering', async () => {
    const wallet = await aSharingWallet();
    wallet.server.behaviour = 'hangs';
    await openShare(wallet);
    await tap('Create link');

    wallet.server.behaviour = 'works';
    await waitSeconds(10);

    expect(wallet.server.calls.map(({ method }) => method)).toEqual(['POST', 'DELETE']);
    expect(wallet.server.liveIds.size).toBe(0);
  });

  it('does not revoke a link that is still being made', async () => {
    const wallet = await aSharingWallet();
    wallet.server.behaviour = 'hangs';
    await openShare(wallet);
    await tap('Create link');

    await leaveAppFor(wallet.services, 1000);

    expect(wallet.server.calls).toHaveLength(1);
  });

  it('opens the Paywall on Free', async () => {
    const wallet = await aSharingWallet({ pro: false });
    const app = await openShare(wallet);

    await tap('Create link');

    expect(app.getPathname()).toBe('/paywall');
    expect(wallet.server.calls).toEqual([]);
  });

  it('works for a lost passport, whose details a consulate asks for', async () => {
    const { services, document, server } = await aSharingWallet({ lostOn: '2027-01-06' });
    await launchApp(services, `/document/${document.id}`);

    await tap(/^Share/);
    await tap('Create link');

    expect(server.liveIds.size).toBe(1);
  });

  it.each(['2027-01-06', null])('is not offered with an expiry of %s', async (expiryDate) => {
    await openShare(await aSharingWallet({ expiryDate }));

    expect(screen.getByText(/^Only a document with an expiry date/)).toBeOnTheScreen();
    expect(screen.queryByText('Create link')).toBeNull();
  });
});
