import { screen } from '@testing-library/react-native';

import { launchApp, tap, typeInto } from '@test/app';
import { storeDocument, storeProfile } from '@test/builders';
import { createTestServices } from '@test/services';

import { listProfiles } from '../headless';

async function profileNames({ database }) {
  return (await listProfiles(database)).map(({ name }) => name);
}

it('adds a profile', async () => {
  const services = await createTestServices({ pro: true });
  await launchApp(services, '/profiles');

  await tap('Add a profile');
  await typeInto('Name', ' Jonas ');
  await tap('Save');

  expect(await profileNames(services)).toEqual(['Me', 'Jonas']);
});

it('opens the Paywall for a second profile on Free', async () => {
  const app = await launchApp(await createTestServices(), '/profiles');

  await tap('Add a profile');

  expect(app.getPathname()).toBe('/paywall');
});

it('renames a profile', async () => {
  const services = await createTestServices();
  await launchApp(services, '/profiles');

  await tap(/^Me/);
  await typeInto('Name', 'Priya');
  await tap('Save');

  expect(await profileNames(services)).toEqual(['Priya']);
});

it('keeps a typed name when the user would rather not close the sheet', async () => {
  await launchApp(await createTestServices(), '/profiles');
  await tap(/^Me/);
  await typeInto('Name', 'Priya');

  await tap('Close');
  await tap('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Priya');
});

it('closes an untouched sheet without a question', async () => {
  await launchApp(await createTestServices(), '/profiles');
  await tap(/^Me/);

  await tap('Close');

  expect(screen.getByRole('button', { name: 'Add a profile' })).toBeOnTheScreen();
});

it('refuses a name of 41 letters', async () => {
  await launchApp(await createTestServices(), '/profiles');

  await tap(/^Me/);
  await typeInto('Name', 'a'.repeat(41));
  await tap('Save');

  expect(screen.getByText('Use at most 40 characters')).toBeOnTheScreen();
});

it('deletes a profile without documents, once confirmed', async () => {
  const services = await createTestServices({ pro: true });
  await storeProfile(services, { name: 'Maya' });
  await launchApp(services, '/profiles');

  await tap(/^Maya/);
  await tap('Delete profile');
  await tap('Delete profile');

  expect(await profileNames(services)).toEqual(['Me']);
});

it('opens the Wallet on the default profile at the next launch', async () => {
  const services = await createTestServices({ pro: true });
  await storeProfile(services, { name: 'Maya' });
  await storeDocument(services);
  const firstLaunch = await launchApp(services, '/settings');
  await tap(/^Default profile/);
  await tap('Maya', 'radio');
  firstLaunch.unmount();

  await launchApp(services);

  expect(screen.getByRole('radio', { name: 'Maya' })).toBeChecked();
});
