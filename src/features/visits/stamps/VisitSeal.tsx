import type { ReactNode } from 'react';

import { countryName } from '@/lib/countries';
import { countOf } from '@/lib/text';
import { useToday } from '@/shared/hooks';

import { strings } from '../strings';
import type { Journey } from '../types';
import { DatedSeal } from './DatedSeal';
import { drawingFor, inkFor } from './scenes';
import { visitLength, visitState } from '../utils/visitDates';

interface VisitSealProps {
  visit: Journey;
  size: number;
  isOverLimit?: boolean;
}

export function VisitSeal({ visit, size, isOverLimit }: VisitSealProps): ReactNode {
  const today = useToday();
  const { country, entryDate } = visit;
  const state = visitState(visit, today);
  // In the editor, the exit can for a moment be before the entry.
  const days = Math.max(0, visitLength(visit, today));
  const looks = {
    past: { tone: inkFor(entryDate), bottom: countOf(days, 'day') },
    current: { tone: 'valid', bottom: strings.hereNow },
    planned: { tone: 'planned', bottom: strings.planned },
    over: { tone: 'expired', bottom: strings.overLimit },
  } as const;

  return (
    <DatedSeal
      {...looks[isOverLimit ? 'over' : state]}
      date={entryDate}
      drawing={drawingFor(country, entryDate)}
      size={size}
      top={country ? countryName(country) : undefined}
      isTinted={state === 'current'}
    />
  );
}
