import type { ReactNode } from 'react';

import {
  deleteDocument,
  identify,
  type TravelDocument,
  useDocumentName,
  useDocuments,
} from '@/features/documents';
import { useHolder } from '@/features/holders';
import { useLinkWarnings } from '@/features/sharing';
import { useVisitsWarning } from '@/features/visits';
import { countryName } from '@/lib/countries';
import { DeleteRow, showToast } from '@/shared/components';

import { strings } from '../strings';

interface DeleteDocumentRowProps {
  document: TravelDocument;
  onDeleted(): void;
}

export function DeleteDocumentRow({ document, onDeleted }: DeleteDocumentRowProps): ReactNode {
  const name = useDocumentName(document);
  const hasEesDate = Boolean(useHolder(document.holderId)?.eesFirstDate);
  const isHoldersLast =
    useDocuments().filter(({ holderId }) => holderId === document.holderId).length === 1;
  const visitsWarning = useVisitsWarning(document);
  const { deleteWarning } = useLinkWarnings(document.id);
  const consequences = [
    `${countryName(document.issuingCountry)} · ${identify(document)}`,
    strings.deleteMessage,
    visitsWarning,
    hasEesDate && isHoldersLast && strings.deleteEesDate,
    deleteWarning,
  ];

  function finish(): void {
    showToast(strings.deleted);
    onDeleted();
  }

  return (
    <DeleteRow
      label={strings.delete}
      question={strings.deleteTitle(name)}
      consequences={consequences.filter(Boolean).join('\n\n')}
      remove={(services) => deleteDocument(services, document.id)}
      onRemoved={finish}
    />
  );
}
