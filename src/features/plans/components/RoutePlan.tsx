import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { Loaded, NotFound, Screen } from '@/shared/components';

import { usePlans } from '../hooks/usePlans';
import { strings } from '../strings';
import type { FullPlan } from '../types';

/** Finds the plan that a route under /plan/[id] names, or says that it is gone. */
export function RoutePlan({ children }: { children(plan: FullPlan): ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlans();

  if (!query.data) {
    return (
      <Screen title="">
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  const plan = query.data.find((candidate) => candidate.id === id);
  if (plan) return <Fragment key={id}>{children(plan)}</Fragment>;
  return <NotFound title={strings.notFoundTitle} message={strings.gone} />;
}
