import { screen } from '@testing-library/react-native';

import { launchApp, tap } from '@test/app';
import { storeProfile } from '@test/builders';
import { someSteps, storeFullPlan } from '@test/planBuilders';
import { createTestServices, type TestServices } from '@test/services';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

it('shows a plan’s progress and target date', async () => {
  const steps = someSteps(5).map((step, index) => ({ ...step, done: index < 3 }));
  await storeFullPlan(services, { steps, targetDate: '2027-02-04' });

  await launchApp(services, '/plans');

  expect(screen.getByTestId('plan-card')).toHaveTextContent(/3\/5 steps.*By 4 Feb 2027/);
});

it('puts an overdue plan first, and says that it is overdue', async () => {
  await storeFullPlan(services, { title: 'In March', targetDate: '2027-03-01' });
  await storeFullPlan(services, { title: 'Yesterday', targetDate: '2027-01-06' });

  await launchApp(services, '/plans');

  expect(screen.getAllByTestId('plan-card')[0]).toHaveTextContent(/Yesterday.*Overdue/);
});

it.each(['Open', 'Done', 'Archived'])('lists only its own plans under %s', async (label) => {
  await storeFullPlan(services, { title: 'Open one', status: 'open' });
  await storeFullPlan(services, { title: 'Done one', status: 'done' });
  await storeFullPlan(services, { title: 'Archived one', status: 'archived' });
  await launchApp(services, '/plans');

  await tap(label, 'radio');

  expect(screen.getByTestId('plan-card')).toHaveTextContent(`${label} one`, { exact: false });
});

it('lists only the plans of the chosen profile', async () => {
  const maya = await storeProfile(services);
  await storeFullPlan(services, { title: 'Work permit' });
  await storeFullPlan(services, { title: 'School trip visa', profileId: maya.id });
  await launchApp(services, '/plans');

  await tap('Maya', 'radio');

  expect(screen.getByTestId('plan-card')).toHaveTextContent(/School trip visa/);
});

it('opens the Paywall when a new plan could only be a second standalone one', async () => {
  await storeFullPlan(services);
  await launchApp(services, '/plans');

  await tap('New plan');

  expect(screen.getByText(/the one standalone plan that Free holds/)).toBeOnTheScreen();
});
