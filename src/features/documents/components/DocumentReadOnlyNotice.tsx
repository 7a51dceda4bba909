import type { ReactNode } from 'react';

import { ReadOnlyNotice } from '@/features/subscription';

import { useIsDocumentReadOnly } from '../hooks/useDocuments';
import { strings } from '../strings';

/** Shows nothing for a document that can be edited. */
export function DocumentReadOnlyNotice({ documentId }: { documentId: string }): ReactNode {
  return useIsDocumentReadOnly(documentId) && <ReadOnlyNotice message={strings.readOnly} />;
}
