import { launchApp, pickCountry, pickDate, tap, typeInto } from '@test/app';
import { createTestServices } from '@test/services';

it('Free reminder schedule: a passport with 100 days left gets reminders at 90, 30 and 7 days', async () => {
  const services = await createTestServices();
  await launchApp(services);

  await tap(/^Add/);
  await tap(/^Manual entry/);
  await typeInto('Document number', 'AT204817');
  await pickCountry('Issuing country', 'Canada');
  await pickDate('Expiry date', '2027-04-17');
  await typeInto('Surname', 'Raman');
  await tap('Save');

  expect(services.notifications.calls).toEqual(['schedule', 'schedule', 'schedule']);
  expect(services.notifications.pending.map(({ at }) => at)).toEqual([
    new Date(2027, 0, 17, 9),
    new Date(2027, 2, 18, 9),
    new Date(2027, 3, 10, 9),
  ]);
});
