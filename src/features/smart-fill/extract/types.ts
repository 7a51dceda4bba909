import type { z } from 'zod';

import type { TextLine } from '@/lib/services/textRecognizer';

import type { readingSchema } from './schema';

/** What is known of a document: from its barcode, from its print, from the server, or from all. */
export type Reading = z.infer<typeof readingSchema>;

/** A side of a card, or a page of a letter. */
export interface Page {
  lines: TextLine[];
  /** The text of each PDF417 barcode, with its control characters. */
  barcodes: string[];
  /** What its machine-readable zone says. */
  zone: Pick<Reading, 'fields' | 'unsureFields' | 'failedFields' | 'mrzRaw'> | null;
}
