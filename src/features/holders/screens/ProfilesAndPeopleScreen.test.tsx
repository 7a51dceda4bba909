import { screen } from '@testing-library/react-native';

import { saveStayRule } from '@/features/visits/headless';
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

it('says before a merge that one of two limits will go', async () => {
  const services = await aCouple({ pro: true });
  const [tom, anna] = await listHolders(services.database);
  await saveStayRule(services, { holderId: tom.id, place: 'THA' }, { daysPerVisit: 60 });
  await saveStayRule(services, { holderId: anna.id, place: 'THA' }, { daysPerVisit: 30 });
  await launchApp(services, '/profiles');

  await tap(/^Anna Raman/);
  await tap(/^Tom Raman/);

  expect(screen.getByText(/the stricter is kept/)).toBeOnTheScreen();
});

it('offers each person a profile with Pro, and leaves the first where they are', async () => {
  const services = await aCouple({ pro: true });
  await launchApp(services);

  await tap(/Set up profiles/);
  await tap('Create profiles');

  expect(await listHolders(services.database)).toMatchObject([{ name: 'Me' }, { name: 'Anna' }]);
});

it('drops the offer after "Not now"', async () => {
  await launchApp(await aCouple({ pro: true }), '/profiles');

  await tap('Not now');

  expect(screen.queryByText('A profile for each person')).toBeNull();
});
