import type { z } from 'zod';

import type { IsoInstant } from '@/lib/dates';

import type { planInputSchema, stepSchema } from './schema';

export type Step = z.infer<typeof stepSchema>;

/** What the editor decides about a plan. */
export type PlanInput = z.infer<typeof planInputSchema>;
export type PlanContents = Pick<PlanInput, 'steps' | 'attachments'>;
export type PlanKind = PlanInput['kind'];
export type PlanStatus = 'open' | 'done' | 'archived';

export interface Plan extends Omit<PlanInput, keyof PlanContents> {
  id: string;
  status: PlanStatus;
  createdAt: IsoInstant;
  /** When a renewal lost its document. The database sets it. */
  unlinkedAt?: IsoInstant | null;
  /** It was opened by marking its document as lost or stolen. */
  isAfterLoss?: boolean;
  /** `replaced`: it was open when its document was. `renewedInPlace`: the document got later dates. */
  outcome?: 'replaced' | 'renewedInPlace' | null;
}

export interface FullPlan extends Plan, PlanContents {
  countsTowardsCap: boolean;
  isReadOnly: boolean;
  /** How many of its steps can be changed. Null with Pro. */
  stepLimit: number | null;
}
