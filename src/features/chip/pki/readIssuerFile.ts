import { toBase64 } from '@exodus/bytes/base64.js';
import { bytesToHex } from '@noble/curves/utils.js';

import type { IsoDate } from '@/lib/dates';

import { type Certificate, type CertificateName, readCertificate } from './certificate';
import { readMasterList } from './readMasterList';
import { TooLargeError, unpackIssuerFile } from './unpackIssuerFile';
import { ChipDataError, nullIfUnreadable } from '../ber/errors';
import { HASHES } from '../crypto/hashes';

/** Who stands behind a file of certificates. A collection of several has no one signer. */
export interface Publisher {
  kind: 'list' | 'certificate' | 'collection';
  /** A list's signer, or a certificate's subject. */
  signer: CertificateName | null;
  signedOn: IsoDate | null;
  /**
   * SHA-256, in hex, of the certificate, or of the one that vouches for a list's signer. Anyone can
   * use any name, so this is what to compare with the fingerprint that the publisher gives.
   */
  authorityFingerprint: string | null;
}

export interface IssuerFile extends Publisher {
  /** DER certificates in base64, each once, by three-letter country code. */
  certificatesByCountry: Map<string, Set<string>>;
  /** Lists and certificates that could not be read or checked, and were left out. */
  skippedCount: number;
}

export type IssuerFileProblem =
  'tooLarge' | 'damaged' | 'noCertificates' | 'altered' | 'unsupported';

export type IssuerFileResult =
  { ok: true; file: IssuerFile } | { ok: false; problem: IssuerFileProblem };

interface Entry {
  publisher: Publisher;
  certificates: Certificate[];
  skippedCount: number;
}

const COLLECTION: Publisher = {
  kind: 'collection',
  signer: null,
  signedOn: null,
  authorityFingerprint: null,
};

function fingerprintOf({ encoded }: Certificate): string {
  return bytesToHex(HASHES.sha256.digest(encoded));
}

function readEntry(bytes: Uint8Array): Entry | IssuerFileProblem {
  const certificate = nullIfUnreadable(() => readCertificate(bytes));
  if (certificate) {
    const signer = certificate.subject;
    const authorityFingerprint = fingerprintOf(certificate);
    return {
      publisher: { kind: 'certificate', signer, signedOn: null, authorityFingerprint },
      certificates: [certificate],
      skippedCount: 0,
    };
  }

  const result = readMasterList(bytes);
  if (!result.ok) return result.problem === 'notMasterList' ? 'noCertificates' : result.problem;
  const { signer, signedOn, authority, certificates, skippedCount } = result.list;
  const authorityFingerprint = authority ? fingerprintOf(authority) : null;
  return {
    publisher: { kind: 'list', signer, signedOn, authorityFingerprint },
    certificates,
    skippedCount,
  };
}

function groupByCountry(certificates: Certificate[]): IssuerFile['certificatesByCountry'] {
  const groups = new Map<string, Set<string>>();
  for (const { subject, encoded } of certificates) {
    if (subject.country === '') continue;
    const group = groups.get(subject.country) ?? new Set();
    groups.set(subject.country, group.add(toBase64(encoded)));
  }
  return groups;
}

function joinEntries(results: (Entry | IssuerFileProblem)[]): IssuerFileResult {
  const entries = results.filter((result) => typeof result !== 'string');
  const problems = results.filter((result) => typeof result === 'string');
  const certificatesByCountry = groupByCountry(entries.flatMap(({ certificates }) => certificates));
  if (certificatesByCountry.size === 0)
    return { ok: false, problem: problems[0] ?? 'noCertificates' };

  const publisher = entries.length === 1 ? entries[0].publisher : COLLECTION;
  const skippedCount = entries.reduce((sum, entry) => sum + entry.skippedCount, problems.length);
  return { ok: true, file: { ...publisher, certificatesByCountry, skippedCount } };
}

/** Reads issuers' certificates in any of the forms in which they are published. */
export function readIssuerFile(bytes: Uint8Array): IssuerFileResult {
  try {
    return joinEntries(unpackIssuerFile(bytes).map(readEntry));
  } catch (error) {
    if (error instanceof TooLargeError) return { ok: false, problem: 'tooLarge' };
    if (error instanceof ChipDataError) return { ok: false, problem: 'damaged' };
    throw error;
  }
}
