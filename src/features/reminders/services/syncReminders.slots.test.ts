import { addDays } from '@/lib/dates';
import { storeDocument } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';

import { syncReminders } from './syncReminders';

let services: TestServices;
let phone: TestServices['notifications'];

beforeEach(async () => {
  services = await createTestServices();
  phone = services.notifications;
  for (let index = 0; index < 25; index += 1) {
    await storeDocument(services, { expiryDate: addDays('2027-04-17', index * 150) });
  }
  await syncReminders(services, 'launch');
});

it('has a reminder pending for each of 25 documents, in 64 slots', () => {
  const links = phone.pending.map(({ link }) => link).filter((link) => link !== '/reminders');

  expect(new Set(links).size).toBe(25);
});

it('shows all 99 reminders over ten years to someone who opens the app only when asked', async () => {
  let shown = 0;

  while (phone.pending.length > 0) {
    const [{ at }] = phone.pending;
    const due = phone.pending.filter((notification) => notification.at <= at);
    const reminders = due.filter(({ link }) => link !== '/reminders');
    shown += reminders.length;
    services.clock.set(at);
    if (reminders.length < due.length) await syncReminders(services, 'launch');
  }

  expect(shown).toBe(99);
});
