import type { TravelDocument } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';

export interface VisitDates {
  entryDate: IsoDate;
  /** Null while the visit is open. */
  exitDate: IsoDate | null;
}

export interface VisitInput extends VisitDates {
  documentId: string;
  note: string;
}

export interface Visit extends VisitInput {
  id: string;
}

export type VisitState = 'past' | 'current' | 'planned';

/** At most `maxDays` in any `windowDays`. */
export interface RollingLimit {
  maxDays: number;
  windowDays: number;
}

/** The first and the last day on which a visa allows a stay. */
export interface Validity {
  validFrom: IsoDate | null;
  validTo: IsoDate | null;
}

export interface StayRule extends RollingLimit, Validity {
  documentId: string;
}

/** All that stays and EES are worked out from. */
export interface TravelLog {
  documents: TravelDocument[];
  /** Earliest first. */
  visits: Visit[];
  rules: StayRule[];
}
