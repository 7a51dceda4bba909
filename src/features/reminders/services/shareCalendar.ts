import { toIsoDate } from '@/lib/dates';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';

import { strings } from '../strings';
import { readSources } from './readSources';
import { listExpiries } from '../utils/expiries';
import { writeCalendar } from '../utils/writeCalendar';

/** Shares one document's expiry date, or with null all that are still ahead. */
export async function shareCalendar(
  services: Pick<Services, 'database' | 'clock' | 'tempFiles' | 'system'>,
  documentId: string | null,
): Promise<void> {
  const now = services.clock.now();
  const today = toIsoDate(now);
  const expiries = listExpiries(await readSources(services.database))
    .filter((expiry) => expiry.expiryDate >= today)
    .filter((expiry) => documentId === null || expiry.documentId === documentId);
  if (expiries.length === 0) throw new UserError(strings.nothingForCalendar);

  const bytes = new TextEncoder().encode(writeCalendar(expiries, now));
  const uri = await services.tempFiles.write(strings.calendarFile, bytes);
  await services.system.shareFile(uri, 'text/calendar');
}
