import type { Ending, TravelDocument } from '@/features/documents/headless';
import type { Holder } from '@/features/holders/headless';
import type { IsoDate } from '@/lib/dates';

/** Where days are counted together: a country's code, or `SCHENGEN` for the whole area. */
export type Place = string;

export interface VisitDates {
  entryDate: IsoDate;
  /** Null while the visit is open. */
  exitDate: IsoDate | null;
}

export interface Journey extends VisitDates {
  country: string;
}

export interface VisitFields extends Journey {
  /** The date given at the border: a stamp, an I-94 or an extension. */
  allowedUntil: IsoDate | null;
  note: string;
}

export interface VisitInput extends VisitFields {
  /** A visa or permit, or for a visa-free visit a passport or ID card. */
  documentId: string;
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

/** One of three: days in a window, days each visit, or months each visit. */
export interface StayLimit {
  maxDays: number | null;
  windowDays: number | null;
  daysPerVisit: number | null;
  monthsPerVisit: number | null;
}

export interface Validity {
  validFrom: IsoDate | null;
  validTo: IsoDate | null;
}

export interface VisaFreePlace {
  holderId: string;
  place: Place;
}

export type RuleOwner = { documentId: string } | VisaFreePlace;

/** A holder's rule says that they need no visa for the place, and may have no limit. */
export interface StayRule extends StayLimit, Validity {
  id: string;
  documentId: string | null;
  holderId: string | null;
  place: Place | null;
}

/** All that stays and EES are worked out from. */
export interface TravelLog {
  holders: Holder[];
  documents: TravelDocument[];
  /** Earliest first. */
  visits: Visit[];
  rules: StayRule[];
  isPro: boolean;
}

/** A visa or a residence permit. Its validity is narrowed by its rule and by its passport. */
export interface Permission extends Validity {
  document: TravelDocument;
  place: Place;
  /** A permit or a long-stay visa. */
  isResidence: boolean;
  ending: Ending | null;
  isInLostPassport: boolean;
  rule: StayRule | undefined;
}

/** One holder's part of the log. */
export interface Traveller {
  holder: Holder;
  documents: TravelDocument[];
  nationalities: string[];
  permissions: Permission[];
  /** Earliest first. */
  visits: Visit[];
  visaFreeRules: StayRule[];
  isPro: boolean;
}

/** The last day that one limit allows. */
export interface Deadline {
  date: IsoDate;
  /**
   * `length`: how long the stay may be. `documentEnd`: the stay cannot outlast it, but may have
   * to end sooner. `entryEnd`: a visa's end outside Schengen, which may limit only the entry.
   */
  kind: 'length' | 'documentEnd' | 'entryEnd';
  /** The limit in words, such as "the 90/180 rule". */
  setBy: string;
}
