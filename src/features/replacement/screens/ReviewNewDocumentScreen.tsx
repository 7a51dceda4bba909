import type { ReactNode } from 'react';

import { ReviewScreen } from '@/features/documents';

import { addMakingRoom } from '../services/addMakingRoom';

/** Making room tells what becomes of a document's visits, which `documents` cannot know. */
export function ReviewNewDocumentScreen(): ReactNode {
  return <ReviewScreen add={addMakingRoom} />;
}
