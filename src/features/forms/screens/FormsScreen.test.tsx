import { screen } from '@testing-library/react-native';

import { launchApp, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';

const THEO = { givenNames: 'THEO', number: 'HK583920', birthDate: null, expiryDate: '2029-02-01' };

async function openForFamily() {
  const services = await createTestServices();
  await storeDocument(services);
  await storeDocument(services, THEO);
  await storeDocument(services, { type: 'id_card', givenNames: 'OMAR', birthDate: '1960-01-01' });
  await launchApp(services);
  await tap('Fill in a form');
  return services;
}

it('copies one detail of anyone’s passport with one tap', async () => {
  const { system } = await openForFamily();

  await tap('Copy Document number, HK583920');

  expect(system.clipboard).toBe('HK583920');
});

it('copies all of one passport, without its empty details', async () => {
  const { system } = await openForFamily();

  await tap('Copy all for Theo, Canada');

  expect(system.clipboard.split('\n')).toEqual([
    'Given names: THEO',
    'Surname: RAMAN',
    'Document number: HK583920',
    'Nationality: Canada',
    'Issuing country: Canada',
    'Expiry date: 1 Feb 2029',
  ]);
});

it('copies everyone at once', async () => {
  const { system } = await openForFamily();

  await tap('Copy all for everyone');

  expect(system.clipboard).toMatch(/^Given names: MAYA\n.*\n\nGiven names: THEO\n/s);
});

it('says who has no passport', async () => {
  await openForFamily();

  expect(screen.getByText('No current passport for Omar.')).toBeOnTheScreen();
});

it('copies a date in the chosen format, on Document Detail too', async () => {
  const { system } = await openForFamily();
  await tap(/^Copy dates as/);
  await tap('12/31/2030', 'radio');
  await tap('Back');
  await tap(/Theo Raman/);

  await tap(/^Copy Expiry date/);

  expect(system.clipboard).toBe('02/01/2029');
  expect(screen.getByText('02/01/2029 copied')).toBeOnTheScreen();
});
