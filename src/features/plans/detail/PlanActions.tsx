import type { ReactNode } from 'react';

import { useWrite } from '@/lib/queries';
import { DeleteRow, Row, Section, showToast } from '@/shared/components';
import { icons } from '@/shared/icons';
import { goBack } from '@/shared/navigation';

import { usePlanSubject } from '../hooks/usePlanSubject';
import { deletePlan, setPlanStatus } from '../services/planStorage';
import { strings } from '../strings';
import type { FullPlan } from '../types';

const ARCHIVE_ICON = 'M3.5 5h17v4h-17zM5 9v8.5a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9M10 13h4';

function leaveDeleted(): void {
  showToast(strings.deleted);
  goBack();
}

export function PlanActions({ plan }: { plan: FullPlan }): ReactNode {
  const subject = usePlanSubject(plan);
  const reopen = useWrite((services) => setPlanStatus(services, plan.id, 'open'));
  const archive = useWrite((services) => setPlanStatus(services, plan.id, 'archived'), {
    onSuccess: () => showToast(strings.archived),
  });

  return (
    <Section label={strings.actions}>
      {!plan.isReadOnly && plan.status !== 'open' && (
        <Row icon={icons.renew} title={strings.reopen} trailing={null} onPress={reopen.mutate} />
      )}
      {!plan.isReadOnly && plan.status !== 'archived' && (
        <Row icon={ARCHIVE_ICON} title={strings.archive} trailing={null} onPress={archive.mutate} />
      )}
      <DeleteRow
        label={strings.delete}
        question={strings.deleteTitle(plan.title)}
        consequences={`${subject.label}\n\n${strings.deleteMessage}`}
        remove={(services) => deletePlan(services, plan.id)}
        onRemoved={leaveDeleted}
      />
    </Section>
  );
}
