import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { phoneSecrets } from './secrets';

jest.mock('expo-secure-store', () => ({
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('ties a secret neither to this device nor to its fingerprints', async () => {
  await phoneSecrets.set('walletKey', 'abc');

  expect(setItemAsync).toHaveBeenCalledWith('walletKey', 'abc');
});

it('does not take a locked keychain for a missing secret', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(phoneSecrets.get('walletKey')).rejects.toThrow('not allowed');
});

it('removes a secret by its name', async () => {
  await phoneSecrets.remove('appLock');

  expect(deleteItemAsync).toHaveBeenCalledWith('appLock');
});
