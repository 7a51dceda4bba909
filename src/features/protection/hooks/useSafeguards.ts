import { router } from 'expo-router';

import {
  problemWords,
  type ReminderProblem,
  type ReminderStatus,
  useRemedy,
  useReminderStatus,
} from '@/features/reminders';
import { formatDate, toIsoDate } from '@/lib/dates';
import { type StoredQuery, useStored } from '@/lib/queries';
import { icons } from '@/shared/icons';

import { readBackupGap } from '../services/backupGap';
import { strings } from '../strings';

export interface Safeguard {
  icon: string;
  title: string;
  detail: string;
  isInPlace: boolean;
  /** Puts it in place, or shows it if it is. */
  open(): void;
}

type BackupFacts = Awaited<ReturnType<typeof readBackupGap>>;

const backupQuery: StoredQuery<BackupFacts> = {
  key: ['protection', 'backup'],
  load: readBackupGap,
};

function forReminders(
  { notificationProblem, willPause, calendar, calendarProblem }: ReminderStatus,
  remedy: (problem: ReminderProblem) => void,
): Safeguard[] {
  const whyOff = (problem: ReminderProblem): string =>
    problem === 'undecided' ? strings.notifications.off : problemWords[problem].message;
  const calendarDetail = calendar ? strings.calendar.on(calendar.title) : strings.calendar.off;
  const pausing: Safeguard = {
    icon: icons.clock,
    title: strings.pausing.title,
    detail: problemWords.willPause.message,
    isInPlace: false,
    open: () => remedy('willPause'),
  };

  return [
    {
      icon: icons.bell,
      title: strings.notifications.title,
      detail: notificationProblem ? whyOff(notificationProblem) : strings.notifications.on,
      isInPlace: !notificationProblem,
      open: () =>
        notificationProblem ? remedy(notificationProblem) : router.navigate('/reminders'),
    },
    ...(willPause ? [pausing] : []),
    {
      icon: icons.calendar,
      title: strings.calendar.title,
      detail: calendarProblem ? problemWords[calendarProblem].message : calendarDetail,
      isInPlace: calendar !== null && !calendarProblem,
      open: () => router.navigate('/calendar'),
    },
  ];
}

function describeBackup({ gap, lastBackupAt, automatic }: BackupFacts): string {
  if (gap === 'failing') return strings.backup.failing;
  if (lastBackupAt === null) return strings.backup.never;
  const date = formatDate(toIsoDate(new Date(lastBackupAt)));
  return gap === 'old' ? strings.backup.old(date) : strings.backup.on(date, automatic === 'on');
}

/** What keeps the reminders and the wallet for ten years. Undefined while it is being read. */
export function useSafeguards(): { first: Safeguard[]; all: Safeguard[] } | undefined {
  const reminders = useReminderStatus();
  const remedy = useRemedy();
  const { data: facts } = useStored(backupQuery);
  if (!reminders || !facts) return undefined;

  const recoveryKey: Safeguard = {
    icon: icons.key,
    title: strings.recoveryKey.title,
    detail: facts.hasRecoveryKey ? strings.recoveryKey.on : strings.recoveryKey.off,
    isInPlace: facts.hasRecoveryKey,
    open: () => router.navigate('/recovery-key'),
  };
  const backup: Safeguard = {
    icon: icons.download,
    title: strings.backup.title,
    detail: describeBackup(facts),
    isInPlace: facts.gap === null,
    open: () => router.navigate('/backup'),
  };
  const first = [...forReminders(reminders, remedy), recoveryKey];
  return { first, all: [...first, backup] };
}
