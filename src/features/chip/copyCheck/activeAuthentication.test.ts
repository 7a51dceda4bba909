import { bytesToHex, bytesToNumberBE, hexToBytes, numberToBytesBE } from '@noble/curves/utils.js';

import { ChipLinkError } from '@/lib/services/chipTransport';
import { isExtendedApdu } from '@dev/chip/simulatedTransport';
import exampleF from '@test/cases/chip/icao-f-active-auth.json';
import { ecdsaSigner, HASH_NAMES, rawRsaKey, rsaChipKey } from '@test/chip/nodeKeys';
import { copyCheckOf, readThrough, transportFor } from '@test/chip/passport';
import { replayChip, replayRandom } from '@test/chip/replay';

import { checkByChallenge } from './activeAuthentication';
import { readBer } from '../ber/readBer';
import { readPublicKey } from '../crypto/publicKey';

function challenge(chip, { publicKeyInfo }) {
  const randomBytes = replayRandom(exampleF.rndIfd);
  const key = readPublicKey(readBer(publicKeyInfo));
  return checkByChallenge({ session: chip, randomBytes, phoneHasExtendedLengths: true }, key);
}

it('accepts the message of ICAO 9303-11 Appendix F', async () => {
  const key = rawRsaKey(1024);
  const signature = key.sign(hexToBytes(exampleF.messageRepresentative));
  const chip = replayChip([{ response: `${signature.toString('hex')}9000` }]);

  expect(await challenge(chip, key)).toBe('passed');
  expect(chip.commands).toEqual([exampleF.command]);
});

it.each(HASH_NAMES)('passes a chip that signs with RSA and %s', async (hash) => {
  expect(await copyCheckOf({ chipKey: rsaChipKey(1024, hash) })).toBe('passed');
});

it('passes a chip whose 2048-bit signature needs an extended response', async () => {
  expect(await copyCheckOf({ chipKey: rsaChipKey(2048, 'sha256') })).toBe('passed');
});

it('passes a chip that sends n − s', async () => {
  const key = rsaChipKey(1024, 'sha1');
  const { modulus } = readPublicKey(readBer(key.publicKeyInfo));
  const sign = (message) => numberToBytesBE(modulus - bytesToNumberBE(key.sign(message)), 128);

  expect(await copyCheckOf({ chipKey: { ...key, sign } })).toBe('passed');
});

it.each([
  ['brainpoolP320r1', 'sha256', 'ieee-p1363'],
  ['secp384r1', 'sha384', 'ieee-p1363'],
  ['prime256v1', 'sha1', 'der'],
])('passes a chip that signs on %s with %s, in %s form', async (curve, hash, form) => {
  expect(await copyCheckOf({ chipKey: ecdsaSigner(curve, hash, 'explicit', form) })).toBe('passed');
});

it('refuses a copied chip', async () => {
  expect(await copyCheckOf({ copied: true })).toBe('notProved');
});

it('refuses a chip that replays the answer to an earlier challenge', async () => {
  const key = rsaChipKey(1024, 'sha1');
  const recorded = key.sign(new Uint8Array(8));

  expect(await copyCheckOf({ chipKey: { ...key, sign: () => recorded } })).toBe('notProved');
});

it('takes no proof from a 256-byte signature that is cut to 231', async () => {
  const key = rsaChipKey(2048, 'sha256');
  const cut = bytesToHex(key.sign(hexToBytes(exampleF.rndIfd)).subarray(0, 231));
  const chip = replayChip([{ response: '6700' }, { response: `${cut}9000` }]);

  expect(await challenge(chip, key)).toBe('notProved');
});

it('asks again with the exact length that a chip names', async () => {
  const key = rsaChipKey(1024, 'sha1');
  const signature = bytesToHex(key.sign(hexToBytes(exampleF.rndIfd)));
  const chip = replayChip([{ response: '6C80' }, { response: `${signature}9000` }]);

  expect(await challenge(chip, key)).toBe('passed');
  expect(chip.commands[1]).toMatch(/80$/);
});

it('refuses a chip that drops the link over an extended length, which the phone has', async () => {
  const transport = transportFor({ chipKey: rsaChipKey(2048, 'sha256') });
  const transceive = (command) =>
    isExtendedApdu(command)
      ? Promise.reject(new ChipLinkError('lost'))
      : transport.transceive(command);

  expect((await readThrough({ ...transport, transceive })).copyCheck).toBe('notProved');
});

describe('on a phone without extended APDUs', () => {
  const behaviour = { chipKey: rsaChipKey(2048, 'sha256'), phoneHasOnlyShortLengths: true };

  it('blames the phone for a signature that does not fit', async () => {
    expect(await copyCheckOf(behaviour)).toBe('beyondPhone');
  });

  it('still refuses a chip that will not sign', async () => {
    expect(await copyCheckOf({ ...behaviour, refusesCopyCheck: true })).toBe('notProved');
  });
});
