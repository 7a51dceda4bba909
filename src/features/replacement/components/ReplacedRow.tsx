import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { documentNoun, documentRow, type TravelDocument, useDocuments } from '@/features/documents';
import { confirmSamePerson } from '@/features/holders';
import { useWrite } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';
import { Row, Sheet, showToast } from '@/shared/components';
import { icons } from '@/shared/icons';

import { markReplaced } from '../services/replacementStorage';
import { strings } from '../strings';
import { possibleReplacements } from '../utils/offers';

/** Marks a replacement by hand, where the app made no offer or its offer was declined. */
export function ReplacedRow({ document: older }: { document: TravelDocument }): ReactNode {
  const { database } = useServices();
  const wallet = useDocuments();
  const [isPicking, setIsPicking] = useState(false);
  const mark = useWrite(markReplaced, { onSuccess: () => showToast(strings.marked) });
  if (older.replacedById) return null;

  async function pick(newer: TravelDocument): Promise<void> {
    setIsPicking(false);
    const isTheirs =
      newer.holderId === older.holderId ||
      (await confirmSamePerson(
        database,
        { ...older, id: older.holderId },
        { ...newer, id: newer.holderId },
      ));
    if (isTheirs) mark.mutate({ older, newer });
  }

  const addNew = (
    <Row
      icon={icons.plus}
      title={strings.addNew(documentNoun(older))}
      onPress={() => router.navigate(`/document/${older.id}/renewed`)}
    />
  );

  return (
    <>
      <Row icon={icons.renew} title={strings.replacedBy} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <Sheet title={strings.pickTitle} holdsList onClose={() => setIsPicking(false)}>
          <FlashList
            data={possibleReplacements(older, wallet)}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={addNew}
            renderItem={({ item }) => <Row {...documentRow(item)} onPress={() => pick(item)} />}
          />
        </Sheet>
      )}
    </>
  );
}
