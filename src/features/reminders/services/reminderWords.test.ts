import { visitTable } from '@/features/visits/headless';
import { storeDocument } from '@test/builders';
import { storeFullPlan } from '@test/planBuilders';
import { createTestServices, type TestServices } from '@test/services';
import { flyWithTheAppOpen, setTimeZone } from '@test/timeZone';
import { storeVisits } from '@test/visits/builders';

import { syncReminders } from './syncReminders';
import { changeOffsets } from './timingStorage';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
  await changeOffsets(services, null, () => [365]);
});

async function scheduled(linkStart = '/') {
  await syncReminders(services, 'change');
  return services.notifications.pending.filter(({ link }) => link.startsWith(linkStart));
}

describe('a document’s reminder', () => {
  it('says which document and when, with 365 days across a 29 February as a year', async () => {
    await storeDocument(services, { type: 'id_card', expiryDate: '2028-06-01' });

    expect(await scheduled()).toMatchObject([
      { title: 'Your ID card (Canada)', body: 'It expires in 1 year, on 1 Jun 2028.' },
    ]);
  });

  it('has each holder’s first name where a family shares a profile', async () => {
    await storeDocument(services);
    await storeDocument(services, { givenNames: 'ARUN DEV', birthDate: '1988-02-02' });

    expect((await scheduled()).map(({ title }) => title)).toEqual([
      'Maya’s passport (Canada)',
      'Arun’s passport (Canada)',
    ]);
  });

  it('holds no number, surname or birth date', async () => {
    await storeDocument(services, {
      number: 'AT204817',
      surname: 'RAMAN',
      birthDate: '1990-04-23',
    });

    const [{ title, body }] = await scheduled();

    expect(title + body).not.toMatch(/4817|raman|1990/i);
  });

  it.each([
    ['lost', { lostOn: '2027-01-06' }],
    ['replaced', { replacedById: 'new' }],
  ])('ends for a %s passport and its ESTA, but not for its sticker', async (_, ending) => {
    await storeDocument(services, { id: 'new', expiryDate: null });
    await storeDocument(services, { id: 'old', ...ending });
    await storeDocument(services, { type: 'visa', passportId: 'old', isElectronic: true });
    await storeDocument(services, { id: 'sticker', type: 'visa', passportId: 'old' });

    expect(await scheduled()).toMatchObject([{ link: '/document/sticker' }]);
  });

  it('has a typed title, unless that holds a number', async () => {
    await storeDocument(services, { type: 'other', title: 'Travel insurance' });
    await storeDocument(services, { type: 'other', title: 'Policy 88 41 20' });

    expect((await scheduled()).map(({ title }) => title)).toEqual([
      'Your travel insurance (Canada)',
      'Your document (Canada)',
    ]);
  });

  it('counts from the passport’s expiry for an ESTA that ends with it', async () => {
    await storeDocument(services, { id: 'passport', expiryDate: '2028-06-01' });
    await storeDocument(services, {
      id: 'esta',
      type: 'visa',
      passportId: 'passport',
      isElectronic: true,
    });

    expect(await scheduled('/document/esta')).toMatchObject([
      { body: 'It expires in 1 year, on 1 Jun 2028. It ends with its passport.' },
    ]);
  });
});

describe('a plan’s reminder', () => {
  const remindAt = '2027-01-20';

  it('leaves out the plan’s title, which may hold a number', async () => {
    await storeFullPlan(services, { remindAt, title: 'Replace AT204817' });

    expect(await scheduled()).toMatchObject([
      { title: 'Your document plan', body: 'Time for the next step.' },
    ]);
  });

  it('set in Kolkata for 20 January comes at 09:00 that day in Toronto', async () => {
    setTimeZone('Asia/Kolkata');
    await storeFullPlan(services, { remindAt });
    await scheduled();

    flyWithTheAppOpen('America/Toronto');

    expect(await scheduled()).toMatchObject([{ at: new Date('2027-01-20T09:00-05:00') }]);
  });

  it('comes once for two open renewals of one document', async () => {
    const { id: documentId } = await storeDocument(services);
    await storeFullPlan(services, { documentId, remindAt, targetDate: '2027-03-01' });
    await storeFullPlan(services, { documentId, remindAt, targetDate: '2027-03-01' });

    expect(await scheduled('/plan')).toMatchObject([
      { title: 'Your passport (Canada)', body: 'Time to renew it. Target: 1 Mar 2027.' },
    ]);
  });

  it.each(['done', 'archived'] as const)('ends when the plan is %s', async (status) => {
    await storeFullPlan(services, { remindAt, status });

    expect(await scheduled()).toEqual([]);
  });

  it.each([
    ['lost', { lostOn: '2027-01-06' }],
    ['replaced', { replacedById: 'new' }],
  ])('ends when the passport to renew is %s', async (_, ending) => {
    await storeDocument(services, { id: 'new' });
    await storeDocument(services, { id: 'old', ...ending });
    await storeFullPlan(services, { documentId: 'old', remindAt });

    expect(await scheduled('/plan')).toEqual([]);
  });

  it('comes for a plan of what to do after a loss', async () => {
    const { id: documentId } = await storeDocument(services, { lostOn: '2027-01-07' });
    await storeFullPlan(services, {
      documentId,
      remindAt,
      isAfterLoss: true,
    });

    expect(await scheduled()).toMatchObject([{ body: 'Time for the next step.' }]);
  });
});

describe('a stay’s reminders', () => {
  async function arriveInThailand() {
    const passport = await storeDocument(services);
    const [{ id }] = await storeVisits(services, passport, [['2027-01-01', null, 'THA']]);
    await visitTable.update(services.database, id, { allowedUntil: '2027-02-05' });
    return id;
  }

  it('come 14, 7 and 1 days before the day to leave', async () => {
    await arriveInThailand();

    expect(await scheduled('/visit')).toMatchObject([
      { at: new Date(2027, 0, 22, 9), title: 'Your stay in Thailand' },
      {
        at: new Date(2027, 0, 29, 9),
        body: expect.stringMatching(/^Leave by 5 Feb 2027, in 7 days/),
      },
      { at: new Date(2027, 1, 4, 9) },
    ]);
  });

  it('end once the exit is logged', async () => {
    const id = await arriveInThailand();
    await scheduled();

    await visitTable.update(services.database, id, { exitDate: '2027-01-07' });

    expect(await scheduled('/visit')).toEqual([]);
  });
});
