import { deleteDocument, documentTable, type TravelDocument } from '@/features/documents/headless';
import { listPlans } from '@/features/plans/headless';
import { syncReminders } from '@/features/reminders/services/syncReminders';
import { changeOffsets } from '@/features/reminders/services/timingStorage';
import { toIsoDate } from '@/lib/dates';
import { storeDocument, storeDocuments } from '@test/builders';
import { storeFullPlan } from '@test/planBuilders';
import { createTestServices, setTier, type TestServices } from '@test/services';

import { markReplaced, undoReplacement } from './replacementStorage';

let services: TestServices;
let older: TravelDocument;
let newer: TravelDocument;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
  older = await storeDocument(services, { expiryDate: '2027-04-17' });
  newer = await storeDocument(services, { expiryDate: '2037-01-20' });
  await changeOffsets(services, older.id, () => [10]);
});

async function replacementOf({ id }: TravelDocument) {
  return (await documentTable.find(services.database, id))?.replacedById;
}

async function reminderDates() {
  await syncReminders(services, 'change');
  return services.notifications.pending.map(({ at }) => toIsoDate(at));
}

it('links the old document to the new one', async () => {
  await markReplaced(services, { older, newer });

  expect(await replacementOf(older)).toBe(newer.id);
});

it('moves the reminder 10 days before expiry from the old document to the new one', async () => {
  expect(await reminderDates()).toContain('2027-04-07');

  await markReplaced(services, { older, newer });

  expect(await reminderDates()).toEqual(['2037-01-10']);
});

it('reminds of the old document again after Undo', async () => {
  await markReplaced(services, { older, newer });

  await undoReplacement(services, { older, newer });

  expect(await reminderDates()).toContain('2027-04-07');
});

it('reminds of the old document again when the new one is deleted', async () => {
  await markReplaced(services, { older, newer });

  await deleteDocument(services, newer.id);

  expect(await reminderDates()).toEqual(['2027-04-07']);
});

it('finishes the old document’s open plan', async () => {
  await storeFullPlan(services, { documentId: older.id });

  await markReplaced(services, { older, newer });

  expect(await listPlans(services.database)).toMatchObject([{ status: 'done' }]);
});

it('reopens on Undo only the plan that it finished', async () => {
  await storeFullPlan(services, { documentId: older.id });
  await storeFullPlan(services, { documentId: older.id, status: 'done' });
  await markReplaced(services, { older, newer });

  await undoReplacement(services, { older, newer });

  expect(await listPlans(services.database)).toMatchObject([
    { status: 'open' },
    { status: 'done' },
  ]);
});

it('refuses to make two documents replace each other', async () => {
  await markReplaced(services, { older, newer });

  await expect(markReplaced(services, { older: newer, newer: older })).rejects.toThrow(
    'have changed',
  );
});

it('marks nothing when the reminder timing cannot be carried over', async () => {
  services.disk.writesLeft = 1;

  await expect(markReplaced(services, { older, newer })).rejects.toThrow('disk is full');

  expect(await replacementOf(older)).toBeNull();
});

it('needs Pro to replace a document that is read-only', async () => {
  const eleventh = (await storeDocuments(services, 9))[8];
  await setTier(services, { pro: false });

  const marking = markReplaced(services, { older: eleventh, newer });

  await expect(marking).rejects.toMatchObject({ reason: 'readOnly' });
});
