import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useDocument, useDocuments } from '@/features/documents';
import { useCurrentProfile } from '@/features/profiles';
import { useServices } from '@/lib/ServicesContext';

import { PlanForm } from '../form/PlanForm';
import { useNeededBy } from '../hooks/useNeededBy';
import type { PlanInput } from '../types';
import { blankPlan, renewalDraft } from '../utils/drafts';

export function NewPlanScreen(): ReactNode {
  const services = useServices();
  const { documentId } = useLocalSearchParams<{ documentId?: string }>();
  const neededBy = useNeededBy();
  const document = useDocument(documentId ?? null);
  const profile = useCurrentProfile();
  const kind = useDocuments().length > 0 ? 'renewal' : 'standalone';
  const [initial] = useState<PlanInput>(() =>
    document ? renewalDraft(services, document, neededBy) : { ...blankPlan(profile.id), kind },
  );

  return (
    <PlanForm planId={null} initial={initial} onSaved={(id) => router.replace(`/plan/${id}`)} />
  );
}
