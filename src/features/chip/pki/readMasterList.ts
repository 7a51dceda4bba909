import type { IsoDate } from '@/lib/dates';

import {
  type Certificate,
  type CertificateName,
  findAuthority,
  readCertificates,
} from './certificate';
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

export const MASTER_LIST_OID = '2.23.136.1.1.2';

export interface MasterList {
  signer: CertificateName;
  signedOn: IsoDate | null;
  /** The certificate that vouches for the signer, where the list has it. */
  authority: Certificate | undefined;
  certificates: Certificate[];
  /** Entries that are not readable certificates, and were left out. */
  skippedCount: number;
}

export type MasterListProblem = 'notMasterList' | 'altered' | 'unsupported';

export type MasterListResult =
  { ok: true; list: MasterList } | { ok: false; problem: MasterListProblem };

function describeList(signedData: SignedData): MasterList {
  const entries = childrenOf(descend(readBer(signedData.content), TAG.set));
  const certificates = readCertificates(entries.map(({ encoded }) => encoded));
  const { signer } = signedData;
  const compatriots = [...signedData.certificates, ...certificates].filter(
    ({ subject }) => subject.country === signer.subject.country,
  );
  const signingTime = findAttribute(signedData, CMS_OIDS.signingTime);
  return {
    signer: signer.subject,
    signedOn: signingTime ? readDate(signingTime) : null,
    authority: findAuthority(signer, compatriots),
    certificates,
    skippedCount: entries.length - certificates.length,
  };
}

/** Reads a CSCA master list (ICAO 9303-12 §9), a `.ml` file, and checks its own signature. */
export function readMasterList(bytes: Uint8Array): MasterListResult {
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
