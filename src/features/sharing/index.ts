import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';
import type { CatchUpStep } from '@/lib/catchUpStep';

export function ShareRow(_: { document: TravelDocument }): ReactNode {
  return null;
}

export const revokeLinksStep: CatchUpStep = { run: async () => undefined };
