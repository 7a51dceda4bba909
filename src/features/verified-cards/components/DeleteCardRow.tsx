import type { ReactNode } from 'react';

import { DeleteRow, showToast } from '@/shared/components';

import { deleteCard } from '../services/cardStorage';
import { strings } from '../strings';

export function DeleteCardRow({ documentId }: { documentId: string }): ReactNode {
  return (
    <DeleteRow
      label={strings.delete}
      question={strings.deleteTitle}
      consequences={strings.deleteMessage}
      remove={(services) => deleteCard(services, documentId)}
      onRemoved={() => showToast(strings.deleted)}
    />
  );
}
