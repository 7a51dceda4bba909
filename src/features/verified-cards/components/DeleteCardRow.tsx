import type { ReactNode } from 'react';

import { holderName } from '@/features/documents';
import { DeleteRow, showToast } from '@/shared/components';

import { deleteCard } from '../services/cardStorage';
import { strings } from '../strings';
import type { VerifiedCard } from '../types';

export function DeleteCardRow({ card }: { card: VerifiedCard }): ReactNode {
  return (
    <DeleteRow
      label={strings.delete}
      question={strings.deleteTitle(holderName(card.facts.holder))}
      consequences={strings.deleteMessage}
      remove={(services) => deleteCard(services, card.documentId)}
      onRemoved={() => showToast(strings.deleted)}
    />
  );
}
