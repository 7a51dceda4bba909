import {
  documentStatus,
  STATUS_LABELS,
  STATUS_TONES,
  type TravelDocument,
} from '@/features/documents';
import type { IsoDate } from '@/lib/dates';
import type { Tone } from '@/shared/theme';

import { strings } from '../strings';

interface Standing {
  label: string;
  tone: Tone;
  /** The ink of the time left, which has a colour only when something needs doing. */
  figureTone: Tone;
}

/** How a document's status is shown. A replaced one no longer calls for attention. */
export function standingOf(document: TravelDocument, today: IsoDate): Standing {
  if (document.replacedById) {
    return { label: strings.replaced, tone: 'textQuiet', figureTone: 'textQuiet' };
  }
  const status = documentStatus(document.expiryDate, today);
  const tone = STATUS_TONES[status];
  return { label: STATUS_LABELS[status], tone, figureTone: status === 'valid' ? 'text' : tone };
}
