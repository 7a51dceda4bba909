import type { ReactNode } from 'react';

import type { CatchUpStep } from '@/lib/catchUpStep';

export function CompanionsSettingsRow(): ReactNode {
  return null;
}

export function useQuickActions(): void {}

export const companionsStep: CatchUpStep = { run: async () => undefined };
