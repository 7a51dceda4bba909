import { documentStatus } from '@/features/documents/headless';
import { formatDate, formatSpan, type IsoDate } from '@/lib/dates';

import { strings } from '../strings';

interface ExpiryWords {
  /** "100 days left", "4 years 10 months" */
  timeLeft: string;
  /** "Expires on 17 Apr 2027" */
  when: string;
}

export function describeExpiry(expiryDate: IsoDate | null, today: IsoDate): ExpiryWords {
  if (expiryDate === null) return { timeLeft: strings.noExpiry, when: strings.noExpiryNote };

  const date = formatDate(expiryDate);
  if (expiryDate < today) {
    return { timeLeft: strings.ago(formatSpan(expiryDate, today)), when: strings.expiredOn(date) };
  }
  if (expiryDate === today) return { timeLeft: strings.lastDay, when: strings.expiresOn(date) };

  const span = formatSpan(today, expiryDate);
  const isSoon = documentStatus(expiryDate, today) === 'expiring';
  return { timeLeft: isSoon ? strings.left(span) : span, when: strings.expiresOn(date) };
}
