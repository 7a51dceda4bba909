import type { ReactNode } from 'react';

import { deleteDocument, type TravelDocument, TYPE_NOUNS } from '@/features/documents';
import { useCountedDaysWarning } from '@/features/visits';
import { DeleteRow, showToast } from '@/shared/components';

import { strings } from '../strings';

interface DeleteDocumentRowProps {
  document: TravelDocument;
  onDeleted(): void;
}

export function DeleteDocumentRow({ document, onDeleted }: DeleteDocumentRowProps): ReactNode {
  const countedDaysWarning = useCountedDaysWarning(document);
  const message = document.type === 'visa' ? strings.deleteVisaMessage : strings.deleteMessage;

  function finish(): void {
    showToast(strings.deleted);
    onDeleted();
  }

  return (
    <DeleteRow
      label={strings.delete}
      question={strings.deleteTitle(TYPE_NOUNS[document.type])}
      consequences={countedDaysWarning ? `${message}\n\n${countedDaysWarning}` : message}
      remove={(services) => deleteDocument(services, document.id)}
      onRemoved={finish}
    />
  );
}
