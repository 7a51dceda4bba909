import type { TravelDocument } from '@/features/documents/headless';
import type { Plan } from '@/features/plans/headless';

/** A document, and the one that takes its place. */
export interface Replacement {
  older: TravelDocument;
  newer: TravelDocument;
}

/** What an offer depends on, besides the documents. */
export interface RenewalFacts {
  plans: Plan[];
  /** The keys of the offers that were answered with "Keep both". */
  declinedKeys: string[];
}
