import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { identify, type TravelDocument, useDocumentName } from '@/features/documents';
import { useWrite } from '@/lib/queries';
import { confirm, Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { markLost } from '../services/lossStorage';
import { strings } from '../strings';

/** Asks, marks the document as lost or stolen, and opens the plan of what to do. */
export function LostRow({ document }: { document: TravelDocument }): ReactNode {
  const name = useDocumentName(document);
  const mark = useWrite(markLost, { onSuccess: (planId) => router.navigate(`/plan/${planId}`) });
  if (document.lostOn || document.isElectronic) return null;

  async function askAndMark(): Promise<void> {
    const isConfirmed = await confirm({
      title: strings.lost.title(name),
      message: `${identify(document)}\n\n${strings.lost.message}`,
      confirmLabel: strings.lost.confirm,
    });
    if (isConfirmed) mark.mutate(document.id);
  }

  return (
    <Row icon={icons.warning} title={strings.lost.action} trailing={null} onPress={askAndMark} />
  );
}
