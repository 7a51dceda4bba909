import type { ReactNode } from 'react';
import { View } from 'react-native';

import { addDays, formatDate, type IsoDate, toDayNumber } from '@/lib/dates';
import { Section, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { radius, space, themedStyles } from '@/shared/theme';

import { calendarStrings } from '../calendarStrings';
import type { Deadline, Reminder } from '../types';
import { toEvent } from '../utils/calendarEvents';
import { toNotification } from '../utils/listReminders';

function exampleOn(day: IsoDate): Reminder {
  const daysBefore = 90;
  const deadline: Deadline = {
    kind: 'expiry',
    subjectId: '',
    documentId: null,
    planId: null,
    profileId: '',
    name: calendarStrings.exampleName,
    date: addDays(day, daysBefore),
    offsetsDays: [daysBefore],
    link: '/',
  };
  return { deadline, daysBefore, dayNumber: toDayNumber(day) };
}

function EventCard({ reminder }: { reminder: Reminder }): ReactNode {
  const styles = useStyles();
  const { day, title } = toEvent(reminder);
  return (
    <View style={styles.event}>
      <View accessible aria-label={formatDate(day)} style={styles.day}>
        <Text variant="caption" strong tone="expired">
          {formatDate(day, 'MMM').toUpperCase()}
        </Text>
        <Text variant="title" tabular>
          {formatDate(day, 'd')}
        </Text>
        <Text variant="caption" tabular tone="textQuiet">
          {formatDate(day, 'yyyy')}
        </Text>
      </View>
      <View style={styles.words}>
        <Text strong>{title}</Text>
        <Text variant="caption" tone="textSecondary">
          {toNotification(reminder).body}
        </Text>
      </View>
    </View>
  );
}

/** The next event, or else an example, in the very words that the calendar's provider gets. */
export function EventPreview({ next }: { next: Reminder | null }): ReactNode {
  const today = useToday();
  const label = next ? calendarStrings.wordsLabel : calendarStrings.exampleLabel;
  return (
    <Section label={label} note={calendarStrings.wordsNote} spaced>
      <EventCard reminder={next ?? exampleOn(today)} />
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  event: {
    flexDirection: 'row',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  words: { flex: 1, justifyContent: 'center', gap: space.xs, padding: space.md },
}));
