import type { TravelDocument } from '@/features/documents/headless';
import type { TravelLog } from '@/features/visits/headless';
import type { IsoDate } from '@/lib/dates';

export interface Trip {
  destination: string;
  entryDate: IsoDate;
  exitDate: IsoDate;
}

export interface TripInput extends Trip {
  travellerIds: string[];
}

export interface Traveller {
  id: string;
  name: string;
  documents: TravelDocument[];
}

export interface TripContext {
  trip: Trip;
  log: TravelLog;
  today: IsoDate;
  isPro: boolean;
}

export type Verdict = 'fine' | 'look' | 'stop';

export interface NextStep {
  kind: 'renew' | 'edit' | 'visits';
  document: TravelDocument;
}

export interface Finding {
  verdict: Verdict;
  reason: string;
  nextStep?: NextStep;
}

export interface TravellerCheck {
  verdict: Verdict;
  /** Gravest first. */
  findings: Finding[];
  /** The visa to log the trip on, or the passport of a visitor who holds none. */
  logOn: TravelDocument | null;
}
