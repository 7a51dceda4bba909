import type { ReactNode } from 'react';

import { deleteDocument, type TravelDocument, TYPE_NOUNS } from '@/features/documents';
import { useLinkWarnings } from '@/features/sharing';
import { useCountedDaysWarning } from '@/features/visits';
import { DeleteRow, showToast } from '@/shared/components';

import { strings } from '../strings';

interface DeleteDocumentRowProps {
  document: TravelDocument;
  onDeleted(): void;
}

export function DeleteDocumentRow({ document, onDeleted }: DeleteDocumentRowProps): ReactNode {
  const countedDaysWarning = useCountedDaysWarning(document);
  const { deleteWarning } = useLinkWarnings(document.id);
  const message = document.type === 'visa' ? strings.deleteVisaMessage : strings.deleteMessage;

  function finish(): void {
    showToast(strings.deleted);
    onDeleted();
  }

  return (
    <DeleteRow
      label={strings.delete}
      question={strings.deleteTitle(TYPE_NOUNS[document.type])}
      consequences={[message, countedDaysWarning, deleteWarning].filter(Boolean).join('\n\n')}
      remove={(services) => deleteDocument(services, document.id)}
      onRemoved={finish}
    />
  );
}
