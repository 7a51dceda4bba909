import { router } from 'expo-router';

import { useCatchUp } from '@/lib/CatchUpContext';
import { useAction, usePhoneChange, useStored } from '@/lib/queries';
import type { CalendarName } from '@/lib/services/calendars';

import { calendarQuery, deliveryQuery } from './queries';
import { useLastPass } from '../services/catchUpSteps';
import type { problemWords } from '../strings';

/** Something that keeps reminders from arriving, now or in time. */
export type ReminderProblem = keyof typeof problemWords;

export interface ReminderStatus {
  notificationProblem: ReminderProblem | null;
  willPause: boolean;
  /** Null while the calendar is off. */
  calendar: CalendarName | null;
  calendarProblem: ReminderProblem | null;
}

/** Undefined while it is being read. */
export function useReminderStatus(): ReminderStatus | undefined {
  const { data: delivery } = useStored(deliveryQuery);
  const calendarStatus = useStored(calendarQuery);
  const { notificationsFailed, calendarFailed } = useLastPass();
  if (!delivery || calendarStatus.isPending) return undefined;

  const schedulingProblem = notificationsFailed ? 'failed' : null;
  const syncProblem = calendarFailed || calendarStatus.isError ? 'calendarFailed' : null;
  return {
    notificationProblem:
      delivery.permission === 'granted' ? schedulingProblem : delivery.permission,
    willPause: delivery.willPause,
    calendar: calendarStatus.data?.calendar ?? null,
    calendarProblem: calendarStatus.data?.problem ?? syncProblem,
  };
}

/** The most urgent first. */
export function useReminderProblems(): ReminderProblem[] {
  const status = useReminderStatus();
  if (!status) return [];
  const pausing = status.willPause ? 'willPause' : null;
  return ([status.notificationProblem, pausing, status.calendarProblem] as const).filter(
    (problem) => problem !== null,
  );
}

/** Gives a function that starts whatever mends a problem. */
export function useRemedy(): (problem: ReminderProblem) => void {
  const catchUp = useCatchUp();
  const { mutate: ask } = usePhoneChange(({ notifications }) => notifications.requestPermission());
  const { mutate: openSettings } = useAction(({ system }) => system.openSettings());
  const { mutate: openChannel } = useAction(({ notifications }) =>
    notifications.openChannelSettings(),
  );
  const tryAgain = (): unknown => catchUp('change');
  const openCalendar = (): void => router.navigate('/calendar');

  const remedies: Record<ReminderProblem, () => unknown> = {
    undecided: ask,
    denied: openSettings,
    muted: openChannel,
    failed: tryAgain,
    willPause: openSettings,
    calendarLeftBehind: openCalendar,
    calendarRefused: openCalendar,
    calendarMissing: openCalendar,
    calendarFailed: tryAgain,
  };
  return (problem) => remedies[problem]();
}
