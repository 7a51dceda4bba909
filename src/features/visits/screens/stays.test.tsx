import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, settle, tap, typeInto } from '@test/app';
import { storeDocument } from '@test/builders';
import { createTestServices, setTier } from '@test/services';
import { storeVisa, storeVisits } from '@test/visits/builders';

import { saveStayRule } from '../services/stayRuleStorage';

const US_VISA = { issuingCountry: 'USA', isSchengen: false, expiryDate: '2027-02-10' };

async function openSchengen(visits, { pro = true, ...visa } = {}) {
  const services = await createTestServices({ pro });
  await storeVisa(services, visa, visits);
  await launchApp(services, '/visits');
  await tap(/^Schengen area/);
}

it('asks for the date given at the border, in place of a US visa’s end', async () => {
  const services = await createTestServices();
  await storeVisa(services, US_VISA, [['2026-12-20', null, 'USA']]);
  await launchApp(services, '/visits');
  expect(screen.getByText('Visa ends 10 February')).toBeOnTheScreen();

  await tap('Add the date given at the border');
  fireEvent(screen.getByTestId('date-picker'), 'pick', '2027-06-19');
  await settle();

  expect(screen.getByText('Leave by 19 June')).toBeOnTheScreen();
});

it('takes 60 days a visit for Thailand, and gives the day to leave by', async () => {
  const services = await createTestServices({ pro: true });
  await storeVisits(services, await storeDocument(services), [['2026-12-08', null, 'THA']]);
  await launchApp(services, '/visits');

  await tap(/^Thailand/);
  fireEvent(screen.getByLabelText('No visa needed'), 'valueChange', true);
  await tap(/^Visa-free limit/);
  await typeInto('Days allowed', '60');
  await tap('Save');

  expect(screen.getByText('Leave by 5 February')).toBeOnTheScreen();
});

it('says that an entered limit is no longer counted, once Pro has ended', async () => {
  const services = await createTestServices({ pro: true });
  const passport = await storeDocument(services);
  await storeVisits(services, passport, [['2026-12-08', null, 'THA']]);
  await saveStayRule(services, { holderId: passport.holderId, place: 'THA' }, { daysPerVisit: 60 });
  await setTier(services, { pro: false });

  await launchApp(services, '/visits');

  expect(screen.getByText(/the limit you entered isn’t counted/)).toBeOnTheScreen();
});

it('gives as remaining the days of the answer, when the visa ends first', async () => {
  await openSchengen([['2027-01-01', null]], { expiryDate: '2027-01-20' });

  expect(screen.getByText('13 more days, set by the visa’s end.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remaining, 13 days')).toBeOnTheScreen();
});

it('projects nothing without a plan', async () => {
  await openSchengen([['2026-11-01', '2026-12-30']]);

  expect(screen.getByLabelText('Used, 60 days')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Projected/)).toBeNull();
});

it('warns at 72 of 90 days', async () => {
  await openSchengen([['2026-10-20', '2026-12-30']]);

  expect(screen.getByText('Close to the limit')).toBeOnTheScreen();
});

it('says when a stay of 60 days can begin', async () => {
  await openSchengen([['2026-11-01', '2026-12-30']]);

  await typeInto('Length in days', '60');

  expect(screen.getByRole('button', { name: /For 60 days/ })).toHaveTextContent(/From 31 Mar 2027/);
});

it('shows Free no count, but the EES date', async () => {
  await openSchengen([['2026-11-01', '2026-12-30']], { pro: false });

  await tap('Use 1 Nov 2026');

  expect(screen.queryByLabelText(/^Used/)).toBeNull();
  expect(screen.getByLabelText('First EES registration, 1 Nov 2026')).toBeOnTheScreen();
});
