import { deleteDocument, editDocument } from '@/features/documents/headless';
import { deleteProfile, listProfiles } from '@/features/profiles/headless';
import { storeDocument, storeProfile } from '@test/builders';
import { someAttachments, someSteps, storeFullPlan } from '@test/planBuilders';
import { createTestServices, type TestServices } from '@test/services';

import { listFullPlans } from './fullPlans';
import { addPlan, addStep, deletePlan, editPlan, tickStep } from './planStorage';
import { renewalDraft } from '../utils/drafts';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
});

async function storedPlan() {
  return (await listFullPlans(services.database))[0];
}

describe('saving a plan', () => {
  it('gives back every field, step and attachment', async () => {
    const draft = renewalDraft(services, await storeDocument(services));
    const input = { ...draft, notes: 'Counter 4', attachments: someAttachments(2) };

    await addPlan(services, input);

    expect(await storedPlan()).toMatchObject({ ...input, status: 'open' });
  });

  it('keeps steps in their new order', async () => {
    const [first, second, third] = someSteps(3);
    const plan = await storeFullPlan(services, { steps: [first, second, third] });

    await editPlan(services, plan.id, { steps: [third, first, second] });

    expect((await storedPlan()).steps).toEqual([third, first, second]);
  });

  it('leaves out a step without words', async () => {
    const plan = await storeFullPlan(services);

    await addStep(services, plan.id, '   ');

    expect((await storedPlan()).steps).toEqual([]);
  });

  it('keeps both of two ticks made at once', async () => {
    const plan = await storeFullPlan(services, { steps: someSteps(2) });

    await Promise.all(plan.steps.map((step) => tickStep(services, plan.id, step.id, true)));

    expect((await storedPlan()).steps.map((step) => step.done)).toEqual([true, true]);
  });

  it.each([
    [{ title: '  ' }, 'Enter a title'],
    [{ kind: 'renewal' }, 'Pick the document to renew'],
    [{ kind: 'renewal', documentId: 'deleted' }, 'That document has been deleted'],
    [{ targetDate: '2027-02-30' }, 'This is not a real date'],
    [{ remindAt: '2027-01-07' }, '09:00 on the reminder date has passed'],
  ] as const)('refuses %j', async (changes, message) => {
    const plan = await storeFullPlan(services);

    await expect(editPlan(services, plan.id, changes)).rejects.toThrow(message);
  });

  it('still takes changes after the reminder has fired', async () => {
    const plan = await storeFullPlan(services, { remindAt: '2026-12-20' });

    await editPlan(services, plan.id, { title: 'Visa for Korea' });

    expect((await storedPlan()).title).toBe('Visa for Korea');
  });

  it('changes nothing when the disk fills halfway', async () => {
    const plan = await storeFullPlan(services, { steps: someSteps(3) });
    services.disk.writesLeft = 2;

    await expect(editPlan(services, plan.id, { title: 'Lost' })).rejects.toThrow('disk is full');

    expect(await storedPlan()).toMatchObject(plan);
  });

  it('lets go of the document when a renewal is made standalone', async () => {
    const plan = await storeFullPlan(services, { documentId: (await storeDocument(services)).id });

    await editPlan(services, plan.id, { kind: 'standalone' });

    expect((await storedPlan()).documentId).toBeNull();
  });
});

describe('a plan’s owner', () => {
  it('is the profile of the document that it renews', async () => {
    const maya = await storeProfile(services);
    const passport = await storeDocument(services, { profileId: maya.id });
    const plan = await storeFullPlan(services);

    await editPlan(services, plan.id, { kind: 'renewal', documentId: passport.id });

    expect((await storedPlan()).profileId).toBe(maya.id);
  });

  it('follows the document to another profile', async () => {
    const passport = await storeDocument(services);
    await storeFullPlan(services, { documentId: passport.id });
    const maya = await storeProfile(services);

    await editDocument(services, passport.id, { profileId: maya.id });

    expect((await storedPlan()).profileId).toBe(maya.id);
  });

  it('becomes the oldest other profile when its own is deleted', async () => {
    const [owner] = await listProfiles(services.database);
    await storeProfile(services, { name: 'Jonas' });
    const maya = await storeProfile(services);
    await storeFullPlan(services, { profileId: maya.id });

    await deleteProfile(services, maya.id);

    expect((await storedPlan()).profileId).toBe(owner.id);
  });
});

it('makes a renewal standalone, with its steps, when its document is deleted', async () => {
  const passport = await storeDocument(services);
  const { steps } = await storeFullPlan(services, { documentId: passport.id, steps: someSteps(2) });

  await deleteDocument(services, passport.id);

  expect(await storedPlan()).toMatchObject({ kind: 'standalone', documentId: null, steps });
});

it('deletes a plan’s steps and attachments with it', async () => {
  const contents = { steps: someSteps(2), attachments: someAttachments(1) };
  const plan = await storeFullPlan(services, contents);

  await deletePlan(services, plan.id);

  const rows = await services.database.all(
    'SELECT id FROM planSteps UNION SELECT id FROM attachments',
  );
  expect(rows).toEqual([]);
});
