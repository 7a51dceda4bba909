import { editDocument } from '@/features/documents/headless';
import { storeDocument } from '@test/builders';
import { storeFullPlan } from '@test/planBuilders';
import { createTestServices, type TestServices } from '@test/services';
import { flyWithTheAppOpen, setTimeZone } from '@test/timeZone';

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

async function dismissAt(moment: Date) {
  services.clock.set(moment);
  await markSeen(services, await listCallOuts(services));
}

it('does not call out a reminder from before the document was added', async () => {
  await storeDocument(services, { expiryDate: '2027-04-17' });

  expect(await reasonsAt(new Date(2027, 0, 17, 8, 59))).toEqual([]);
});

it('calls out a document from the moment its 90-day reminder falls due', async () => {
  await storeDocument(services, { expiryDate: '2027-04-17' });

  expect(await reasonsAt(new Date(2027, 0, 17, 9))).toEqual(['due']);
});

it('keeps calling out a document that expired unseen', async () => {
  await storeDocument(services, { expiryDate: '2027-04-17' });

  expect(await reasonsAt(new Date(2027, 5, 1))).toEqual(['passed']);
});

it('is quiet about a document that was seen, until its next reminder', async () => {
  await storeDocument(services, { expiryDate: '2027-04-17' });
  await dismissAt(new Date(2027, 0, 20));

  expect(await reasonsAt(new Date(2027, 2, 18, 8))).toEqual([]);
  expect(await reasonsAt(new Date(2027, 2, 18, 9))).toEqual(['due']);
});

it('is not silenced by a look taken while the clock was a year ahead', async () => {
  await storeDocument(services, { expiryDate: '2027-04-17' });
  await dismissAt(new Date(2028, 0, 7));

  expect(await reasonsAt(new Date(2027, 0, 20))).toEqual(['due']);
});

it('calls out a document added with 5 days left, too late for any reminder', async () => {
  await storeDocument(services, { expiryDate: '2027-01-12' });

  expect(await reasonsAt()).toEqual(['tooLate']);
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

it('calls out a lapse after the 7-day call-out was dismissed', async () => {
  await storeDocument(services, { expiryDate: '2027-04-17' });
  await dismissAt(new Date(2027, 3, 11));

  expect(await reasonsAt(new Date(2027, 3, 17, 23))).toEqual([]);
  expect(await reasonsAt(new Date(2027, 3, 18, 9))).toEqual(['passed']);
});

it('calls out an expiry that was corrected to next week after a dismissal', async () => {
  const { id } = await storeDocument(services, { expiryDate: '2027-04-17' });
  await dismissAt(new Date(2027, 0, 20, 12));

  await editDocument(services, id, { expiryDate: '2027-01-26' });

  expect(await reasonsAt()).toEqual(['tooLate']);
});

it('calls out a document that was added while the clock was years ahead', async () => {
  await storeDocument(services, {
    expiryDate: '2027-04-17',
    createdAt: '2035-01-01T12:00:00.000Z',
  });

  expect(await reasonsAt(new Date(2027, 0, 17, 9))).toEqual(['due']);
});

it('stays quiet about what was dismissed before a flight back across 09:00', async () => {
  setTimeZone('Asia/Tokyo');
  await storeDocument(services, { expiryDate: '2027-04-17' });
  await dismissAt(new Date(2027, 2, 20, 10));

  flyWithTheAppOpen('America/Vancouver');

  expect(await reasonsAt()).toEqual([]);
});

it('calls out a plan’s missed reminder until it is dismissed', async () => {
  await storeFullPlan(services, { remindAt: '2027-01-20' });

  expect(await reasonsAt(new Date(2027, 2, 1))).toEqual(['due']);
  await dismissAt(new Date(2027, 2, 1));
  expect(await reasonsAt(new Date(2027, 5, 1))).toEqual([]);
});

describe('a passport that Schengen stops accepting nine months before its expiry', () => {
  beforeEach(() =>
    storeDocument(services, {
      nationality: 'GBR',
      issuingCountry: 'GBR',
      issueDate: '2017-10-01',
      expiryDate: '2028-07-01',
    }),
  );

  it('is called out from 180 days before that date', async () => {
    expect(await reasonsAt(new Date(2027, 3, 3, 8))).toEqual([]);

    services.clock.set(new Date(2027, 3, 3, 9));
    expect(await listCallOuts(services)).toMatchObject([{ kind: 'tenYears', date: '2027-09-30' }]);
  });

  it('is called out only for its lapse once it has expired', async () => {
    services.clock.set(new Date(2028, 7, 1));

    expect(await listCallOuts(services)).toMatchObject([{ kind: 'expiry' }]);
  });
});
