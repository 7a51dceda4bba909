import type { TravelDocument } from '@/features/documents/headless';
import type { Holder } from '@/features/holders/headless';
import type { Plan } from '@/features/plans/headless';
import type { Profile } from '@/features/profiles/headless';
import type { LeaveDate } from '@/features/visits/headless';
import type { IsoDate, IsoInstant } from '@/lib/dates';
import type { Path } from '@/shared/navigation';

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

/** Everything that decides which reminders there are. */
export interface ReminderSources {
  documents: TravelDocument[];
  holders: Holder[];
  profiles: Profile[];
  plans: Plan[];
  leaveDates: LeaveDate[];
  timing: Timing;
}

/** A date to warn of, in no more words than may be shown outside the lock. */
export interface Deadline {
  kind: 'expiry' | 'plan' | 'leaveBy' | 'tenYears';
  /** The id of its document, plan or visit. */
  subjectId: string;
  documentId: string | null;
  planId: string | null;
  profileId: string;
  /** "Maya’s passport (Canada)" */
  name: string;
  /** A sentence more, where the name and date do not say it all. */
  detail?: string;
  date: IsoDate;
  /** The largest comes first. */
  offsetsDays: number[];
  link: Path;
}

export interface Reminder {
  deadline: Deadline;
  daysBefore: number;
  /** Its day as `toDayNumber` gives it. Writing dates out is slow, and most are never shown. */
  dayNumber: number;
}

export interface ReminderNotification {
  /** The same from one pass to the next, and in any zone. */
  id: string;
  documentId: string | null;
  planId: string | null;
  day: IsoDate;
  title: string;
  body: string;
  link: Path;
}

/** A notification that was handed to the system. */
export interface ScheduledReminder {
  id: string;
  documentId: string | null;
  planId: string | null;
  fireAt: IsoInstant;
  osNotificationId: string;
  /** The zone, day and words that the system is known to hold. Null while that is in doubt. */
  armedWith: string | null;
}

/** A reminder as the user's calendar and the calendar file have it. */
export interface ReminderEvent {
  day: IsoDate;
  title: string;
  notes: string;
  hasAlarm: boolean;
}

export interface CallOut extends Deadline {
  /** `tooLate`: the date was entered after its last reminder day. */
  reason: 'due' | 'tooLate' | 'passed';
}
