import type { DocumentFields, TravelDocument } from '@/features/documents/headless';
import type { IsoInstant } from '@/lib/dates';

import type { ChipFiles } from './files/chipFiles';
import type { ChipHolder } from './files/readHolder';
import type { ChipFailure } from './reader/types';
import type { ActiveAuthentication } from './verify/activeAuthentication';

/** What an unaltered chip says, and how far the two further checks got. */
export interface ChipFacts {
  holder: ChipHolder;
  readAt: IsoInstant;
  issuer: 'signed' | 'noCertificates' | 'unknownSigner';
  /** The imported certificate that makes `issuer` signed, in base64. */
  issuerCertificate: string | null;
  originalChip: Exclude<ActiveAuthentication, 'failed'>;
}

/** The chip's values, for the fields in which the record differs. */
export type Corrections = Partial<
  Pick<DocumentFields, 'surname' | 'givenNames' | 'nationality' | 'issuingCountry' | 'sex'>
>;

export interface VerifiedRead {
  /** The record as it was when the chip was read. */
  passport: TravelDocument;
  facts: ChipFacts;
  files: ChipFiles;
  portrait: Uint8Array | null;
  corrections: Corrections;
}

export type ReadFailure = Exclude<ChipFailure, 'cancelled'> | 'checksFailed' | 'otherPassport';

export type ReadOutcome =
  | { status: 'verified'; read: VerifiedRead }
  | { status: 'failed'; failure: ReadFailure }
  | { status: 'cancelled' };
