import {
  type DocumentLife,
  documentStatus,
  ENDING_LABELS,
  STATUS_LABELS,
  STATUS_TONES,
} from '@/features/documents';
import type { IsoDate } from '@/lib/dates';
import type { Tone } from '@/shared/theme';

interface StatusAppearance {
  label: string;
  tone: Tone;
  /** The ink of the time left, which has a colour only when something needs doing. */
  figureTone: Tone;
}

/** A document that is out of use no longer calls for attention. */
export function statusAppearance(
  { ending, expiryDate }: DocumentLife,
  today: IsoDate,
): StatusAppearance {
  if (ending) return { label: ENDING_LABELS[ending], tone: 'textQuiet', figureTone: 'textQuiet' };

  const status = documentStatus(expiryDate, today);
  const tone = STATUS_TONES[status];
  return { label: STATUS_LABELS[status], tone, figureTone: status === 'valid' ? 'text' : tone };
}
