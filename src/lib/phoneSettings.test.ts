import { FakeDisk } from '@test/fakes/disk';
import { createTestServices } from '@test/services';
import { backUp, restore } from '@test/wallets';

import { openStorage } from './openStorage';
import { definePhoneSetting } from './phoneSettings';

const voice = definePhoneSetting('voice', false);
const calendar = definePhoneSetting('calendar', false);

it('keeps both of two settings written at once', async () => {
  const { secrets } = await createTestServices();

  await Promise.all([voice.write(secrets, true), calendar.write(secrets, true)]);

  expect([await voice.read(secrets), await calendar.read(secrets)]).toEqual([true, true]);
});

it('is not turned back on by a restore', async () => {
  const services = await createTestServices();
  await voice.write(services.secrets, true);
  const backup = await backUp(services);
  await voice.write(services.secrets, false);

  await restore(services, backup);

  expect(await voice.read(services.secrets)).toBe(false);
});

it('is off after a reinstall, which the iOS keychain outlives', async () => {
  const services = await createTestServices();
  await voice.write(services.secrets, true);

  await openStorage(new FakeDisk(), services);

  expect(await voice.read(services.secrets)).toBe(false);
});
