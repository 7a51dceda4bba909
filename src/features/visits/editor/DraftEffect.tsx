import type { ReactNode } from 'react';

import { Notice } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { visitSchema } from '../schema';
import type { Traveller, VisitInput } from '../types';
import { findOverlap } from '../utils/visitDates';
import { warningsAfterSaving } from '../utils/warnings';

interface DraftEffectProps {
  draft: VisitInput;
  /** Without the visit that is being edited. */
  traveller: Traveller;
  isNamed: boolean;
}

/** What saving the visit would do. It says nothing of one that would be refused. */
export function DraftEffect({ draft, traveller, isNamed }: DraftEffectProps): ReactNode {
  const today = useToday();
  if (!visitSchema(today).safeParse(draft).success) return null;
  if (findOverlap(traveller.visits, draft, today)) return null;

  return warningsAfterSaving(traveller, { ...draft, id: '' }, today).map(
    ({ tone, title, message }) => (
      <Notice
        key={title}
        tone={tone}
        title={isNamed ? `${traveller.holder.name}: ${title}` : title}
        message={message}
      />
    ),
  );
}
