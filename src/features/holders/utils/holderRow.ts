import { formatDate } from '@/lib/dates';

import { strings } from '../strings';
import type { Holder } from '../types';
import { holderName } from './holderNames';

/** What a row shows to tell one person from another. */
export function holderRow(holder: Holder): { title: string; subtitle?: string } {
  const title = holderName(holder);
  return holder.birthDate
    ? { title, subtitle: strings.born(formatDate(holder.birthDate)) }
    : { title };
}
