import type { ReactNode } from 'react';

import { Screen } from '@/shared/components';
import { goBack } from '@/shared/navigation';

import { DocumentReadOnlyNotice } from '../components/DocumentReadOnlyNotice';
import { RouteDocument } from '../components/RouteDocument';
import { DocumentForm } from '../form/DocumentForm';
import { saveChanges } from '../form/saveWithQuestions';
import { useDocuments, useIsDocumentReadOnly } from '../hooks/useDocuments';
import { strings } from '../strings';
import type { TravelDocument } from '../types';

function EditDocument({
  document,
  notice,
}: {
  document: TravelDocument;
  notice?: string;
}): ReactNode {
  const wallet = useDocuments();

  if (useIsDocumentReadOnly(document.id)) {
    return (
      <Screen title={strings.editTitle}>
        <DocumentReadOnlyNotice documentId={document.id} />
      </Screen>
    );
  }
  return (
    <DocumentForm
      title={strings.editTitle}
      initial={document}
      stored={document}
      notice={notice}
      save={(services, input) => saveChanges(services, wallet, document, input)}
      onSaved={goBack}
    />
  );
}

export function EditDocumentScreen({ notice }: { notice?: string }): ReactNode {
  return (
    <RouteDocument>
      {(document) => <EditDocument document={document} notice={notice} />}
    </RouteDocument>
  );
}
