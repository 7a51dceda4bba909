import { screen } from '@testing-library/react-native';

import { launchApp, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';

import { listHolders } from '../headless';

async function aCouple({ pro }) {
  const services = await createTestServices({ pro });
  await storeDocument(services, { givenNames: 'TOM' });
  await storeDocument(services, { givenNames: 'ANNA' });
  return services;
}

it('makes one person of two', async () => {
  const services = await aCouple({ pro: false });
  await launchApp(services, '/profiles');

  await tap(/^Anna Raman/);
  await tap(/^Tom Raman/);
  await tap('Same person');

  expect(await listHolders(services.database)).toHaveLength(1);
});

it('offers each person a profile with Pro, and leaves the first where they are', async () => {
  const services = await aCouple({ pro: true });
  await launchApp(services);

  await tap('Set up profiles');
  await tap('Create profiles');

  expect(await listHolders(services.database)).toMatchObject([{ name: 'Me' }, { name: 'Anna' }]);
});

it('drops the offer after "Not now"', async () => {
  await launchApp(await aCouple({ pro: true }), '/profiles');

  await tap('Not now');

  expect(screen.queryByText('A profile for each person')).toBeNull();
});
