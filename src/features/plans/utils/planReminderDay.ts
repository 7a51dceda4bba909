import { type LifeFacts, lifeOf } from '@/features/documents/headless';
import { type IsoDate, toIsoDate } from '@/lib/dates';

import type { Plan } from '../types';

/**
 * The day on which a plan reminds, if it does. A document that is out of use needs no renewal, but
 * a plan made since its loss says what to do until it is replaced.
 */
export function planReminderDay(
  plan: Plan,
  wallet: ReadonlyMap<string, LifeFacts>,
): IsoDate | null {
  if (plan.status !== 'open') return null;
  const document = wallet.get(plan.documentId ?? '');
  if (!document || lifeOf(document, wallet).isInUse) return plan.remindAt;
  if (document.lostOn === null || document.replacedById !== null) return null;
  return toIsoDate(new Date(plan.createdAt)) >= document.lostOn ? plan.remindAt : null;
}
