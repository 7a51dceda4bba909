import { type LifeFacts, lifeOf } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';

import type { Plan } from '../types';

/**
 * The day on which a plan reminds, if it does. A document that is out of use needs no renewal, but
 * the plan opened by its loss says what to do until it is replaced.
 */
export function planReminderDay(
  plan: Plan,
  wallet: ReadonlyMap<string, LifeFacts>,
): IsoDate | null {
  if (plan.status !== 'open') return null;
  const document = wallet.get(plan.documentId ?? '');
  const isNeeded = !document || plan.isAfterLoss || lifeOf(document, wallet).isInUse;
  return isNeeded ? plan.remindAt : null;
}
