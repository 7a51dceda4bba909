import { equalBytes } from '@noble/curves/utils.js';

import { findCountryCode } from '@/lib/countries';

import { ChipDataError, nullIfUnreadable } from '../ber/errors';
import { type BerNode, childrenOf, descend, expectTag, findChild, readBer } from '../ber/readBer';
import { constructedTag, primitiveTag, TAG } from '../ber/tags';
import { readAlgorithm, readBits, readInteger, readOid, readText } from '../ber/values';
import { readPublicKey } from '../crypto/publicKey';
import { type SignedMessage, verifySignature } from '../crypto/signature';

/** Each part is empty where the certificate leaves it out. */
export interface CertificateName {
  commonName: string;
  organisation: string;
  /** Three letters, as records hold it. */
  country: string;
}

/** The parts of an X.509 certificate (RFC 5280 §4.1) that passports need. */
export interface Certificate {
  encoded: Uint8Array;
  serialNumber: bigint;
  subject: CertificateName;
  publicKeyInfo: BerNode;
  keyId: Uint8Array | undefined;
  authorityKeyId: Uint8Array | undefined;
  signed: SignedMessage;
}

export const X509_OIDS = {
  commonName: '2.5.4.3',
  country: '2.5.4.6',
  organisation: '2.5.4.10',
  keyId: '2.5.29.14',
  authorityKeyId: '2.5.29.35',
};

/** Issuers whose two letters in a certificate are not an ISO 3166 country. */
const OTHER_ISSUERS = new Map([
  ['EU', 'EUE'],
  ['KS', 'RKS'],
  ['UN', 'UNO'],
  ['XO', 'XOM'],
  ['ZZ', 'UNO'],
]);

/** Names, extensions and attributes are all lists of an identifier with, last, its value. */
export function valuesByOid(entries: BerNode[]): Map<string, BerNode> {
  return new Map(
    entries.map((entry) => {
      const fields = childrenOf(entry, 2);
      return [readOid(fields[0]), fields[fields.length - 1]];
    }),
  );
}

function readName(name: BerNode): CertificateName {
  const parts = valuesByOid(childrenOf(name).flatMap((set) => childrenOf(set)));
  function text(oid: string): string {
    const part = parts.get(oid);
    return part ? readText(part) : '';
  }
  const letters = text(X509_OIDS.country).toUpperCase();
  return {
    commonName: text(X509_OIDS.commonName),
    organisation: text(X509_OIDS.organisation),
    country: OTHER_ISSUERS.get(letters) ?? findCountryCode(letters) ?? letters,
  };
}

/** Lithuania's authority leaves out the octet string that should wrap its identifier. */
function readOwnKeyId({ value }: BerNode): Uint8Array {
  const isWrapped = value[0] === TAG.octetString && value[1] === value.length - 2;
  return isWrapped ? value.subarray(2) : value;
}

/** It only shortens the search for the authority, so an odd one counts as none. */
function readAuthorityKeyId({ value }: BerNode): Uint8Array | undefined {
  return nullIfUnreadable(() => findChild(readBer(value), primitiveTag(0)))?.value;
}

function readKeyIds(body: BerNode): Pick<Certificate, 'keyId' | 'authorityKeyId'> {
  const list = findChild(body, constructedTag(3));
  const extensions = valuesByOid(list ? childrenOf(descend(list, TAG.sequence)) : []);
  const own = extensions.get(X509_OIDS.keyId);
  const authority = extensions.get(X509_OIDS.authorityKeyId);
  return {
    keyId: own && readOwnKeyId(own),
    authorityKeyId: authority && readAuthorityKeyId(authority),
  };
}

export function readCertificate(bytes: Uint8Array): Certificate {
  const certificate = expectTag(readBer(bytes), TAG.sequence);
  const [body, algorithm, signature] = childrenOf(certificate, 3);
  const afterVersion = childrenOf(body).filter(({ tag }) => tag !== constructedTag(0));
  const [serialNumber, , , , subject, publicKeyInfo] = afterVersion;
  if (!publicKeyInfo) throw new ChipDataError('A certificate has no public key.');
  return {
    encoded: certificate.encoded,
    serialNumber: readInteger(serialNumber),
    subject: readName(subject),
    publicKeyInfo,
    ...readKeyIds(body),
    signed: {
      message: body.encoded,
      algorithm: readAlgorithm(algorithm),
      signature: readBits(signature),
    },
  };
}

/** Leaves out those that cannot be read, so that one odd certificate spoils no list. */
export function readCertificates(list: Uint8Array[]): Certificate[] {
  return list.flatMap((bytes) => nullIfUnreadable(() => readCertificate(bytes)) ?? []);
}

/** The one of `authorities` whose key signed this certificate. */
export function findAuthority(
  { authorityKeyId, signed }: Certificate,
  authorities: Certificate[],
): Certificate | undefined {
  return authorities
    .filter(({ keyId }) => !keyId || !authorityKeyId || equalBytes(keyId, authorityKeyId))
    .find(({ publicKeyInfo }) =>
      nullIfUnreadable(() => verifySignature(readPublicKey(publicKeyInfo), signed)),
    );
}
