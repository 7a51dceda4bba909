import { screen } from '@testing-library/react-native';

import { launchApp, pickDate, tap, typeInto } from '@test/app';
import { createTestServices, setTier, type TestServices } from '@test/services';
import { storeRule, storeVisa } from '@test/visits/builders';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
});

it('shows Free the way to Pro in place of the count', async () => {
  await setTier(services, { pro: false });
  await storeRule(services, await storeVisa(services));
  const app = await launchApp(services, '/visits');
  expect(screen.queryByLabelText(/^Used/)).toBeNull();

  await tap('Get stay rules with Pro');

  expect(app.getPathname()).toBe('/paywall');
});

it('sets the 90/180 rule in one tap', async () => {
  await storeVisa(services, {}, [['2026-12-15', null]]);
  await launchApp(services, '/visits');

  await tap('Use the 90/180 rule');

  expect(screen.getByText('Leave by 14 March')).toBeOnTheScreen();
});

it('takes a rule of one’s own', async () => {
  await storeVisa(services, { issuingCountry: 'GEO', isSchengen: false });
  await launchApp(services, '/visits');

  await tap('Set a stay rule');
  await typeInto('Days allowed', '180');
  await typeInto('Window in days', '365');
  await tap('Save');

  expect(screen.getByText('Stay up to 180 days')).toBeOnTheScreen();
});

it('explains a window that is shorter than the days allowed', async () => {
  const visa = await storeVisa(services);
  await launchApp(services, `/document/${visa.id}/stay-rule`);

  await tap('Schengen 90/180', 'radio');
  await typeInto('Window in days', '18');
  await tap('Save');

  expect(screen.getByText('The window must be longer than the days allowed')).toBeOnTheScreen();
});

it('removes a rule after asking', async () => {
  await storeRule(services, await storeVisa(services));
  await launchApp(services, '/visits');

  await tap(/^Stay rule: 90 days in any 180/);
  await tap('Remove rule');
  await tap('Remove rule');

  expect(screen.getByText('Use the 90/180 rule')).toBeOnTheScreen();
});

it('warns at 72 of 90 days', async () => {
  await storeRule(services, await storeVisa(services, {}, [['2026-10-28', null]]));
  await launchApp(services, '/visits');

  expect(screen.getByText('72 of 90 days are used.')).toBeOnTheScreen();
});

it('pools the days of two Schengen visas, and says so', async () => {
  await storeRule(services, await storeVisa(services, {}, [['2026-10-01', '2026-10-10']]));
  await storeVisa(services, { issuingCountry: 'DEU' }, [['2026-12-01', '2026-12-05']]);
  await launchApp(services, '/visits');

  expect(screen.getByLabelText('Used, 15 days')).toBeOnTheScreen();
  expect(screen.getByText('Days are pooled across 2 Schengen visas')).toBeOnTheScreen();
});

it('answers for the entry date that is picked', async () => {
  await storeRule(services, await storeVisa(services, {}, [['2026-11-01', '2026-12-30']]));
  await launchApp(services, '/visits');

  await pickDate('Enter on', '2027-06-01');

  expect(screen.getByText('Stay up to 90 days')).toBeOnTheScreen();
});

it('shows a visit’s effect before it is saved', async () => {
  const visa = await storeVisa(services, {}, [['2026-11-01', '2026-12-30']]);
  await storeRule(services, visa);
  await launchApp(services, `/document/${visa.id}/visit`);

  await pickDate('Entry date', '2027-02-01');
  await pickDate('Exit date', '2027-03-12');

  expect(screen.getByText('Over the limit from 3 Mar 2027')).toBeOnTheScreen();
});
