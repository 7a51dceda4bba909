import type { TravelDocument } from '@/features/documents/headless';
import type { IsoInstant } from '@/lib/dates';

import type { CopyCheck } from './copyCheck/types';
import type { ChipFiles } from './files/chipFiles';
import type { ChipHolder } from './files/readHolder';
import type { ChipFailure } from './reader/types';

/**
 * How far a kept read's copy check got. Two values come only from reads of release 1.0:
 * - `notChecked`: the chip withheld its key or its answer, so the read no longer counts.
 * - `notTried`: the chip has a DG14, which may offer a check, and it was not read.
 */
export type OriginalChip = 'passed' | 'notOffered' | 'notChecked' | 'notTried';

export interface ReadSummary {
  holder: ChipHolder;
  readAt: IsoInstant;
  originalChip: OriginalChip;
}

/** What an unaltered chip says, and how far the two further checks got. */
export interface ChipFacts extends ReadSummary {
  issuer: 'signed' | 'noCertificates' | 'unknownSigner';
  /** The imported certificate that makes `issuer` signed, in base64. */
  issuerCertificate: string | null;
}

export interface VerifiedRead {
  /** The record as it was when the chip was read. */
  passport: TravelDocument;
  facts: ChipFacts;
  files: ChipFiles;
  portrait: Uint8Array | null;
}

export type ReadFailure =
  | Exclude<ChipFailure, 'cancelled'>
  | Exclude<CopyCheck, OriginalChip>
  | 'checksFailed'
  | 'otherPassport';

export type ReadOutcome =
  | { status: 'verified'; read: VerifiedRead }
  | { status: 'failed'; failure: ReadFailure }
  | { status: 'cancelled' };
