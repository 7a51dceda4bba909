import type { TravelDocument } from '@/features/documents/headless';
import type { Plan } from '@/features/plans/headless';
import type { Profile } from '@/features/profiles/headless';
import type { IsoDate, IsoInstant } from '@/lib/dates';

export interface ReminderSetting {
  id: string;
  scope: 'global' | 'document';
  documentId: string | null;
  offsetsDays: number[];
}

/** The offsets in force, in days before expiry. */
export interface Timing {
  /** Null where the standard schedule holds. */
  global: number[] | null;
  /** By document id. An empty list mutes the document. */
  overrides: Partial<Record<string, number[]>>;
}

/** As much of a document as its reminders depend on. */
export type DocumentFacts = Pick<
  TravelDocument,
  'id' | 'profileId' | 'type' | 'issuingCountry' | 'expiryDate' | 'replacedById' | 'createdAt'
>;

/** Everything that decides which reminders there are. */
export interface ReminderSources {
  documents: DocumentFacts[];
  plans: Plan[];
  profiles: Profile[];
  timing: Timing;
}

/** A document that gets reminders, with no more of it than may be shown outside the lock. */
export interface Expiry {
  documentId: string;
  /** "Maya’s passport (Canada)" */
  name: string;
  expiryDate: IsoDate;
  offsetsDays: number[];
  addedAt: Date;
}

export interface ReminderWords {
  title: string;
  body: string;
}

export interface Reminder {
  /** The same from one pass to the next, and in any zone. */
  id: string;
  documentId: string | null;
  planId: string | null;
  at: Date;
  link: string;
  /** On demand: writing out dates is slow, and few of a large wallet's reminders are near. */
  words(): ReminderWords;
}

/** A reminder that was handed to the system. */
export interface ScheduledReminder {
  id: string;
  documentId: string | null;
  planId: string | null;
  fireAt: IsoInstant;
  osNotificationId: string;
  /** The zone and words that the system is known to hold it in. Null while that is in doubt. */
  armedWith: string | null;
}

export interface CallOut extends Expiry {
  reason: 'fellDue' | 'addedTooLate';
}
