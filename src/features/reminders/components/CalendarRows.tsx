import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAction } from '@/lib/queries';
import { Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { calendarStrings } from '../calendarStrings';
import { type ReminderStatus, useReminderStatus } from '../hooks/useReminderProblems';
import { shareCalendar } from '../services/shareCalendar';
import { problemWords, strings } from '../strings';

function describe({ calendar, calendarProblem }: ReminderStatus): string {
  if (calendarProblem) return problemWords[calendarProblem].status;
  return calendar ? strings.on : strings.off;
}

export function CalendarRow(): ReactNode {
  const status = useReminderStatus();
  return (
    <Row
      icon={icons.calendar}
      title={calendarStrings.title}
      subtitle={calendarStrings.rowNote}
      value={status && describe(status)}
      onPress={() => router.navigate('/calendar')}
    />
  );
}

/** Shares one document's events, or with null the whole wallet's. */
export function CalendarFileRow({ documentId }: { documentId: string | null }): ReactNode {
  const share = useAction(shareCalendar);
  return (
    <Row
      icon={icons.share}
      title={strings.shareFile}
      subtitle={strings.shareFileNote}
      disabled={share.isPending}
      onPress={() => share.mutate(documentId)}
    />
  );
}
