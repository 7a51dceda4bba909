import type { ReactNode } from 'react';

import { formatDate, type IsoDate } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import { Notice, TextButton } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { useNeededBy } from '../hooks/useNeededBy';
import { editPlan } from '../services/planStorage';
import { strings } from '../strings';
import type { Plan } from '../types';
import { broughtForward } from '../utils/drafts';

/** Shows when a trip needs the new document before the plan's target date. */
export function NeededSoonerNotice({ plan }: { plan: Plan }): ReactNode {
  const today = useToday();
  const neededBy = useNeededBy();
  const move = useWrite((services, date: IsoDate) =>
    editPlan(services, plan.id, broughtForward(plan, date, today)),
  );
  if (!neededBy || plan.status !== 'open') return null;
  if (plan.targetDate !== null && plan.targetDate <= neededBy) return null;

  return (
    <Notice
      tone="expiring"
      icon={icons.suitcase}
      title={strings.tripTitle}
      message={strings.tripMessage(formatDate(neededBy))}
    >
      <TextButton label={strings.tripAction} onPress={() => move.mutate(neededBy)} />
    </Notice>
  );
}
