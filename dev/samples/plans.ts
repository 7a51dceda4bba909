import { utf8ToBytes } from '@noble/hashes/utils.js';

import { documentStatus, type TravelDocument } from '@/features/documents/headless';
import {
  addPlan,
  blankPlan,
  type PlanInput,
  renewalDraft,
  setPlanStatus,
} from '@/features/plans/headless';
import { addDays } from '@/lib/dates';
import type { Services } from '@/lib/services';

function withTicks(plan: PlanInput, count: number): PlanInput {
  return { ...plan, steps: plan.steps.map((step, index) => ({ ...step, done: index < count })) };
}

async function sampleAttachments({ files, random }: Services): Promise<PlanInput['attachments']> {
  const bytes = utf8ToBytes('Passport office, counter 4, 10:30. Reference 7F2-K19.');
  const file = { name: 'Appointment.txt', mime: 'text/plain', sizeBytes: bytes.length };
  return [{ ...file, id: random.id(), path: await files.save(bytes) }];
}

/** A renewal for each document that needs one, an application under way, and a finished one. */
export async function addSamplePlans(
  services: Services,
  documents: TravelDocument[],
): Promise<void> {
  const today = services.clock.today();

  function application(title: string, daysLeft: number, steps: string[]): PlanInput {
    return {
      ...blankPlan(documents[0].profileId),
      title,
      targetDate: addDays(today, daysLeft),
      steps: steps.map((text) => ({ id: services.random.id(), text, done: false })),
    };
  }

  for (const document of documents) {
    const draft = renewalDraft(services, document);
    const status = documentStatus(document.expiryDate, today);
    if (status === 'expired') {
      await addPlan(services, { ...withTicks(draft, 1), targetDate: addDays(today, -5) });
    } else if (status === 'expiring' && document.type === 'passport') {
      await addPlan(services, {
        ...withTicks(draft, 3),
        notes: 'Both parents sign the form. Bring the birth certificate.',
        attachments: await sampleAttachments(services),
      });
    }
  }

  const steps = ['Book the flights', 'Get bank statements', 'Apply online', 'Print the visa'];
  await addPlan(services, withTicks(application('Visa for Australia', 96, steps), 2));
  const finished = await addPlan(
    services,
    withTicks(application('Visa for Japan', -265, steps), 4),
  );
  await setPlanStatus(services, finished.id, 'done');
}
