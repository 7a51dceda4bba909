import type { TravelDocument } from '@/features/documents/headless';
import type { Plan } from '@/features/plans/headless';
import { aDocument, aProfile } from '@test/builders';
import { setTimeZone } from '@test/timeZone';

import type { ReminderSources } from '../types';
import { listReminders } from './listReminders';

const passport = aDocument({ id: 'passport', profileId: 'maya', expiryDate: '2027-04-17' });
const profiles = [aProfile({ id: 'maya', name: 'Maya' }), aProfile({ id: 'me', name: 'Me' })];

function worded(sources: ReminderSources) {
  return listReminders(sources, '2027-01-07', 64).map((reminder) => ({
    ...reminder,
    ...reminder.words(),
  }));
}

function forDocument(changes: Partial<TravelDocument>, offsetsDays = [90]) {
  const documents = [{ ...passport, ...changes }];
  const timing = { global: offsetsDays, overrides: {} };
  return worded({ documents, plans: [], profiles, timing });
}

function forPlan(changes: Partial<Plan>) {
  const plan: Plan = {
    id: 'plan',
    profileId: 'maya',
    kind: 'standalone',
    documentId: null,
    title: 'Replace AT204817',
    targetDate: null,
    notes: '',
    remindAt: new Date(2027, 1, 1, 9).toISOString(),
    status: 'open',
    createdAt: passport.createdAt,
    ...changes,
  };
  const timing = { global: null, overrides: { passport: [] } };
  return worded({ documents: [passport], plans: [plan], profiles, timing });
}

describe('a document’s reminder', () => {
  it('says whose document, which, and when', () => {
    expect(forDocument({})).toMatchObject([
      { title: 'Maya’s passport (Canada)', body: 'It expires in 90 days, on 17 Apr 2027.' },
    ]);
  });

  it('says "Your" to the wallet’s owner', () => {
    const [{ title }] = forDocument({ profileId: 'me', type: 'id_card' });

    expect(title).toBe('Your ID card (Canada)');
  });

  it('gives 365 days as a year', () => {
    expect(forDocument({}, [365])[0].body).toBe('It expires in 1 year, on 17 Apr 2027.');
  });

  it('holds no number, holder’s name or birth date', () => {
    const reminders = forDocument({
      number: 'AT204817',
      surname: 'RAMAN',
      birthDate: '1990-04-23',
    });

    expect(JSON.stringify(reminders)).not.toMatch(/4817|raman|1990/i);
  });

  it('ends when the document is replaced', () => {
    expect(forDocument({ replacedById: 'new-passport' })).toEqual([]);
  });
});

it('stops at the first document that can get no slot', () => {
  const documents = ['2028-01-01', '2029-01-01', '2030-01-01'].map((expiryDate) =>
    aDocument({ id: expiryDate, expiryDate }),
  );
  const timing = { global: [7], overrides: {} };

  const reminders = listReminders({ documents, plans: [], profiles, timing }, '2027-01-07', 1);

  expect(reminders.map(({ documentId }) => documentId)).toEqual(['2028-01-01', '2029-01-01']);
});

describe('a plan’s reminder', () => {
  it('is at 09:00 on its day, and opens the plan', () => {
    expect(forPlan({})).toMatchObject([{ at: new Date(2027, 1, 1, 9), link: '/plan/plan' }]);
  });

  it('leaves out the plan’s title, which may hold a number', () => {
    expect(forPlan({})).toMatchObject([
      { title: 'Maya’s document plan', body: 'Time for the next step.' },
    ]);
  });

  it('names the document and the target date of a renewal', () => {
    const [reminder] = forPlan({
      kind: 'renewal',
      documentId: 'passport',
      targetDate: '2027-03-01',
    });

    expect(reminder).toMatchObject({
      title: 'Maya’s passport (Canada)',
      body: 'Time to renew it. Target: 1 Mar 2027.',
    });
  });

  it('set for 09:00 in Berlin comes at 09:00 in New York', () => {
    setTimeZone('America/New_York');

    const [{ at }] = forPlan({ remindAt: '2027-02-01T08:00:00.000Z' });

    expect(at).toEqual(new Date('2027-02-01T14:00:00Z'));
  });

  it.each(['done', 'archived'] as const)('ends when the plan is %s', (status) => {
    expect(forPlan({ status })).toEqual([]);
  });
});
