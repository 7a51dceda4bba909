import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { type TravelDocument, useDocumentName } from '@/features/documents';
import { formatDate } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import { confirm, Notice, TextButton } from '@/shared/components';

import { useRenewalFacts } from '../hooks/useRenewalFacts';
import { undoLoss } from '../services/lossStorage';
import { strings } from '../strings';

export function LostNotice({ document }: { document: TravelDocument }): ReactNode {
  const name = useDocumentName(document);
  const plan = useRenewalFacts().data?.plans.find(
    ({ documentId, isAfterLoss, status }) =>
      documentId === document.id && isAfterLoss && status === 'open',
  );
  const undo = useWrite(undoLoss);
  if (!document.lostOn) return null;

  async function askAndUndo(): Promise<void> {
    const isConfirmed = await confirm({
      title: strings.found.title(name),
      message: strings.found.message,
      confirmLabel: strings.found.confirm,
    });
    if (isConfirmed) undo.mutate(document.id);
  }

  return (
    <Notice
      tone="expiring"
      title={strings.lost.since(formatDate(document.lostOn))}
      message={strings.lost.kept}
    >
      {plan && (
        <TextButton label={strings.lost.plan} onPress={() => router.navigate(`/plan/${plan.id}`)} />
      )}
      <TextButton label={strings.found.action} tone="textQuiet" onPress={askAndUndo} />
    </Notice>
  );
}
