import type { TravelDocument } from '@/features/documents/headless';
import type { Journey, RuleOwner, Traveller, Visit } from '@/features/visits/headless';
import type { IsoDate } from '@/lib/dates';

export interface Trip extends Journey {
  exitDate: IsoDate;
}

export interface TripInput extends Trip {
  holderIds: string[];
}

export interface TripContext {
  /** Without the saved copy of this trip. */
  traveller: Traveller;
  trip: Trip;
  today: IsoDate;
}

export type Verdict = 'fine' | 'unchecked' | 'look' | 'stop';

export type NextStep =
  | { kind: 'renew' | 'edit'; documentId: string }
  | { kind: 'setRule'; owner: RuleOwner }
  | { kind: 'openVisit'; visitId: string }
  | { kind: 'addPassport' | 'markVisaFree' | 'getPro' | 'seeDays' };

export interface Finding {
  verdict: Verdict;
  reason: string;
  nextStep?: NextStep;
}

export interface TripCheck {
  traveller: Traveller;
  verdict: Verdict;
  /** Gravest first. */
  findings: Finding[];
  /** The document to log the trip on. */
  logOn: TravelDocument | undefined;
  /** The planned visit that this trip is, or is a change of. */
  saved: Visit | undefined;
}
