import NetInfo from '@react-native-community/netinfo';

import { createPhoneNetwork, httpsOnly } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));

it('turns off the library’s own calls to the internet', () => {
  createPhoneNetwork(null);

  const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('takes isConnected %s for online %s', async (isConnected, isOnline) => {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected });

  expect(await createPhoneNetwork(null).isOnline()).toBe(isOnline);
});

it('reports a reconnection only after being offline', () => {
  const listener = jest.fn();
  createPhoneNetwork(null).onReconnect(listener);
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  for (const isConnected of [true, false, null, true, true]) report({ isConnected });

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  ['https://api.example.com/', 'https://api.example.com'],
  ['http://api.example.com', null],
  [undefined, null],
])('takes the server address %s as %s', (address, expected) => {
  expect(httpsOnly(address)).toBe(expected);
});
