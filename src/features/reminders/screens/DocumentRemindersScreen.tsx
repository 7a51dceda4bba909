import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RouteDocument, type TravelDocument } from '@/features/documents';
import { useProfiles } from '@/features/profiles';
import { formatDate } from '@/lib/dates';
import { useStored } from '@/lib/queries';
import { EmptyState, Loaded, Screen, Seal, Text } from '@/shared/components';
import { icons } from '@/shared/icons';

import { CalendarRow } from '../components/CalendarRow';
import { ObstacleNotice } from '../components/ObstacleNotice';
import { Timeline } from '../components/Timeline';
import { TimingSection } from '../components/TimingSection';
import { timingQuery } from '../hooks/queries';
import { useObstacle } from '../hooks/useObstacle';
import { strings } from '../strings';
import type { Timing } from '../types';
import { documentName, offsetsFor } from '../utils/expiries';
import { type NextReminder, outlookFor } from '../utils/outlook';

function headline(next: NextReminder): { title: string; message: string } {
  if ('silence' in next) return strings.silences[next.silence];
  return {
    title: strings.nextOn(formatDate(next.date)),
    message: strings.nextDetail(next.daysBefore),
  };
}

interface DocumentRemindersProps {
  document: TravelDocument;
  timing: Timing;
  now: Date;
}

function DocumentReminders({ document, timing, now }: DocumentRemindersProps): ReactNode {
  const profiles = useProfiles();
  const obstacle = useObstacle();
  const { next, stops } = outlookFor(document, offsetsFor(timing, document.id), now);
  const { title, message } = headline(next);

  if (stops.length === 0) {
    const art = <Seal tone="outline" size={96} icon={icons.bell} />;
    return <EmptyState art={art} title={title} message={message} />;
  }

  return (
    <>
      <View>
        <Text strong>{documentName(document, profiles)}</Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="label" tone="textSecondary">
          {message}
        </Text>
      </View>
      {obstacle && <ObstacleNotice obstacle={obstacle} />}
      {/* Above the line, whose changing length would move the chips from under a finger. */}
      <TimingSection timing={timing} documentId={document.id} />
      <Timeline stops={stops} />
      <CalendarRow documentId={document.id} />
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
