import { bytesToHex } from '@noble/curves/utils.js';

import type { IsoDate } from '@/lib/dates';

import { type CertificateName, findAuthority, readCertificates } from './certificate';
import {
  CMS_OIDS,
  findAttribute,
  readSignedData,
  signatureHolds,
  type SignedData,
} from './signedData';
import { ChipDataError, UnsupportedError } from '../ber/errors';
import { childrenOf, descend, readBer } from '../ber/readBer';
import { TAG } from '../ber/tags';
import { readDate } from '../ber/values';
import { HASHES } from '../crypto/hashes';

export const MASTER_LIST_OID = '2.23.136.1.1.2';
export const MAX_MASTER_LIST_BYTES = 8 * 1024 * 1024;

export interface MasterList {
  signer: CertificateName;
  signedOn: IsoDate | null;
  /**
   * SHA-256, in hex, of the certificate that vouches for the signer. Anyone can sign a list under
   * any name, so this is what to compare with the fingerprint that the publisher gives.
   */
  authorityFingerprint: string | null;
  /** DER certificates by three-letter country code, to store and hand to `checkIssuer`. */
  certificatesByCountry: Map<string, Uint8Array[]>;
  /** Entries that are not readable certificates, and were left out. */
  skippedCount: number;
}

export type MasterListProblem = 'tooLarge' | 'notMasterList' | 'altered' | 'unsupported';

export type MasterListResult =
  { ok: true; list: MasterList } | { ok: false; problem: MasterListProblem };

function describeList(signedData: SignedData): MasterList {
  const entries = childrenOf(descend(readBer(signedData.content), TAG.set));
  const certificates = readCertificates(entries.map(({ encoded }) => encoded));
  const certificatesByCountry = new Map<string, Uint8Array[]>();
  for (const { subject, encoded } of certificates) {
    const ofCountry = certificatesByCountry.get(subject.country) ?? [];
    // A copy, since a view would keep the whole file alive and may be stored as all of it.
    ofCountry.push(new Uint8Array(encoded));
    certificatesByCountry.set(subject.country, ofCountry);
  }

  const { signer } = signedData;
  const compatriots = [...signedData.certificates, ...certificates].filter(
    ({ subject }) => subject.country === signer.subject.country,
  );
  const authority = findAuthority(signer, compatriots);
  const signingTime = findAttribute(signedData, CMS_OIDS.signingTime);
  return {
    signer: signer.subject,
    signedOn: signingTime ? readDate(signingTime) : null,
    authorityFingerprint: authority ? bytesToHex(HASHES.sha256.digest(authority.encoded)) : null,
    certificatesByCountry,
    skippedCount: entries.length - certificates.length,
  };
}

/** Reads a CSCA master list (ICAO 9303-12 §9), a `.ml` file, and checks its own signature. */
export function readMasterList(bytes: Uint8Array): MasterListResult {
  if (bytes.length > MAX_MASTER_LIST_BYTES) return { ok: false, problem: 'tooLarge' };
  try {
    const signedData = readSignedData(bytes);
    if (signedData.contentType !== MASTER_LIST_OID) return { ok: false, problem: 'notMasterList' };
    if (!signatureHolds(signedData)) return { ok: false, problem: 'altered' };
    return { ok: true, list: describeList(signedData) };
  } catch (error) {
    if (error instanceof UnsupportedError) return { ok: false, problem: 'unsupported' };
    if (error instanceof ChipDataError) return { ok: false, problem: 'notMasterList' };
    throw error;
  }
}
