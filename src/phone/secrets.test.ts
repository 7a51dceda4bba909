import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { phoneSecrets } from './secrets';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('ties the wallet’s key neither to this device nor to its fingerprints', async () => {
  await phoneSecrets.set('walletKey', 'abc');

  expect(setItemAsync).toHaveBeenCalledWith('walletKey', 'abc', {});
});

it('keeps this phone’s settings from going to another', async () => {
  await phoneSecrets.set('phoneSettings', '{}');

  expect(setItemAsync).toHaveBeenCalledWith('phoneSettings', '{}', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

it('does not take a locked keychain for a missing secret', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(phoneSecrets.get('walletKey')).rejects.toThrow('not allowed');
});

it('removes a secret by its name', async () => {
  await phoneSecrets.remove('appLock');

  expect(deleteItemAsync).toHaveBeenCalledWith('appLock');
});
