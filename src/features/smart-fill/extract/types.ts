import type { z } from 'zod';

import type { DocumentField, ReviewMark } from '@/features/documents/headless';
import type { TextLine } from '@/lib/services/textRecognizer';

import type { smartFillResultSchema } from './schema';

export type SmartFillResult = z.infer<typeof smartFillResultSchema>;

export interface CardSide {
  lines: TextLine[];
  /** The text of each PDF417 barcode, with its control characters. */
  barcodes: string[];
  /** Further readings of this side's MRZ, each a list of rows. */
  mrzFrames?: string[][];
}

export interface Card {
  front: CardSide;
  back?: CardSide;
}

export type DateField = 'birthDate' | 'issueDate' | 'expiryDate';

export interface Finding {
  value: string;
  mark?: ReviewMark;
}

export type Findings = Partial<Record<DocumentField, Finding>>;

/** What one source, such as the barcode, says about a card. */
export interface Reading {
  fields: Findings;
  extra?: Record<string, string | undefined>;
}
