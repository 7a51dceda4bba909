import type { IsoDate } from '@/lib/dates';

import type { Certificate } from './certificate';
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
  signer: Certificate;
  signedOn: IsoDate | null;
  /** The certificates that come with the signature. They are not part of the list. */
  signerChain: Certificate[];
  /** The list's certificates as DER, not yet read. */
  entries: Uint8Array[];
}

export type MasterListProblem = 'notMasterList' | 'altered' | 'unsupported';

export type MasterListResult =
  { ok: true; list: MasterList } | { ok: false; problem: MasterListProblem };

function describeList(signedData: SignedData): MasterList {
  const entries = childrenOf(descend(readBer(signedData.content), TAG.set));
  const signingTime = findAttribute(signedData, CMS_OIDS.signingTime);
  return {
    signer: signedData.signer,
    signedOn: signingTime ? readDate(signingTime) : null,
    signerChain: signedData.certificates,
    entries: entries.map(({ encoded }) => encoded),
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
