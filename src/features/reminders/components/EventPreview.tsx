import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate } from '@/lib/dates';
import { Text } from '@/shared/components';
import { radius, space, themedStyles } from '@/shared/theme';

import type { Reminder } from '../types';
import { toEvent } from '../utils/calendarEvents';
import { toNotification } from '../utils/listReminders';

/** An event in the very words that the calendar's provider gets. */
export function EventPreview({ reminder }: { reminder: Reminder }): ReactNode {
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
