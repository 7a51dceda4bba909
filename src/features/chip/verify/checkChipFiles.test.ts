import fc from 'fast-check';

import { algorithm } from '@dev/chip/issuer/der';
import { damaged, SEED } from '@test/chip/damage';
import { ecdsaSigner, pssSigner, rsaSigner } from '@test/chip/nodeKeys';
import { filesOf, readThrough, transportFor, withByteChanged } from '@test/chip/passport';

import { checkChipFiles } from './checkChipFiles';
import { HASHES } from '../crypto/hashes';

const check = ({ sod, dataGroups }) => checkChipFiles(sod, dataGroups);

it.each([
  ['RSA PKCS#1 and SHA-1', { documentSigner: rsaSigner('sha1') }],
  ['RSA-PSS and SHA-512', { documentSigner: pssSigner('sha512', 64) }],
  ['a spelled-out curve', { documentSigner: ecdsaSigner('brainpoolP384r1', 'sha384') }],
  ['indefinite lengths', { indefiniteLengths: true }],
  ['a signer named by key identifier', { namesSignerByKeyId: true }],
  ['a data group that was not read', { missingGroups: [2] }],
])('finds files with %s intact', (_, behaviour) => {
  expect(check(filesOf(behaviour))).toEqual({ intact: true });
});

it.each([1, 2, 15])('finds one changed byte in the DG%d read from a chip', async (alteredGroup) => {
  const { files } = await readThrough(transportFor({ alteredGroup }));

  expect(check(files)).toEqual({
    intact: false,
    problem: 'altered',
    detail: `DG${alteredGroup} does not match its hash.`,
  });
});

it('finds a changed signature', () => {
  const { sod, dataGroups } = filesOf();

  expect(checkChipFiles(withByteChanged(sod, sod.length - 1), dataGroups).problem).toBe('altered');
});

it('finds a changed name whose hash was changed to match', () => {
  const genuine = filesOf();
  const { dataGroups } = filesOf({}, { surname: 'FORGER' });
  const sod = Buffer.from(genuine.sod);
  const { digest } = HASHES.sha256;
  sod.set(digest(dataGroups[1]), sod.indexOf(digest(genuine.dataGroups[1])));

  expect(checkChipFiles(sod, dataGroups).detail).toBe('The signature of EF.SOD does not hold.');
});

it('refuses a data group that the security object does not cover', () => {
  const files = filesOf();
  files.dataGroups[11] = Uint8Array.of(0x6b, 0x00);

  expect(check(files).detail).toBe('EF.SOD does not cover DG11.');
});

it('ignores a chip key that the security object does not cover', () => {
  const { sod } = filesOf({ chipKey: null });

  expect(checkChipFiles(sod, filesOf().dataGroups).intact).toBe(true);
});

it('does not call an empty set of files intact', () => {
  expect(checkChipFiles(filesOf().sod, {}).intact).toBe(false);
});

it('does not call files altered when it lacks their algorithm', () => {
  const dsa = algorithm('2.16.840.1.101.3.4.3.2');
  const files = filesOf({ documentSigner: { ...rsaSigner('sha256'), algorithm: dsa } });

  expect(check(files).problem).toBe('unsupported');
});

it.each([
  ['RSA-PSS', pssSigner('sha256', 32)],
  ['ECDSA', ecdsaSigner('prime192v1', 'sha1')],
])('answers for any damaged %s security object without throwing', (_, documentSigner) => {
  const { sod, dataGroups } = filesOf({ documentSigner, missingGroups: [2] });
  const property = fc.property(damaged(sod), (bytes) => {
    expect(checkChipFiles(bytes, dataGroups)).toHaveProperty('intact');
  });

  fc.assert(property, { seed: SEED, numRuns: 500 });
});
