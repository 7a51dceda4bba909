import { storeDocument } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';

import { listCallOuts, markSeen } from './callOutStorage';
import { changeOffsets } from './timingStorage';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
});

async function reasonsAt(moment = services.clock.now()) {
  services.clock.set(moment);
  return (await listCallOuts(services)).map(({ reason }) => reason);
}

async function seeAt(moment: Date, documentId: string) {
  services.clock.set(moment);
  await markSeen(services, [documentId]);
}

it('does not call out a reminder from before the document was added', async () => {
  await storeDocument(services, { expiryDate: '2027-04-17' });

  expect(await reasonsAt(new Date(2027, 0, 17, 8, 59))).toEqual([]);
});

it('calls out a document from the moment its 90-day reminder falls due', async () => {
  await storeDocument(services, { expiryDate: '2027-04-17' });

  expect(await reasonsAt(new Date(2027, 0, 17, 9))).toEqual(['fellDue']);
});

it('keeps calling out a document that expired unseen', async () => {
  await storeDocument(services, { expiryDate: '2027-04-17' });

  expect(await reasonsAt(new Date(2027, 5, 1))).toEqual(['fellDue']);
});

it('is quiet about a document that was seen, until its next reminder', async () => {
  const { id } = await storeDocument(services, { expiryDate: '2027-04-17' });
  await seeAt(new Date(2027, 0, 20), id);

  expect(await reasonsAt(new Date(2027, 2, 18, 8))).toEqual([]);
  expect(await reasonsAt(new Date(2027, 2, 18, 9))).toEqual(['fellDue']);
});

it('is not silenced by a look taken while the clock was a year ahead', async () => {
  const { id } = await storeDocument(services, { expiryDate: '2027-04-17' });
  await seeAt(new Date(2028, 0, 7), id);

  expect(await reasonsAt(new Date(2027, 0, 20))).toEqual(['fellDue']);
});

it('calls out a document added with 5 days left, too late for any reminder', async () => {
  await storeDocument(services, { expiryDate: '2027-01-12' });

  expect(await reasonsAt()).toEqual(['addedTooLate']);
});

it('does not call out an old document that was added after it expired', async () => {
  await storeDocument(services, { expiryDate: '2027-01-06' });

  expect(await reasonsAt()).toEqual([]);
});

it('does not call out a muted document', async () => {
  const { id } = await storeDocument(services, { expiryDate: '2027-01-12' });
  await changeOffsets(services, id, () => []);

  expect(await reasonsAt()).toEqual([]);
});

it('does not call out a replaced document', async () => {
  const { id } = await storeDocument(services);
  await storeDocument(services, { expiryDate: '2027-01-12', replacedById: id });

  expect(await reasonsAt()).toEqual([]);
});
