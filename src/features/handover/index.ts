import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';

export function HandoverNotices(_: { document: TravelDocument }): ReactNode {
  return null;
}
