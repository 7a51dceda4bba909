import { deleteDocument } from '@/features/documents/headless';
import { storeDocument } from '@test/builders';
import { someAttachments, someSteps, storeFullPlan } from '@test/planBuilders';
import { createTestServices, setTier, type TestServices } from '@test/services';

import { listFullPlans } from './fullPlans';
import {
  addAttachment,
  addPlan,
  addStep,
  deletePlan,
  editPlan,
  removeAttachment,
  setPlanStatus,
  tickStep,
} from './planStorage';
import { blankPlan, renewalDraft } from '../utils/drafts';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ pro: false });
});

async function stored({ id }: { id: string }) {
  return (await listFullPlans(services.database)).find((plan) => plan.id === id);
}

describe('on Free', () => {
  it('refuses a second standalone plan', async () => {
    const first = await storeFullPlan(services);

    await expect(addPlan(services, first)).rejects.toMatchObject({ reason: 'standalonePlans' });
  });

  it('refuses to turn a renewal into a second standalone plan', async () => {
    await storeFullPlan(services);
    const renewal = await addPlan(services, renewalDraft(services, await storeDocument(services)));

    const change = editPlan(services, renewal.id, { kind: 'standalone' });

    await expect(change).rejects.toMatchObject({ reason: 'standalonePlans' });
  });

  it('does not count renewal plans', async () => {
    await storeFullPlan(services);

    await addPlan(services, renewalDraft(services, await storeDocument(services)));
    await addPlan(services, renewalDraft(services, await storeDocument(services)));

    expect(await listFullPlans(services.database)).toHaveLength(3);
  });

  it('takes a fifth step and refuses a sixth', async () => {
    const { id } = await storeFullPlan(services, { steps: someSteps(4) });

    await addStep(services, id, 'Fifth');

    await expect(addStep(services, id, 'Sixth')).rejects.toMatchObject({ reason: 'planSteps' });
  });

  it('refuses a new plan of six steps', async () => {
    const draft = renewalDraft(services, await storeDocument(services));

    const adding = addPlan(services, { ...draft, steps: someSteps(6) });

    await expect(adding).rejects.toMatchObject({ reason: 'planSteps' });
  });

  it('takes a second attachment and refuses a third', async () => {
    const [first, second, third] = someAttachments(3);
    const { id } = await storeFullPlan(services, { attachments: [first] });
    await addAttachment(services, id, second);

    const adding = addAttachment(services, id, third);

    await expect(adding).rejects.toMatchObject({ reason: 'planAttachments' });
  });

  it('keeps a renewal made standalone past the cap, read-only, though it is the older', async () => {
    const passport = await storeDocument(services);
    const renewal = await storeFullPlan(services, {
      documentId: passport.id,
      createdAt: '2020-01-01T12:00:00.000Z',
    });
    const standalone = await storeFullPlan(services, { createdAt: '2021-01-01T12:00:00.000Z' });

    await deleteDocument(services, passport.id);

    expect(await stored(renewal)).toMatchObject({ isReadOnly: true });
    expect(await stored(standalone)).toMatchObject({ isReadOnly: false });
  });
});

describe('on Free, a finished renewal whose passport was deleted', () => {
  let finished;
  let application;

  beforeEach(async () => {
    const passport = await storeDocument(services);
    finished = await storeFullPlan(services, { documentId: passport.id, status: 'done' });
    application = { ...blankPlan(passport.profileId), title: 'Visa for Japan' };
    await deleteDocument(services, passport.id);
  });

  it('leaves room for the one standalone plan', async () => {
    expect(await stored(await addPlan(services, application))).toMatchObject({ isReadOnly: false });
  });

  it('cannot be reopened beside that plan', async () => {
    await addPlan(services, application);

    const reopening = setPlanStatus(services, finished.id, 'open');

    await expect(reopening).rejects.toMatchObject({ reason: 'standalonePlans' });
  });
});

it('has no caps with Pro', async () => {
  await setTier(services, { pro: true });
  const first = await storeFullPlan(services);
  const contents = { steps: someSteps(40), attachments: someAttachments(12) };

  const second = await addPlan(services, { ...first, ...contents });

  expect(await stored(second)).toMatchObject({ ...contents, isReadOnly: false });
});

describe('after losing Pro', () => {
  it('keeps the oldest standalone plan editable, edit after edit', async () => {
    const oldest = await storeFullPlan(services);
    await storeFullPlan(services);

    await editPlan(services, oldest.id, { notes: 'Once' });
    await editPlan(services, oldest.id, { notes: 'Twice' });

    expect(await stored(oldest)).toMatchObject({ notes: 'Twice' });
  });

  it('refuses changes to a later standalone plan', async () => {
    await storeFullPlan(services);
    const { id } = await storeFullPlan(services);
    const readOnly = { reason: 'readOnly' };

    await expect(editPlan(services, id, { notes: 'New' })).rejects.toMatchObject(readOnly);
    await expect(setPlanStatus(services, id, 'done')).rejects.toMatchObject(readOnly);
  });

  it('still deletes a read-only plan', async () => {
    await storeFullPlan(services);
    const later = await storeFullPlan(services);

    await deletePlan(services, later.id);

    expect(await stored(later)).toBeUndefined();
  });

  it('still removes an attachment from a read-only plan', async () => {
    await storeFullPlan(services);
    const later = await storeFullPlan(services, { attachments: someAttachments(1) });

    await removeAttachment(services, later.attachments[0].id);

    expect(await stored(later)).toMatchObject({ attachments: [] });
  });

  it('ticks the fifth of seven steps, and keeps all that lies past the caps', async () => {
    const steps = someSteps(7);
    const attachments = someAttachments(4);
    const plan = await storeFullPlan(services, { steps, attachments });

    await tickStep(services, plan.id, steps[4].id, true);

    const ticked = steps.map((step, index) => ({ ...step, done: index === 4 }));
    expect(await stored(plan)).toMatchObject({ steps: ticked, attachments });
  });

  it('refuses to tick the sixth step', async () => {
    const plan = await storeFullPlan(services, { steps: someSteps(7) });

    const tick = tickStep(services, plan.id, plan.steps[5].id, true);

    await expect(tick).rejects.toMatchObject({ reason: 'readOnly' });
  });

  it('removes the sixth step', async () => {
    const plan = await storeFullPlan(services, { steps: someSteps(7) });
    const steps = plan.steps.filter((step) => step.text !== 'Task 6');

    await editPlan(services, plan.id, { steps });

    expect(await stored(plan)).toMatchObject({ steps });
  });
});
