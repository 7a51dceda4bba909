import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TravelDocument } from '@/features/documents';
import { formatDate } from '@/lib/dates';
import { useStored } from '@/lib/queries';
import { Loaded, Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { timingQuery } from '../hooks/queries';
import { useSeenOnOpen } from '../hooks/useCallOuts';
import { useDocumentTimeline } from '../hooks/useDocumentTimeline';
import { type ReminderProblem, useReminderStatus } from '../hooks/useReminderProblems';
import { problemWords, strings } from '../strings';
import type { Timing } from '../types';
import type { NextReminder } from '../utils/documentTimeline';

function describeNext(next: NextReminder, problem?: ReminderProblem | null): string {
  if ('whyNone' in next) return strings.whyNone[next.whyNone].summary;
  if (problem === 'undecided') return strings.notTurnedOn;
  if (problem) return problemWords[problem].title;
  return strings.nextSummary(formatDate(next.date), next.daysBefore);
}

interface RowsProps {
  document: TravelDocument;
  timing: Timing;
  now: Date;
}

function Rows({ document, timing, now }: RowsProps): ReactNode {
  const problem = useReminderStatus()?.notificationProblem;
  const { next, stops } = useDocumentTimeline(document, timing, now);
  const sixMonths = stops.find(({ kind }) => kind === 'sixMonths');
  return (
    <View>
      <Row
        icon={icons.bell}
        title={strings.title}
        subtitle={describeNext(next, problem)}
        onPress={() => router.push(`/document/${document.id}/reminders`)}
      />
      {sixMonths && (
        <Row
          icon={icons.globe}
          title={strings.sixMonthsTitle(sixMonths.isPast)}
          subtitle={strings.sixMonthsNote(formatDate(sixMonths.date), sixMonths.isPast)}
        />
      )}
    </View>
  );
}

export function DocumentRemindersSection({ document }: { document: TravelDocument }): ReactNode {
  const query = useStored(timingQuery);
  useSeenOnOpen(document.id);
  return <Loaded query={query}>{(loaded) => <Rows document={document} {...loaded} />}</Loaded>;
}
