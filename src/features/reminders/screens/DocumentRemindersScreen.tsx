import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RouteDocument, type TravelDocument } from '@/features/documents';
import { possessives, useHolders } from '@/features/holders';
import { formatDate } from '@/lib/dates';
import { useStored } from '@/lib/queries';
import { keepNumbersWithWords } from '@/lib/text';
import { EmptyState, Loaded, Screen, Seal, Text } from '@/shared/components';
import { icons } from '@/shared/icons';

import { CalendarFileRow, CalendarRow } from '../components/CalendarRows';
import { ProblemNotice } from '../components/ProblemNotice';
import { Timeline } from '../components/Timeline';
import { TimingSection } from '../components/TimingSection';
import { timingQuery } from '../hooks/queries';
import { useDocumentTimeline } from '../hooks/useDocumentTimeline';
import { useReminderProblems } from '../hooks/useReminderProblems';
import { strings } from '../strings';
import type { Timing } from '../types';
import { documentName } from '../utils/deadlines';
import type { NextReminder } from '../utils/documentTimeline';

function headline(next: NextReminder): { title: string; message: string } {
  if ('whyNone' in next) return strings.whyNone[next.whyNone];
  return {
    title: strings.nextOn(keepNumbersWithWords(formatDate(next.date))),
    message: strings.nextDetail(next.daysBefore),
  };
}

interface DocumentRemindersProps {
  document: TravelDocument;
  timing: Timing;
  now: Date;
}

function DocumentReminders({ document, timing, now }: DocumentRemindersProps): ReactNode {
  const whose = possessives(useHolders());
  const problem = useReminderProblems().at(0);
  const { next, stops } = useDocumentTimeline(document, timing, now);
  const { title, message } = headline(next);

  if (stops.length === 0) {
    const art = <Seal tone="outline" size={96} icon={icons.bell} />;
    return <EmptyState art={art} title={title} message={message} />;
  }

  return (
    <>
      <View>
        <Text strong>{documentName(document, whose(document))}</Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="label" tone="textSecondary">
          {message}
        </Text>
      </View>
      {problem && <ProblemNotice problem={problem} />}
      {/* Above the line, whose changing length would move the chips from under a finger. */}
      <TimingSection timing={timing} documentId={document.id} />
      <Timeline stops={stops} />
      <View>
        <CalendarRow />
        <CalendarFileRow documentId={document.id} />
      </View>
    </>
  );
}

export function DocumentRemindersScreen(): ReactNode {
  const query = useStored(timingQuery);
  return (
    <RouteDocument>
      {(document) => (
        <Screen title={strings.title}>
          <Loaded query={query}>
            {(loaded) => <DocumentReminders document={document} {...loaded} />}
          </Loaded>
        </Screen>
      )}
    </RouteDocument>
  );
}
