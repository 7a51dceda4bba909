import type { DocumentField, DocumentFields } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';

/** The five formats of ICAO Doc 9303, and the French identity card issued until 2021. */
export type MrzFormat = 'TD1' | 'TD2' | 'TD3' | 'MRV-A' | 'MRV-B' | 'French card';

export interface MrzReading {
  format: MrzFormat;
  /** A field that could not be read is empty. */
  fields: DocumentFields;
  /** Their check digit does not hold. */
  failedFields: DocumentField[];
  /** They may have been misread. No field is in both lists. */
  unsureFields: DocumentField[];
  /** Some field is failed or unsure. */
  needsReview: boolean;
  /** Nothing is marked, and a second frame or the printed zone bears the names and number out. */
  isSettled: boolean;
  /** The zone as it was understood, its lines joined by line feeds. */
  mrzRaw: string;
  /** From the printed zone, since no MRZ holds it. Whoever uses it marks it unsure. */
  suggestedIssueDate: IsoDate | null;
}

export type Verdict = 'sure' | 'unsure' | 'failed';

/** A stretch of the zone, in the zone's own characters, and how far to trust it. */
export interface Part {
  text: string;
  verdict: Verdict;
}

/** What the frames show of one stretch of the zone. */
export interface Sightings {
  /** The OCR's text, from each frame that shows it. */
  seen: string[];
  /** The OCR wrote only the zone's own characters, and saw no stray marks around them. */
  isSharp: boolean;
  /** Sharp, and all frames agree on lines that have their length and only what they may hold. */
  isClean: boolean;
}

/** A zone read part by part. The number and the dates end in their check digits. */
export interface ZoneParts {
  code: Part;
  issuer: Part;
  surname: Part;
  givenNames: Part;
  number: Part;
  nationality: Part;
  birth: Part;
  sex: Part;
  expiry: Part;
}

export interface Zone extends ZoneParts {
  format: MrzFormat;
  lines: string[];
  /** How many frames show its least seen line. */
  frameCount: number;
}
