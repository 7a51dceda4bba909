import { ChipLinkError } from '@/lib/services/chipTransport';
import { isExtendedApdu } from '@dev/chip/simulatedTransport';
import { dhKey, ecdhKey } from '@test/chip/nodeAgreementKeys';
import { copyCheckOf, readThrough, transportFor } from '@test/chip/passport';

import { CIPHER_NAMES } from '../crypto/cipherSuites';

const KEYS = {
  brainpoolP224r1: ecdhKey('brainpoolP224r1'),
  'P-521': ecdhKey('secp521r1'),
  '1024-bit DH': dhKey('modp2'),
  '2048-bit DH': dhKey('modp14'),
};
const LONG_KEY = KEYS['2048-bit DH'];

const offering = (...keyAgreement) => ({ chipKey: null, keyAgreement });

describe.each(Object.entries(KEYS))('with a key of node:crypto on %s', (_, key) => {
  it.each(CIPHER_NAMES)('passes the original under %s', async (cipher) => {
    expect(await copyCheckOf(offering({ key, cipher }))).toBe('passed');
  });

  it.each(['tripleDes', 'aes128'])('refuses a copy under %s', async (cipher) => {
    expect(await copyCheckOf({ ...offering({ key, cipher }), copied: true })).toBe('notProved');
  });
});

describe('passes a genuine chip', () => {
  it.each([
    ['that names its curve', { key: ecdhKey('prime256v1', 'named'), cipher: 'aes128' }],
    [
      'whose DH key states its order',
      { key: dhKey('modp14', { statesOrder: true }), cipher: 'aes128' },
    ],
    ['that wants its key’s number', { keyId: 195, cipher: 'aes128' }],
    ['that wants its key’s number under 3DES', { keyId: 0, cipher: 'tripleDes' }],
    ['that names no cipher and uses 3DES', { namesNoCipher: true, cipher: 'tripleDes' }],
    ['that names no cipher and uses AES', { namesNoCipher: true, cipher: 'aes256' }],
    ['that has 3DES and no MSE:Set KAT', { cipher: 'tripleDes', takesOnly: 'generalAuthenticate' }],
    [
      'that takes a long key only by MSE:Set KAT',
      { key: LONG_KEY, cipher: 'tripleDes', takesOnly: 'keyAgreementTemplate' },
    ],
  ])('%s', async (_, offer) => {
    expect(await copyCheckOf(offering(offer))).toBe('passed');
  });

  it('by its second key, with that key’s cipher', async () => {
    const behaviour = offering(
      { keyId: 1, cipher: 'tripleDes', isLocked: true },
      { keyId: 2, cipher: 'aes256', key: KEYS.brainpoolP224r1 },
    );

    expect(await copyCheckOf(behaviour)).toBe('passed');
  });
});

describe('on a phone without extended APDUs', () => {
  it('sends a 2048-bit key in chained parts', async () => {
    const transport = transportFor({
      ...offering({ key: LONG_KEY, cipher: 'aes128' }),
      phoneHasOnlyShortLengths: true,
    });

    expect((await readThrough(transport)).copyCheck).toBe('passed');
    expect(transport.commands.filter(isExtendedApdu)).toEqual([]);
  });

  it('still refuses a chip that turns down the short commands too', async () => {
    const behaviour = { ...offering({ key: LONG_KEY, cipher: 'aes128' }), refusesCopyCheck: true };

    expect(await copyCheckOf({ ...behaviour, phoneHasOnlyShortLengths: true })).toBe('notProved');
  });

  it('blames the phone where the chip takes that key only whole', async () => {
    const offer = { key: LONG_KEY, cipher: 'tripleDes', takesOnly: 'keyAgreementTemplate' };

    expect(await copyCheckOf({ ...offering(offer), phoneHasOnlyShortLengths: true })).toBe(
      'beyondPhone',
    );
  });
});

describe('the answer after the key agreement', () => {
  const MANAGE_SECURITY = 0x22;

  /** Reads a genuine chip, with its first answer under the new keys replaced. */
  async function copyCheckWith(answer) {
    const transport = transportFor(offering({ cipher: 'tripleDes' }));
    const answers = [answer];
    function transceive(command) {
      const isProof = transport.commands.at(-1)?.[1] === MANAGE_SECURITY;
      return isProof && answers.length > 0 ? answers.pop()() : transport.transceive(command);
    }
    return (await readThrough({ ...transport, transceive })).copyCheck;
  }

  it.each([
    ['a bare 9000', '9000'],
    ['a bare 6A82', '6a82'],
    ['a wrong MAC', '990290008e0800000000000000009000'],
  ])('proves nothing if it is %s', async (_, hex) => {
    expect(await copyCheckWith(async () => Buffer.from(hex, 'hex'))).toBe('notProved');
  });

  it('is asked for afresh if the link drops', async () => {
    expect(await copyCheckWith(() => Promise.reject(new ChipLinkError('lost')))).toBe('passed');
  });
});
