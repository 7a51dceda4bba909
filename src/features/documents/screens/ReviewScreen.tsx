import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentProfile } from '@/features/profiles';

import { DocumentForm } from '../form/DocumentForm';
import { saveReviewed } from '../form/saveWithQuestions';
import { useDocuments } from '../hooks/useDocuments';
import { useDraft } from '../hooks/useDraft';
import { strings } from '../strings';
import { blankInput } from '../utils/records';

export function ReviewScreen(): ReactNode {
  const { values, notice } = useDraft();
  const wallet = useDocuments();
  const initial = { ...blankInput(useCurrentProfile().id), ...values };
  const isCaptured = initial.source !== 'manual' || initial.images.length > 0;

  return (
    <DocumentForm
      title={isCaptured ? strings.reviewTitle : strings.newTitle}
      initial={initial}
      notice={notice}
      startsUnsaved={isCaptured}
      save={(services, input) => saveReviewed(services, wallet, input)}
      onSaved={({ id }) => router.replace(`/document/${id}`)}
    />
  );
}
