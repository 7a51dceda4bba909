import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand';

import type { DocumentInput } from '../types';

export interface Draft {
  values: Partial<DocumentInput>;
  /** Shown above the form: what to know about how it was filled in. */
  notice?: string;
  /** What a slower reading finds. Review does not wait for it, and it never rejects. */
  later?: Promise<Partial<DocumentInput>>;
}

const EMPTY: Draft = { values: {} };

// In memory, as a document's details do not belong in a route's address.
const handedOver = createStore<{ draft: Draft }>(() => ({ draft: EMPTY }));

/** Opens Review on a draft. `replace` takes the place of the screen that made it. */
export function startReview(draft: Draft = EMPTY, how: 'push' | 'replace' = 'push'): void {
  handedOver.setState({ draft });
  router[how]('/review');
}

/** Takes the draft that was handed over, once. */
export function useDraft(): Draft {
  const [draft] = useState(handedOver.getState().draft);
  useEffect(() => handedOver.setState({ draft: EMPTY }), []);
  return draft;
}
