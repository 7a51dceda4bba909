import fc from 'fast-check';
import { X509Certificate } from 'node:crypto';

import { testIssuerCertificate, testMasterList } from '@dev/chip';
import { writeMasterList } from '@dev/chip/issuer/testIssuer';
import { damaged, SEED } from '@test/chip/damage';
import { filesOf, withByteChanged } from '@test/chip/passport';

import { readMasterList } from './readMasterList';
import { readBer } from '../ber/readBer';
import { readSecurityObject } from '../files/securityObject';

const LIST = testMasterList(['SWE', 'CAN']);
const SWEDEN = testIssuerCertificate('SWE');

it('says who signed the list and when', () => {
  expect(readMasterList(LIST).list).toMatchObject({
    signer: {
      commonName: 'Test master list signer',
      organisation: 'Stampfold test issuer',
      country: 'SWE',
    },
    signedOn: '2027-01-01',
  });
});

it('gives the certificates by country, byte for byte', () => {
  expect(Object.fromEntries(readMasterList(LIST).list.certificatesByCountry)).toEqual({
    SWE: [SWEDEN],
    CAN: [testIssuerCertificate('CAN')],
  });
});

it("gives the fingerprint that node:crypto gives the signer's authority", () => {
  const expected = new X509Certificate(SWEDEN).fingerprint256.replaceAll(':', '').toLowerCase();

  expect(readMasterList(LIST).list.authorityFingerprint).toBe(expected);
});

it('gives no fingerprint when nothing in the list vouches for its signer', () => {
  expect(readMasterList(writeMasterList('CAN', [SWEDEN])).list.authorityFingerprint).toBeNull();
});

it('counts an entry that is no certificate, and keeps the rest', () => {
  const { list } = readMasterList(writeMasterList('SWE', [Uint8Array.of(0x30, 0x00), SWEDEN]));

  expect([list.skippedCount, list.certificatesByCountry.size]).toEqual([1, 1]);
});

it.each([
  ['a list with one byte changed', withByteChanged(LIST, 300), 'altered'],
  ['half a download', LIST.subarray(0, 900), 'notMasterList'],
  ['an empty file', new Uint8Array(), 'notMasterList'],
  ['a lone certificate', SWEDEN, 'notMasterList'],
  ['signed data of another kind', readBer(filesOf().sod).value, 'notMasterList'],
  ['a file over 8 MB', new Uint8Array(8 * 1024 * 1024 + 1), 'tooLarge'],
])('refuses %s', (_, bytes, problem) => {
  expect(readMasterList(bytes)).toEqual({ ok: false, problem });
});

it('answers for any damaged list without throwing', () => {
  const property = fc.property(damaged(LIST), (bytes) => {
    expect(readMasterList(bytes)).toHaveProperty('ok');
  });

  fc.assert(property, { seed: SEED, numRuns: 300 });
});

it('is tested with a certificate chain that node:crypto also accepts', () => {
  const signer = new X509Certificate(readSecurityObject(filesOf().sod).signedData.signer.encoded);

  expect(signer.verify(new X509Certificate(SWEDEN).publicKey)).toBe(true);
});
