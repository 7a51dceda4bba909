// The library's own JavaScript runs here; only its native module is replaced.
let mockNative;
let mockListeners;
let mockIsAwake;

jest.mock('react-native-nfc-manager/dist/src/NativeNfcManager', () => ({
  NativeNfcManager: {
    sendCommandAPDUBytes: (bytes, callback) =>
      mockNative
        .transceive(bytes)
        .then((answer) => callback(null, answer.slice(0, -2), ...answer.slice(-2)), callback),
  },
  NfcManagerEmitter: {
    addListener: (name, listener) => {
      mockListeners[name] = listener;
    },
  },
  callNative: async (name, parameters = []) => mockNative[name](...parameters),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => void (mockIsAwake = true),
  deactivateKeepAwake: async () => void (mockIsAwake = false),
}));

function transportOn(platform) {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
  mockListeners = {};
  mockIsAwake = false;
  mockNative = new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn()) });
  mockNative.requestTechnology.mockResolvedValue('IsoDep');
  return jest.requireActual('./chipTransport').phoneChipTransport;
}

const COMMAND = Uint8Array.of(0x00, 0x84, 0x00, 0x00, 0x08);
let transport;

afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'])('on %s', (platform) => {
  beforeEach(() => {
    transport = transportOn(platform);
  });

  it('reports a phone without NFC', async () => {
    mockNative.isSupported.mockResolvedValue(false);

    expect(await transport.availability()).toBe('missing');
  });

  it('sends a plain array and returns the data with its status bytes', async () => {
    mockNative.transceive.mockResolvedValue([0xfe, 0x90, 0x00]);

    expect(await transport.transceive(COMMAND)).toEqual(Uint8Array.of(0xfe, 0x90, 0x00));
    expect(mockNative.transceive).toHaveBeenCalledWith([0x00, 0x84, 0x00, 0x00, 0x08]);
  });

  it('gives up after 30 seconds without a chip', async () => {
    jest.useFakeTimers();
    mockNative.requestTechnology.mockReturnValue(new Promise(() => {}));

    const outcome = transport.connect('Hold still').catch((error) => error.failure);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await outcome).toBe('notFound');
  });

  it('keeps the screen awake until it is closed', async () => {
    await transport.connect('Hold still');
    expect(mockIsAwake).toBe(true);

    await transport.close();
    expect(mockIsAwake).toBe(false);
  });

  it('never starts polling when it is closed straight away', async () => {
    const outcome = transport.connect('Hold still').catch((error) => error.failure);
    await transport.close();

    expect(await outcome).toBe('cancelled');
    expect(mockNative.requestTechnology).not.toHaveBeenCalled();
  });
});

describe('on Android only', () => {
  beforeEach(() => {
    transport = transportOn('android');
  });

  it('reports that NFC is switched off', async () => {
    mockNative.isSupported.mockResolvedValue(true);
    mockNative.isEnabled.mockResolvedValue(false);

    expect(await transport.availability()).toBe('off');
  });

  it('opens the NFC setting', async () => {
    await transport.openSettings();

    expect(mockNative.goToNfcSetting).toHaveBeenCalled();
  });

  it('polls for type A and B chips in reader mode, without an NDEF check', async () => {
    await transport.connect('Hold still');

    expect(mockNative.registerTagEvent).toHaveBeenCalledWith(
      expect.objectContaining({ isReaderModeEnabled: true, readerModeFlags: 0x83 }),
    );
  });

  it('raises the command timeout after each connection', async () => {
    await transport.connect('Hold still');
    await transport.reconnect();

    expect(mockNative.setTimeout.mock.calls).toEqual([[10_000], [10_000]]);
  });

  it('goes on looking after a chip slipped away at first touch', async () => {
    mockNative.requestTechnology.mockResolvedValueOnce(null);

    await transport.connect('Hold still');

    expect(mockNative.requestTechnology).toHaveBeenCalledTimes(2);
  });

  it('takes a tag that it can never connect to as no chip', async () => {
    mockNative.requestTechnology.mockResolvedValue(null);

    await expect(transport.connect('Hold still')).rejects.toMatchObject({ failure: 'notFound' });
  });

  it('takes a cancelled request as a cancellation', async () => {
    mockNative.requestTechnology.mockRejectedValue('cancelled');

    await expect(transport.connect('Hold still')).rejects.toMatchObject({ failure: 'cancelled' });
  });

  it('takes "transceive fail" as a lost link', async () => {
    mockNative.transceive.mockRejectedValue('transceive fail');

    await expect(transport.transceive(COMMAND)).rejects.toMatchObject({ failure: 'lost' });
  });
});

describe('on iOS only', () => {
  beforeEach(() => {
    transport = transportOn('ios');
  });

  it('opens the sheet with the message', async () => {
    await transport.connect('Hold still');

    expect(mockNative.requestTechnology).toHaveBeenCalledWith(
      ['IsoDep'],
      expect.objectContaining({ alertMessage: 'Hold still' }),
    );
  });

  it('shows progress on the sheet', () => {
    transport.showMessage('Reading 40%');

    expect(mockNative.setAlertMessage).toHaveBeenCalledWith('Reading 40%');
  });

  it.each([
    ['NFCError:200', 'cancelled'],
    ['NFCError:201', 'notFound'],
  ])('takes %s while polling as %s', async (error, failure) => {
    mockNative.requestTechnology.mockRejectedValue(error);

    await expect(transport.connect('Hold still')).rejects.toMatchObject({ failure });
  });

  it.each([
    ['NFCError:200', 'cancelled'],
    ['NFCError:201', 'lost'],
  ])('takes a sheet that closes with %s during a read as %s', async (error, failure) => {
    await transport.connect('Hold still');
    mockListeners.NfcManagerSessionClosed({ error });
    mockNative.transceive.mockRejectedValue('Not even registered');

    await expect(transport.transceive(COMMAND)).rejects.toMatchObject({ failure });
  });

  it('keeps the sheet open while it reconnects', async () => {
    mockNative.restartTechnologyRequest.mockResolvedValue('IsoDep');

    await transport.reconnect();

    expect(mockNative.cancelTechnologyRequest).not.toHaveBeenCalled();
  });

  it('ends the sheet with the reason for a failure', async () => {
    await transport.close('Chip not found');

    expect(mockNative.invalidateSessionWithError).toHaveBeenCalledWith('Chip not found');
  });
});

it.each([
  [261, false],
  [65_279, true],
])('reads Android’s longest command of %d bytes as extended lengths: %s', async (length, has) => {
  transport = transportOn('android');
  mockNative.getMaxTransceiveLength.mockResolvedValue(length);

  expect(await transport.hasExtendedLengths()).toBe(has);
});
