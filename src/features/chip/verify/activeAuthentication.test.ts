import { bytesToHex, bytesToNumberBE, hexToBytes, numberToBytesBE } from '@noble/curves/utils.js';

import { ChipLinkError } from '@/lib/services/chipTransport';
import exampleF from '@test/cases/chip/icao-f-active-auth.json';
import { ecdsaSigner, HASH_NAMES, rawRsaKey, rsaChipKey } from '@test/chip/nodeKeys';
import { filesOf, readThrough, transportFor } from '@test/chip/passport';
import { replayChip, replayRandom } from '@test/chip/replay';

import { authenticateChip } from './activeAuthentication';
import { readBer } from '../ber/readBer';
import { readPublicKey } from '../crypto/publicKey';
import { readSecurityObject } from '../files/securityObject';

async function outcomeFor(behaviour) {
  const result = await readThrough(transportFor({ portrait: new Uint8Array(), ...behaviour }));
  return result.activeAuthentication;
}

function challenge(chip, chipKey) {
  const { sod, dataGroups } = filesOf({ chipKey });
  const random = replayRandom(exampleF.rndIfd);
  return authenticateChip(chip.send, dataGroups[15], readSecurityObject(sod), random);
}

it('accepts the message of ICAO 9303-11 Appendix F', async () => {
  const key = rawRsaKey(1024);
  const signature = key.sign(hexToBytes(exampleF.messageRepresentative));
  const chip = replayChip([{ response: `${signature.toString('hex')}9000` }]);

  expect(await challenge(chip, key)).toBe('passed');
  expect(chip.commands).toEqual([exampleF.command]);
});

it.each(HASH_NAMES)('passes a chip that signs with RSA and %s', async (hash) => {
  expect(await outcomeFor({ chipKey: rsaChipKey(1024, hash) })).toBe('passed');
});

it('passes a chip whose 2048-bit signature needs an extended response', async () => {
  expect(await outcomeFor({ chipKey: rsaChipKey(2048, 'sha256') })).toBe('passed');
});

it('passes a chip that sends n − s', async () => {
  const key = rsaChipKey(1024, 'sha1');
  const { modulus } = readPublicKey(readBer(key.publicKeyInfo));
  const sign = (message) => numberToBytesBE(modulus - bytesToNumberBE(key.sign(message)), 128);

  expect(await outcomeFor({ chipKey: { ...key, sign } })).toBe('passed');
});

it.each([
  ['brainpoolP320r1', 'sha256', 'ieee-p1363'],
  ['secp384r1', 'sha384', 'ieee-p1363'],
  ['prime256v1', 'sha1', 'der'],
])('passes a chip that signs on %s with %s, in %s form', async (curve, hash, form) => {
  expect(await outcomeFor({ chipKey: ecdsaSigner(curve, hash, 'explicit', form) })).toBe('passed');
});

it('fails a copied chip', async () => {
  expect(await outcomeFor({ copied: true })).toBe('failed');
});

it('fails a chip that replays the answer to an earlier challenge', async () => {
  const key = rsaChipKey(1024, 'sha1');
  const recorded = key.sign(new Uint8Array(8));

  expect(await outcomeFor({ chipKey: { ...key, sign: () => recorded } })).toBe('failed');
});

it('fails a chip whose key is not the one that the issuer signed', async () => {
  expect(await outcomeFor({ alteredGroup: 15 })).toBe('failed');
});

it('says when a passport does not offer it', async () => {
  expect(await outcomeFor({ chipKey: null })).toBe('notOffered');
});

it('leaves a chip that withholds its key unchecked', async () => {
  expect(await outcomeFor({ missingGroups: [15] })).toBe('notChecked');
});

it('leaves a chip that refuses to sign unchecked', async () => {
  expect(await challenge(replayChip([{ response: '6D00' }]))).toBe('notChecked');
});

it('leaves a chip that cuts its 256-byte signature to 231 unchecked', async () => {
  const key = rsaChipKey(2048, 'sha256');
  const cut = bytesToHex(key.sign(hexToBytes(exampleF.rndIfd)).subarray(0, 231));
  const chip = replayChip([{ response: '6700' }, { response: `${cut}9000` }]);

  expect(await challenge(chip, key)).toBe('notChecked');
});

it('asks again with the exact length that a chip names', async () => {
  const key = rsaChipKey(1024, 'sha1');
  const signature = bytesToHex(key.sign(hexToBytes(exampleF.rndIfd)));
  const chip = replayChip([{ response: '6C80' }, { response: `${signature}9000` }]);

  expect(await challenge(chip, key)).toBe('passed');
  expect(chip.commands[1]).toMatch(/80$/);
});

it('finishes the read on a phone that loses the link over an extended length', async () => {
  const transport = transportFor({ chipKey: rsaChipKey(2048, 'sha256') });
  function transceive(command) {
    const isExtended = command.length > 5 && command[4] === 0;
    return isExtended ? Promise.reject(new ChipLinkError('lost')) : transport.transceive(command);
  }

  const result = await readThrough({ ...transport, transceive });

  expect(result).toMatchObject({ ok: true, activeAuthentication: 'notChecked' });
});
