import { type FullPlan, type Plan, planTable } from '@/features/plans/headless';
import { replaceContents } from '@/features/plans/services/planContents';
import { listProfiles } from '@/features/profiles/headless';
import type { Services } from '@/lib/services';

import { nodeRandom } from './fakes/security';

/** Unticked steps, "Task 1" onwards. */
export function someSteps(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: nodeRandom.id(),
    text: `Task ${index + 1}`,
    done: false,
  }));
}

/** Rows only, "form-1.pdf" onwards. */
export function someAttachments(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: nodeRandom.id(),
    name: `form-${index + 1}.pdf`,
    path: nodeRandom.id(),
    mime: 'application/pdf',
    sizeBytes: 2048,
  }));
}

/** Stores an open plan past any cap, in the first profile. With a document, it is a renewal. */
export async function storeFullPlan(
  { database }: Pick<Services, 'database'>,
  {
    steps = [],
    attachments = [],
    ...changes
  }: Partial<Plan & Pick<FullPlan, 'steps' | 'attachments'>> = {},
) {
  const [owner] = await listProfiles(database);
  const plan = {
    id: nodeRandom.id(),
    profileId: owner.id,
    kind: changes.documentId ? 'renewal' : 'standalone',
    documentId: null,
    title: 'Visa for Japan',
    targetDate: null,
    remindAt: null,
    notes: '',
    status: 'open',
    createdAt: '2026-12-01T12:00:00.000Z',
    ...changes,
  } as const;
  await planTable.put(database, plan);
  await replaceContents(database, plan.id, { steps, attachments });
  return { ...plan, steps, attachments };
}
