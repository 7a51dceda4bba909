import { CHIP_SCENARIOS } from '@dev/chip';
import { filesOf, HOLDER, readThrough, transportFor } from '@test/chip/passport';

const PACE = CHIP_SCENARIOS.pace.behaviour;
const INTEGRATED_MAPPING = '0.4.0.127.0.7.2.2.4.4.2';

const portraitOf = (length) => Uint8Array.from({ length }, (_, index) => index % 251);

/** Reads a simulated chip, and expects every byte of every file back. */
async function expectWholeRead(quirks) {
  const behaviour = { portrait: portraitOf(1_000), chipKey: null, ...quirks };
  const transport = transportFor(behaviour);
  const result = await readThrough(transport);
  expect(result.detail).toBeUndefined();
  expect(result.files).toEqual(filesOf(behaviour));
  return { protocol: result.protocol, commands: transport.commands };
}

const withInstruction = (commands, instruction) =>
  commands.filter((apdu) => apdu[1] === instruction);

describe('access', () => {
  it('opens a chip without EF.CardAccess by BAC', async () => {
    expect((await expectWholeRead({})).protocol).toBe('bac');
  });

  it('prefers PACE where a chip has both', async () => {
    expect((await expectWholeRead({ pace: PACE.pace })).protocol).toBe('pace');
  });

  it.each([
    ['brainpoolP256r1', 'aes128', 13],
    ['brainpoolP320r1', 'aes192', 14],
    ['brainpoolP384r1', 'aes256', 16],
    ['P-256', 'tripleDes', 12],
    ['P-521', 'aes256', 18],
    ['1024-bit DH', 'tripleDes', 0],
    ['2048-bit DH', 'aes128', 2],
  ])('opens a chip that refuses BAC, with %s and %s', async (_, cipher, parameterId) => {
    await expectWholeRead({ pace: [{ parameterId, cipher }], refusesBac: true });
  });

  it('names the curve among several offers', async () => {
    const { commands } = await expectWholeRead({
      otherPaceOids: [INTEGRATED_MAPPING],
      pace: [
        { parameterId: 2, cipher: 'aes128' },
        { parameterId: 12, cipher: 'aes128' },
      ],
    });

    expect(withInstruction(commands, 0x22).map((apdu) => apdu.at(-1))).toEqual([12]);
  });

  it('falls back to BAC when the only offer is integrated mapping', async () => {
    expect((await expectWholeRead({ otherPaceOids: [INTEGRATED_MAPPING] })).protocol).toBe('bac');
  });

  it('does not blame the number when no number could open the chip', async () => {
    const transport = transportFor({ otherPaceOids: [INTEGRATED_MAPPING], refusesBac: true });

    expect(await readThrough(transport)).toMatchObject({
      failure: 'malformed',
      detail: 'The chip opens only with a kind of PACE that is not supported.',
    });
  });

  it('names the parameters to a chip that insists on it', async () => {
    await expectWholeRead({ ...PACE, needsParameterId: true });
  });

  it.each([0, 13])('agrees on a secret with a leading zero in group %d', async (parameterId) => {
    const pace = [{ parameterId, cipher: 'aes128' }];

    await expectWholeRead({ pace, refusesBac: true, secretStartsWithZero: true });
  });

  it.each([
    ['AB1234', 'AB1234'],
    ['D23145890734', 'D23145890734'],
    ['12AB34567', ' 12 ab 34567'],
    ['AB<12345', 'AB-12345'],
  ])('opens the chip numbered %s with "%s"', async (onChip, number) => {
    const transport = transportFor({}, { number: onChip });

    expect((await readThrough(transport, { access: { ...HOLDER, number } })).ok).toBe(true);
  });
});

describe.each([
  ['3DES', {}],
  ['AES', PACE],
])('reading under %s', (_, access) => {
  it.each([
    ['6700', { length: 200, status: 0x6700 }],
    ['6B00', { length: 128, status: 0x6b00 }],
    ['6C40', { length: 64, status: 0x6c40 }],
    ['a bare 6700', { length: 128, status: 0x6700, bare: true }],
  ])('shortens its reads for a chip that answers %s', async (_, readLimit) => {
    await expectWholeRead({ ...access, readLimit });
  });

  it('keeps data that comes with the end-of-file warning', async () => {
    await expectWholeRead({ ...access, warnsAtEndOfFile: true });
  });

  it.each([33_000, 70_000])('reads a portrait of %d bytes', async (length) => {
    await expectWholeRead({ ...access, portrait: portraitOf(length) });
  });

  it('resumes the portrait where the link dropped', async () => {
    const behaviour = { ...access, portrait: portraitOf(8_000) };
    const protectedReads = ({ commands }) =>
      withInstruction(commands, 0xb0).filter((apdu) => apdu[0] === 0x0c).length;

    const steady = await expectWholeRead(behaviour);
    const dropped = await expectWholeRead({ ...behaviour, link: 'dropsOnce' });

    expect(dropped.commands.length).toBeGreaterThan(steady.commands.length);
    expect(protectedReads(dropped)).toBe(protectedReads(steady));
  });

  it('goes on without a portrait', async () => {
    await expectWholeRead({ ...access, missingGroups: [2] });
  });
});
