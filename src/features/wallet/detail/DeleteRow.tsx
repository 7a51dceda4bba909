import type { ReactNode } from 'react';

import { deleteDocument, type TravelDocument, TYPE_NOUNS } from '@/features/documents';
import { useCountedDaysWarning } from '@/features/visits';
import { useWrite } from '@/lib/queries';
import { confirm, Row, showToast } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';

interface DeleteRowProps {
  document: TravelDocument;
  onDeleted(): void;
}

export function DeleteRow({ document, onDeleted }: DeleteRowProps): ReactNode {
  const countedDaysWarning = useCountedDaysWarning(document);
  const remove = useWrite(deleteDocument, {
    onSuccess() {
      showToast(strings.deleted);
      onDeleted();
    },
  });

  async function askAndDelete(): Promise<void> {
    const consequences =
      document.type === 'visa' ? strings.deleteVisaMessage : strings.deleteMessage;
    const isConfirmed = await confirm({
      title: strings.deleteTitle(TYPE_NOUNS[document.type]),
      message: countedDaysWarning ? `${consequences}\n\n${countedDaysWarning}` : consequences,
      confirmLabel: strings.delete,
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate(document.id);
  }

  return (
    <Row
      icon={icons.trash}
      title={strings.delete}
      tone="expired"
      trailing={null}
      onPress={askAndDelete}
    />
  );
}
