import { toBase64 } from '@exodus/bytes/base64.js';
import { bytesToHex } from '@noble/curves/utils.js';

import type { IsoDate } from '@/lib/dates';

import {
  type Certificate,
  type CertificateName,
  findAuthority,
  readCertificate,
  readCertificates,
} from './certificate';
import { type MasterList, readMasterList } from './readMasterList';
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

type Part = { list: MasterList } | { certificate: Certificate };

function fingerprintOf({ encoded }: Certificate): string {
  return bytesToHex(HASHES.sha256.digest(encoded));
}

function readPart(bytes: Uint8Array): Part | IssuerFileProblem {
  const certificate = nullIfUnreadable(() => readCertificate(bytes));
  if (certificate) return { certificate };
  const result = readMasterList(bytes);
  if (result.ok) return { list: result.list };
  return result.problem === 'notMasterList' ? 'noCertificates' : result.problem;
}

function publisherOf([part, ...others]: Part[], certificates: Certificate[]): Publisher {
  if (others.length > 0) {
    return { kind: 'collection', signer: null, signedOn: null, authorityFingerprint: null };
  }
  if ('certificate' in part) {
    const authorityFingerprint = fingerprintOf(part.certificate);
    return {
      kind: 'certificate',
      signer: part.certificate.subject,
      signedOn: null,
      authorityFingerprint,
    };
  }

  const { signer, signedOn, signerChain } = part.list;
  const compatriots = [...signerChain, ...certificates].filter(
    ({ subject }) => subject.country === signer.subject.country,
  );
  const authority = findAuthority(signer, compatriots);
  const authorityFingerprint = authority ? fingerprintOf(authority) : null;
  return { kind: 'list', signer: signer.subject, signedOn, authorityFingerprint };
}

/** The lists of a collection mostly repeat each other, and reading a certificate is the slow part. */
function distinctEntries(parts: Part[]): Uint8Array[] {
  const entries = parts.flatMap((part) =>
    'list' in part ? part.list.entries : [part.certificate.encoded],
  );
  return [...new Map(entries.map((entry) => [toBase64(entry), entry])).values()];
}

function groupByCountry(certificates: Certificate[]): IssuerFile['certificatesByCountry'] {
  const groups = new Map<string, Set<string>>();
  for (const { subject, encoded } of certificates) {
    const group = groups.get(subject.country) ?? new Set();
    groups.set(subject.country, group.add(toBase64(encoded)));
  }
  return groups;
}

function joinParts(results: (Part | IssuerFileProblem)[]): IssuerFileResult {
  const parts = results.filter((result) => typeof result !== 'string');
  const problems = results.filter((result) => typeof result === 'string');
  const entries = distinctEntries(parts);
  const certificates = readCertificates(entries).filter(({ subject }) => subject.country !== '');
  if (certificates.length === 0) return { ok: false, problem: problems[0] ?? 'noCertificates' };

  const file = {
    ...publisherOf(parts, certificates),
    certificatesByCountry: groupByCountry(certificates),
    skippedCount: problems.length + entries.length - certificates.length,
  };
  return { ok: true, file };
}

/** Reads issuers' certificates in any of the forms in which they are published. */
export function readIssuerFile(bytes: Uint8Array): IssuerFileResult {
  try {
    return joinParts(unpackIssuerFile(bytes).map(readPart));
  } catch (error) {
    if (error instanceof TooLargeError) return { ok: false, problem: 'tooLarge' };
    if (error instanceof ChipDataError) return { ok: false, problem: 'damaged' };
    throw error;
  }
}
