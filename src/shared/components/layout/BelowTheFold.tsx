import { type ReactNode, useDeferredValue } from 'react';

/** The lower part of a long screen. It is drawn just after the top, so that the screen opens sooner. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  const isTopDrawn = useDeferredValue(true, false);
  return isTopDrawn && children;
}
