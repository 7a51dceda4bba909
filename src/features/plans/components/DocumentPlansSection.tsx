import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';
import { Loaded, Row, Section } from '@/shared/components';
import { icons } from '@/shared/icons';

import { usePlanRenewal } from '../hooks/usePlanRenewal';
import { usePlans } from '../hooks/usePlans';
import { strings } from '../strings';
import { PlanCard } from './PlanCard';
import { findOpenRenewal } from '../utils/drafts';

export function DocumentPlansSection({ document }: { document: TravelDocument }): ReactNode {
  const query = usePlans();
  const planRenewal = usePlanRenewal();
  const plans = query.data?.filter((plan) => plan.documentId === document.id) ?? [];
  const canStart = !document.replacedById && !findOpenRenewal(plans, document.id);
  if (plans.length === 0 && !canStart) return null;

  return (
    <Section label={strings.title}>
      <Loaded query={query}>
        {() => plans.map((plan) => <PlanCard key={plan.id} plan={plan} />)}
      </Loaded>
      {query.isSuccess && canStart && (
        <Row
          icon={icons.renew}
          title={strings.planRenewal}
          subtitle={strings.planRenewalNote}
          onPress={() => planRenewal(document.id)}
        />
      )}
    </Section>
  );
}
