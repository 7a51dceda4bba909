import fc from 'fast-check';
import { zipSync } from 'fflate';
import { X509Certificate } from 'node:crypto';

import { testIssuerCertificate, testMasterList } from '@dev/chip';
import { writeMasterList } from '@dev/chip/issuer/testIssuer';
import published from '@test/cases/chip/published-issuers.json';
import { damaged, SEED } from '@test/chip/damage';
import { filesOf, withByteChanged } from '@test/chip/passport';

import { readCertificate } from './certificate';
import { readIssuerFile } from './readIssuerFile';
import { readBer } from '../ber/readBer';
import { readSecurityObject } from '../files/securityObject';

const LIST = testMasterList(['SWE', 'CAN']);
const ALTERED_LIST = withByteChanged(LIST, 300);
const SWEDEN = testIssuerCertificate('SWE');
const SWEDEN_FINGERPRINT = new X509Certificate(SWEDEN).fingerprint256
  .replaceAll(':', '')
  .toLowerCase();
const OVER_THE_LIMIT = new Uint8Array(32 * 1024 * 1024 + 1);

const base64 = (bytes) => Buffer.from(bytes).toString('base64');
const pem = (certificate) => new X509Certificate(certificate).toString();
const countriesOf = (bytes) => [...readIssuerFile(bytes).file.certificatesByCountry.keys()].sort();

function ldif(...lists) {
  const lines = lists.map((list) => `pkdMasterListContent;binary:: ${base64(list)}`);
  return Buffer.from(['version: 1', ...lines].join('\r\n').replace(/.{76}/g, '$&\r\n '));
}

describe('a master list', () => {
  it('says who signed it and when', () => {
    expect(readIssuerFile(LIST).file).toMatchObject({
      kind: 'list',
      signer: { commonName: 'Test master list signer', country: 'SWE' },
      signedOn: '2027-01-01',
    });
  });

  it('gives the certificates by country, byte for byte', () => {
    expect([...readIssuerFile(LIST).file.certificatesByCountry.get('SWE')]).toEqual([
      base64(SWEDEN),
    ]);
  });

  it('has the fingerprint that node:crypto gives its signer’s authority', () => {
    expect(readIssuerFile(LIST).file.authorityFingerprint).toBe(SWEDEN_FINGERPRINT);
  });

  it('has no fingerprint when nothing in it vouches for its signer', () => {
    expect(readIssuerFile(writeMasterList('CAN', [SWEDEN])).file.authorityFingerprint).toBeNull();
  });

  it('counts an entry that is no certificate, and keeps the rest', () => {
    const { file } = readIssuerFile(writeMasterList('SWE', [Uint8Array.of(0x30, 0x00), SWEDEN]));

    expect([file.skippedCount, file.certificatesByCountry.size]).toEqual([1, 1]);
  });

  it('is the same list inside a zip with other files', () => {
    const zip = zipSync({
      'read me.txt': Buffer.from('Terms of use'),
      'list/SE.ml': LIST,
      '__MACOSX/list/._SE.ml': Uint8Array.of(0, 5, 22, 7),
    });

    expect(readIssuerFile(zip)).toEqual(readIssuerFile(LIST));
  });
});

describe('a single certificate', () => {
  it.each([
    ['DER', SWEDEN],
    ['PEM', Buffer.from(pem(SWEDEN))],
    [
      'PEM as Notepad saves it',
      Buffer.from(`\ufeff${pem(SWEDEN).replaceAll('\n', '\r\n')}`, 'utf16le'),
    ],
  ])('has its own fingerprint in %s', (_, bytes) => {
    expect(readIssuerFile(bytes).file).toMatchObject({
      kind: 'certificate',
      authorityFingerprint: SWEDEN_FINGERPRINT,
    });
  });

  it('keeps a key identifier that is bare, as Lithuania’s is', () => {
    const { hex } = published.find(({ id }) => id === 'cert-bare-key-id');
    const { keyId } = readCertificate(Buffer.from(hex, 'hex'));

    expect(Buffer.from(keyId).toString('hex')).toBe('b5e23d3ba102a77b77b55b0e6ad37b8e9d434d2d');
  });
});

describe('a collection', () => {
  it('holds a certificate once, however many lists have it', () => {
    const { file } = readIssuerFile(ldif(LIST, testMasterList(['CAN', 'JPN'])));

    expect([file.kind, file.certificatesByCountry.get('CAN').size]).toEqual(['collection', 1]);
  });

  it('leaves out a list whose signature does not hold', () => {
    expect(countriesOf(ldif(ALTERED_LIST, testMasterList(['JPN'])))).toEqual(['JPN']);
  });

  it('may be several PEM certificates in one file', () => {
    const bundle = Buffer.from(`${pem(SWEDEN)}# Japan\n${pem(testIssuerCertificate('JPN'))}`);

    expect(countriesOf(bundle)).toEqual(['JPN', 'SWE']);
  });
});

it.each(published)('reads $id', ({ hex, countries }) => {
  expect(countriesOf(Buffer.from(hex, 'hex'))).toEqual(countries);
});

it.each([
  ['a list with one byte changed', () => ALTERED_LIST, 'altered'],
  ['half a list', () => LIST.subarray(0, 900), 'noCertificates'],
  ['half a zip', () => zipSync({ 'SE.ml': LIST }).subarray(0, 500), 'damaged'],
  ['an empty file', () => new Uint8Array(), 'noCertificates'],
  ['signed data of another kind', () => readBer(filesOf().sod).value, 'noCertificates'],
  ['a file over 32 MB', () => OVER_THE_LIMIT, 'tooLarge'],
  ['a zip that unpacks to over 32 MB', () => zipSync({ 'SE.ml': OVER_THE_LIMIT }), 'tooLarge'],
])('refuses %s', (_, makeFile, problem) => {
  expect(readIssuerFile(makeFile())).toEqual({ ok: false, problem });
});

it.each([
  ['list', LIST],
  ['zip', zipSync({ 'SE.ml': LIST })],
  ['LDIF', ldif(LIST)],
])('answers for any damaged %s without throwing', (_, file) => {
  const property = fc.property(damaged(file), (bytes) => {
    expect(readIssuerFile(bytes)).toHaveProperty('ok');
  });

  fc.assert(property, { seed: SEED, numRuns: 100 });
});

it('is tested with a certificate chain that node:crypto also accepts', () => {
  const signer = new X509Certificate(readSecurityObject(filesOf().sod).signedData.signer.encoded);

  expect(signer.verify(new X509Certificate(SWEDEN).publicKey)).toBe(true);
});
