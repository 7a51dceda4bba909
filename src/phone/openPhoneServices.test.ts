jest.mock('@/lib/openStorage', () => ({ openStorage: jest.fn(async () => ({})) }));
jest.mock('./lifecycle', () => ({ untilInForeground: jest.fn() }));
jest.mock('./plainCopies', () => ({ sweepPlainCopies: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));

// These need their native modules as soon as they load.
jest.mock('./calendars', () => ({ createPhoneCalendars: jest.fn() }));
jest.mock('./cameras', () => ({}));
jest.mock('./chipTransport', () => ({}));
jest.mock('./voiceAndWatch', () => ({}));
jest.mock('./notifications', () => ({}));
jest.mock('./PhoneDatePicker', () => ({}));
jest.mock('./photoPixels', () => ({}));
jest.mock('./security', () => ({}));
jest.mock('./tempFiles', () => ({}));
jest.mock('./textRecognizer', () => ({}));

function aNewProcess() {
  jest.resetModules();
  return {
    ...jest.requireMock('@/lib/openStorage'),
    ...jest.requireMock('./lifecycle'),
    ...jest.requireMock('./plainCopies'),
    ...jest.requireActual('./openPhoneServices'),
  };
}

it('leaves the keychain and the database alone while in the background', async () => {
  const { openPhoneServices, openStorage, untilInForeground } = aNewProcess();
  untilInForeground.mockReturnValue(new Promise(() => undefined));

  openPhoneServices();
  await new Promise((resolve) => setTimeout(resolve));

  expect(openStorage).not.toHaveBeenCalled();
});

it('sweeps the plain copies that the last run left', async () => {
  const { openPhoneServices, sweepPlainCopies } = aNewProcess();

  await openPhoneServices();

  expect(sweepPlainCopies).toHaveBeenCalledTimes(1);
});

it('keeps to one connection when Android mounts the app again', async () => {
  const { openPhoneServices, openStorage } = aNewProcess();

  await Promise.all([openPhoneServices(), openPhoneServices()]);

  expect(openStorage).toHaveBeenCalledTimes(1);
});

it('tries afresh after a failure', async () => {
  const { openPhoneServices, openStorage } = aNewProcess();
  openStorage.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  await expect(openPhoneServices()).rejects.toThrow('not allowed');

  await expect(openPhoneServices()).resolves.toHaveProperty('clock');
});
