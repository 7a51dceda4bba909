import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';
import { countryName } from '@/lib/countries';
import { countOf } from '@/lib/text';
import { useToday } from '@/shared/hooks';

import type { VisitFields } from '../schema';
import { strings } from '../strings';
import { DatedSeal } from './DatedSeal';
import { sceneFor } from './scenes';
import { isShortStaySchengen } from '../utils/visas';
import { visitLength, visitState } from '../utils/visitDates';

// Letters are set on the arc one by one, which would break emoji and joined scripts.
const FITS_ON_ARC = /^[ -\u024f\u0370-\u04ff’]{1,15}$/;

export function isNoteOnSeal(note: string): boolean {
  return FITS_ON_ARC.test(note);
}

interface VisitSealProps {
  visit: VisitFields;
  visa: TravelDocument;
  size: number;
  isOverLimit?: boolean;
}

export function VisitSeal({ visit, visa, size, isOverLimit }: VisitSealProps): ReactNode {
  const today = useToday();
  const state = visitState(visit, today);
  const { drawing, ink } = sceneFor(visit.entryDate);
  const place = isShortStaySchengen(visa) ? strings.schengen : countryName(visa.issuingCountry);
  const looks = {
    past: { tone: ink, bottom: countOf(visitLength(visit, today), 'day') },
    current: { tone: 'valid', bottom: strings.hereNow },
    planned: { tone: 'planned', bottom: strings.planned },
    over: { tone: 'expired', bottom: strings.overLimit },
  } as const;

  return (
    <DatedSeal
      {...looks[isOverLimit ? 'over' : state]}
      date={visit.entryDate}
      drawing={drawing}
      size={size}
      top={isNoteOnSeal(visit.note) ? visit.note : place}
      isTinted={state === 'current'}
    />
  );
}
