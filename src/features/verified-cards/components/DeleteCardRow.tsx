import type { ReactNode } from 'react';

import { useWrite } from '@/lib/queries';
import { confirm, Row, showToast } from '@/shared/components';
import { icons } from '@/shared/icons';

import { deleteCard } from '../services/cardStorage';
import { strings } from '../strings';

export function DeleteCardRow({ documentId }: { documentId: string }): ReactNode {
  const remove = useWrite(deleteCard, { onSuccess: () => showToast(strings.deleted) });

  async function askAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: strings.deleteTitle,
      message: strings.deleteMessage,
      confirmLabel: strings.deleteConfirm,
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate(documentId);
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
