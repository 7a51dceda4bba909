import { screen } from '@testing-library/react-native';

import { launchApp, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { someSteps, storeFullPlan } from '@test/planBuilders';
import { createTestServices } from '@test/services';

it.each([false, true])('runs five SQL statements for a tick, with Pro %s', async (pro) => {
  const services = await createTestServices({ pro });
  const { id: documentId } = await storeDocument(services);
  const plan = await storeFullPlan(services, { documentId, steps: someSteps(3) });
  await launchApp(services, `/plan/${plan.id}`);
  const writes = jest.spyOn(services.disk.sqlite, 'run');
  const readsAndTransactions = jest.spyOn(services.disk.sqlite, 'exec');

  await tap('Task 2', 'checkbox');

  expect(screen.getByText('1/3 steps')).toBeOnTheScreen();
  expect(writes.mock.calls.length + readsAndTransactions.mock.calls.length).toBe(5);
});
