import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditDocumentScreen } from '@/features/documents';
import { useLinkWarnings } from '@/features/sharing';

/** The document's form, with what an edit means for its share links. */
export function EditScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { editWarning } = useLinkWarnings(id);
  return <EditDocumentScreen notice={editWarning} />;
}
