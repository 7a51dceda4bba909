import { ChipLinkError } from '@/lib/services/chipTransport';
import { CHIP_SCENARIOS } from '@dev/chip';
import { HOLDER, readThrough, transportFor } from '@test/chip/passport';

const PACE = CHIP_SCENARIOS.pace.behaviour;

describe('failures', () => {
  it.each([
    ['noChip', 'notFound'],
    ['wrongKey', 'accessDenied'],
    ['linkLost', 'connectionLost'],
  ])('reports the %s scenario as %s', async (scenario, failure) => {
    const transport = transportFor(CHIP_SCENARIOS[scenario].behaviour);

    expect(await readThrough(transport)).toMatchObject({ ok: false, failure });
  });

  it('is denied by a PACE chip when the expiry date is one day out', async () => {
    const access = { ...HOLDER, expiryDate: '320416' };

    expect((await readThrough(transportFor(PACE), { access })).failure).toBe('accessDenied');
  });

  it('is denied by a chip that refuses its own offer of PACE, and then a wrong key', async () => {
    const transport = transportFor({ pace: PACE.pace, wrongKey: true });
    const transceive = async (command) =>
      command[1] === 0x22 ? Uint8Array.of(0x6a, 0x80) : transport.transceive(command);

    expect((await readThrough({ ...transport, transceive })).failure).toBe('accessDenied');
  });

  it('finds no chip on a card that is no passport', async () => {
    const bankCard = { ...transportFor(), transceive: async () => Uint8Array.of(0x6a, 0x82) };

    expect((await readThrough(bankCard)).failure).toBe('notFound');
  });

  it('names the file that a malformed chip lacks', async () => {
    expect(await readThrough(transportFor({ missingGroups: [1] }))).toEqual({
      ok: false,
      failure: 'malformed',
      detail: 'The chip did not give DG1.',
    });
  });

  it('gives up after three reconnections that get nowhere', async () => {
    const transport = {
      ...transportFor(),
      transceive: () => Promise.reject(new ChipLinkError('lost')),
      reconnect: jest.fn(),
    };

    expect((await readThrough(transport)).failure).toBe('connectionLost');
    expect(transport.reconnect).toHaveBeenCalledTimes(3);
  });

  it("closes iOS's sheet with the failure's words", async () => {
    const transport = { ...transportFor({ wrongKey: true }), close: jest.fn() };

    await readThrough(transport);

    expect(transport.close.mock.calls).toEqual([['accessDenied']]);
  });

  it('closes the link and rethrows an error that is no fault of the chip', async () => {
    const transport = { ...transportFor(), close: jest.fn() };
    const randomBytes = () => Promise.reject(new Error('No randomness'));

    await expect(readThrough(transport, { randomBytes })).rejects.toThrow('No randomness');
    expect(transport.close).toHaveBeenCalled();
  });
});

describe('progress', () => {
  it('rises from 0 to 1 and never goes back, even over a dropped link', async () => {
    const fractions = [];

    await readThrough(transportFor({ link: 'dropsOnce' }), {
      onProgress: ({ fraction }) => fractions.push(fraction),
    });

    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  });

  it("updates iOS's sheet only when its words change", async () => {
    const transport = { ...transportFor({ link: 'dropsOnce' }), showMessage: jest.fn() };

    await readThrough(transport);

    expect(transport.showMessage.mock.calls.join(' ')).toBe(
      'unlocking details portrait reconnecting portrait checking done',
    );
  });
});

describe('cancelling', () => {
  it('sends no command after a cancel during the portrait', async () => {
    const transport = transportFor();
    const controller = new AbortController();
    let sentBeforeCancel;
    function onProgress({ fraction }) {
      if (fraction < 0.5) return;
      sentBeforeCancel ??= transport.commands.length;
      controller.abort();
    }

    const result = await readThrough(transport, { signal: controller.signal, onProgress });

    expect(result.failure).toBe('cancelled');
    expect(transport.commands).toHaveLength(sentBeforeCancel);
  });

  it('ends the wait for a chip', async () => {
    const controller = new AbortController();
    let stopPolling;
    const transport = {
      connect: () => new Promise((_, reject) => (stopPolling = reject)),
      close: async () => stopPolling(new ChipLinkError('cancelled')),
    };

    const reading = readThrough(transport, { signal: controller.signal });
    controller.abort();

    expect((await reading).failure).toBe('cancelled');
  });
});
