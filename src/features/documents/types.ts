import type { z } from 'zod';

import type { Attachment } from '@/features/attachments/headless';
import type { IsoDate, IsoInstant } from '@/lib/dates';

import type { documentFieldsSchema } from './schema';

export type DocumentFields = z.infer<typeof documentFieldsSchema>;
export type DocumentField = keyof DocumentFields;
export type DocumentType = DocumentFields['type'];
export type VisaKind = NonNullable<DocumentFields['visaKind']>;
export type DocumentSource = 'mrz' | 'photo' | 'smartfill' | 'manual' | 'csv';
export type DocumentStatus = 'valid' | 'expiring' | 'expired' | 'no_expiry';

/**
 * `failed`: its check digit does not hold. `unsure`: it was hard to read, or repaired.
 * `suggested`: an optional field that was filled in from the printed page.
 */
export type ReviewMark = 'failed' | 'unsure' | 'suggested';

/** A mark on `mrzRaw` stands for a failed check that points to no one field. */
export type MarkedField = DocumentField | 'mrzRaw';
export type ReviewMarks = Partial<Record<MarkedField, ReviewMark>>;

/** What a form, a scan or an import decides about a document. */
export interface DocumentInput extends DocumentFields {
  profileId: string;
  /** Null takes the suggested holder. */
  holderId: string | null;
  /** The passport that a visa is in, or is linked to. */
  passportId: string | null;
  mrzRaw: string | null;
  /** Names of sealed files. */
  images: string[];
  attachments: Attachment[];
  extra: Record<string, string>;
  source: DocumentSource;
  /** The fields that nobody has edited or confirmed yet. */
  reviewMarks: ReviewMarks;
}

export type DocumentChanges = Partial<DocumentInput & Pick<TravelDocument, 'lostOn'>>;

/** A stored document. `Document` is taken by the DOM's types. */
export interface TravelDocument extends DocumentInput {
  id: string;
  holderId: string;
  needsReview: boolean;
  nfcVerified: boolean;
  nfcVerifiedAt: IsoInstant | null;
  chipPhotoPath: string | null;
  /** The document that took this one's place. Its own id once that one has ended and been deleted. */
  replacedById: string | null;
  /** The day on which it was marked lost or stolen. */
  lostOn: IsoDate | null;
  /** Set on an electronic visa when its passport is deleted after ending, so that it stays ended. */
  passportEndedOn: IsoDate | null;
  createdAt: IsoInstant;
  updatedAt: IsoInstant;
}
