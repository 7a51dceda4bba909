import type { IsoDate, IsoInstant } from '@/shared/dates';

export type PlanKind = 'renewal' | 'standalone';
export type PlanStatus = 'open' | 'done' | 'archived';

export interface Plan {
  id: string;
  profileId: string;
  kind: PlanKind;
  documentId: string | null;
  title: string;
  targetDate: IsoDate | null;
  notes: string;
  /** 09:00 local time on the chosen day. It fires only while the plan is open. */
  remindAt: IsoInstant | null;
  status: PlanStatus;
  createdAt: IsoInstant;
}
