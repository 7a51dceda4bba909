import { bytesToNumberBE } from '@noble/curves/utils.js';
import { sha1 } from '@noble/hashes/legacy.js';
import isoCodes from 'i18n-iso-countries/codes.json';

import { constructedTag, primitiveTag, TAG } from '@/features/chip/ber/tags';
import { writeBer, writeOid } from '@/features/chip/ber/writeBer';
import { X509_OIDS } from '@/features/chip/pki/certificate';
import { MASTER_LIST_OID } from '@/features/chip/pki/readMasterList';

import { bits, integer, octets, sequence, set, text } from './der';
import { AUTHORITY_KEY, LIST_SIGNER_KEY, type SigningKey } from './keys';
import { type Signer, writeSignedData } from './signedData';

const AUTHORITY_NAME = 'Test passport authority';
const X509_VERSION_3 = writeBer(constructedTag(0), integer(2));
const VALIDITY = sequence(text(TAG.utcTime, '200101000000Z'), text(TAG.utcTime, '450101000000Z'));

function writeName(country: string, commonName: string): Uint8Array {
  // Utopia has no two-letter code, and keeps its three.
  const letters = isoCodes.find(([, code]) => code === country)?.[0] ?? country;
  const parts = [
    [X509_OIDS.country, letters],
    [X509_OIDS.organisation, 'Stampfold test issuer'],
    [X509_OIDS.commonName, commonName],
  ];
  return sequence(
    ...parts.map(([oid, value]) => set(sequence(writeOid(oid), text(TAG.printableString, value)))),
  );
}

function extension(oid: string, value: Uint8Array): Uint8Array {
  return sequence(writeOid(oid), octets(value));
}

/** Has the test authority of `country` certify a key. */
export function certifySigner(country: string, commonName: string, key: SigningKey): Signer {
  const keyId = sha1(key.publicKeyInfo);
  const authorityKeyId = writeBer(primitiveTag(0), sha1(AUTHORITY_KEY.publicKeyInfo));
  const serialNumber = integer(bytesToNumberBE(keyId.subarray(0, 8)));
  const issuer = writeName(country, AUTHORITY_NAME);
  const extensions = sequence(
    extension(X509_OIDS.keyId, octets(keyId)),
    extension(X509_OIDS.authorityKeyId, sequence(authorityKeyId)),
  );
  const body = sequence(
    X509_VERSION_3,
    serialNumber,
    AUTHORITY_KEY.algorithm,
    issuer,
    VALIDITY,
    writeName(country, commonName),
    key.publicKeyInfo,
    writeBer(constructedTag(3), extensions),
  );
  return {
    key,
    keyId,
    certificate: sequence(body, AUTHORITY_KEY.algorithm, bits(AUTHORITY_KEY.sign(body))),
    issuerAndSerialNumber: sequence(issuer, serialNumber),
  };
}

/** The self-signed certificate to which simulated passports of `country` chain. */
export function testIssuerCertificate(country: string): Uint8Array {
  return certifySigner(country, AUTHORITY_NAME, AUTHORITY_KEY).certificate;
}

export function writeMasterList(publisher: string, certificates: Uint8Array[]): Uint8Array {
  const signer = certifySigner(publisher, 'Test master list signer', LIST_SIGNER_KEY);
  return writeSignedData(MASTER_LIST_OID, sequence(integer(0), set(...certificates)), signer);
}

/** The bytes of a `.ml` file with the test authority of each country, published by the first. */
export function testMasterList(countries: string[]): Uint8Array {
  return writeMasterList(countries[0], countries.map(testIssuerCertificate));
}
