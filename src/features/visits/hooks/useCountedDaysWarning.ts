import type { TravelDocument } from '@/features/documents';
import { useToday } from '@/shared/hooks';

import { strings } from '../strings';
import { useTravelLog } from './useTravelLog';
import { countedDays } from '../utils/visas';

/** What the confirmation adds when deleting a document would take days out of a stay count. */
export function useCountedDaysWarning(document: TravelDocument): string | null {
  const today = useToday();
  const log = useTravelLog();
  const days = log ? countedDays(document, log, today) : 0;
  return days > 0 ? strings.countedDaysLost(days) : null;
}
