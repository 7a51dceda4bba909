import { createContext, use } from 'react';

import type { CatchUp } from './catchUpStep';

export const CatchUpContext = createContext<CatchUp | null>(null);

/** Runs the catch-up pass, as for "Try again" after one of its steps failed. */
export function useCatchUp(): CatchUp {
  const catchUp = use(CatchUpContext);
  if (!catchUp) throw new Error('useCatchUp needs an AppRoot above it');
  return catchUp;
}
