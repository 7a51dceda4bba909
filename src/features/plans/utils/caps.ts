import { type Cap, FREE_CAPS, NeedsProError } from '@/features/subscription/headless';

import type { PlanContents } from '../types';

function checkList<Item>(
  cap: Cap,
  before: Item[],
  after: Item[],
  isSame: (one: Item, other: Item) => boolean,
): void {
  const limit = FREE_CAPS[cap];
  const kept = before.slice(limit);
  if (after.slice(limit).every((item) => kept.some((other) => isSame(item, other)))) return;
  throw new NeedsProError(after.length > before.length ? cap : 'readOnly');
}

/** On Free, what lies past a cap can stay as it is or be removed. Nothing can join it. */
export function checkFreeCaps(before: PlanContents, after: PlanContents): void {
  checkList(
    'planSteps',
    before.steps,
    after.steps,
    (one, other) => one.id === other.id && one.text === other.text && one.done === other.done,
  );
  checkList(
    'planAttachments',
    before.attachments,
    after.attachments,
    (one, other) => one.id === other.id,
  );
}
