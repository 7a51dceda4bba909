// Modules are loaded inside the tests, because libraries look for these globals as they load.
beforeAll(() => {
  for (const name of ['crypto', 'WebAssembly', 'FinalizationRegistry']) {
    Object.defineProperty(globalThis, name, { value: undefined });
  }
});

afterEach(() => jest.restoreAllMocks());

it('reads and authenticates a chip without the crypto global', async () => {
  const { CHIP_SCENARIOS } = await import('@dev/chip');
  const { readThrough, transportFor } = await import('@test/chip/passport');

  const result = await readThrough(transportFor(CHIP_SCENARIOS.pace.behaviour));

  expect(result.copyCheck).toBe('passed');
});

it("decodes JPEG 2000 without WebAssembly and with Expo's UTF-8-only TextDecoder", async () => {
  const { CHIP_SCENARIOS } = await import('@dev/chip');
  const { filesOf } = await import('@test/chip/passport');
  const { decodePortrait } = await import('../portrait/decodePortrait');
  const utf8 = new TextDecoder();
  jest.spyOn(globalThis, 'TextDecoder').mockImplementation((encoding = 'utf-8') => {
    if (encoding !== 'utf-8') throw new RangeError(`Unknown encoding: ${encoding}`);
    return utf8;
  });

  const portrait = await decodePortrait(filesOf(CHIP_SCENARIOS.jpeg2000.behaviour).dataGroups[2]);

  expect(portrait.mimeType).toBe('image/png');
});
