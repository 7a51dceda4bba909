import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TravelDocument } from '@/features/documents';
import { formatDate } from '@/lib/dates';
import { useStored } from '@/lib/queries';
import { Loaded, Row } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { timingQuery } from '../hooks/queries';
import { type Obstacle, useObstacle } from '../hooks/useObstacle';
import { useSeenOnOpen } from '../hooks/useSeenOnOpen';
import { strings } from '../strings';
import { ObstacleNotice } from './ObstacleNotice';
import { offsetsFor } from '../utils/expiries';
import { type NextReminder, type Outlook, outlookFor } from '../utils/outlook';

function describeNext(next: NextReminder, obstacle: Obstacle | null): string {
  if ('silence' in next) return strings.silences[next.silence].summary;
  if (obstacle && obstacle !== 'undecided') return strings.obstacles[obstacle].title;
  return strings.nextSummary(formatDate(next.date), next.daysBefore);
}

function Rows({ documentId, outlook }: { documentId: string; outlook: Outlook }): ReactNode {
  const obstacle = useObstacle();
  const sixMonths = outlook.stops.find(({ kind }) => kind === 'sixMonths');
  return (
    <View>
      <Row
        icon={icons.bell}
        title={strings.title}
        subtitle={describeNext(outlook.next, obstacle)}
        onPress={() => router.push(`/document/${documentId}/reminders`)}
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
  const obstacle = useObstacle();
  // Beside the Wallet's list, the list asks the question.
  const hasOwnScreen = useLocalSearchParams().id === document.id;
  useSeenOnOpen(document.id);

  return (
    <View style={styles.section}>
      {obstacle === 'undecided' && hasOwnScreen && <ObstacleNotice obstacle={obstacle} />}
      <Loaded query={query}>
        {({ timing, now }) => (
          <Rows
            documentId={document.id}
            outlook={outlookFor(document, offsetsFor(timing, document.id), now)}
          />
        )}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
