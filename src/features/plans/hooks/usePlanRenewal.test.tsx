import { renderHook, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ServicesContext } from '@/lib/ServicesContext';
import { storeDocument } from '@test/builders';
import { storeFullPlan } from '@test/planBuilders';
import { createTestServices } from '@test/services';

import { usePlanRenewal } from './usePlanRenewal';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

it.each([
  ['open', '/plan/[id]', { id: 'existing' }],
  ['done', '/plan/new', {}],
] as const)('takes a document whose plan is %s to %s', async (status, pathname, plan) => {
  const services = await createTestServices();
  const passport = await storeDocument(services);
  await storeFullPlan(services, { id: 'existing', documentId: passport.id, status });
  const { result } = renderHook(usePlanRenewal, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });

  result.current(passport.id, '2027-03-01');

  const params = expect.objectContaining({ ...plan, neededBy: '2027-03-01' });
  await waitFor(() => expect(router.navigate).toHaveBeenLastCalledWith({ pathname, params }));
});
