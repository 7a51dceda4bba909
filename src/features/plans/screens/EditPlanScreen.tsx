import type { ReactNode } from 'react';

import { ReadOnlyNotice } from '@/features/subscription';
import { Screen } from '@/shared/components';
import { goBack } from '@/shared/navigation';

import { RoutePlan } from '../components/RoutePlan';
import { PlanForm } from '../form/PlanForm';
import { strings } from '../strings';

export function EditPlanScreen(): ReactNode {
  return (
    <RoutePlan>
      {(plan) =>
        plan.isReadOnly ? (
          <Screen title={strings.editPlan}>
            <ReadOnlyNotice message={strings.readOnlyMessage} />
          </Screen>
        ) : (
          <PlanForm planId={plan.id} initial={plan} onSaved={goBack} />
        )
      }
    </RoutePlan>
  );
}
