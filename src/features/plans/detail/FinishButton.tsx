import type { ReactNode } from 'react';

import { useWrite } from '@/lib/queries';
import { Button } from '@/shared/components';
import { icons } from '@/shared/icons';

import { setPlanStatus } from '../services/planStorage';
import { strings } from '../strings';
import type { FullPlan } from '../types';
import { progressOf } from '../utils/planStatus';

interface FinishButtonProps {
  plan: FullPlan;
  onFinished(): void;
}

/** Quiet until every step is ticked. */
export function FinishButton({ plan, onFinished }: FinishButtonProps): ReactNode {
  const finish = useWrite((services) => setPlanStatus(services, plan.id, 'done'), {
    onSuccess: onFinished,
  });
  return (
    <Button
      label={strings.finish}
      icon={icons.check}
      variant={progressOf(plan.steps).fraction === 1 ? 'primary' : 'outline'}
      isBusy={finish.isPending}
      onPress={finish.mutate}
    />
  );
}
