import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';

import { strings } from '../strings';
import { readSources } from './readSources';
import { listCalendarDeadlines, listCalendarReminders } from '../utils/calendarEvents';
import { writeCalendarFile } from '../utils/writeCalendarFile';

/** Shares a file of one document's coming events, or with null the whole wallet's. */
export async function shareCalendar(
  services: Pick<Services, 'database' | 'clock' | 'tempFiles' | 'system'>,
  documentId: string | null,
): Promise<void> {
  const { clock } = services;
  const deadlines = listCalendarDeadlines(await readSources(services)).filter(
    ({ subjectId }) => documentId === null || subjectId === documentId,
  );
  const reminders = listCalendarReminders(deadlines, clock.today());
  if (reminders.length === 0) throw new UserError(strings.nothingForCalendar);

  const bytes = new TextEncoder().encode(writeCalendarFile(reminders, clock.now()));
  const uri = await services.tempFiles.write(strings.calendarFile, bytes);
  await services.system.shareFile(uri, 'text/calendar');
}
