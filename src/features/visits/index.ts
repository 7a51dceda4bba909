import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';

export function VisitsScreen(): ReactNode {
  return null;
}

export function DocumentVisitsSection(_: { document: TravelDocument }): ReactNode {
  return null;
}

export function useCountedDaysWarning(_: TravelDocument): string | null {
  return null;
}
