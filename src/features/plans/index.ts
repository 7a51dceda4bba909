import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';

export function PlansScreen(): ReactNode {
  return null;
}

export function DocumentPlansSection(_: { document: TravelDocument }): ReactNode {
  return null;
}
