import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, fromDayNumber } from '@/lib/dates';
import { Icon, Paged, Section, Tappable, Text } from '@/shared/components';
import { icons } from '@/shared/icons';
import { size, themedStyles } from '@/shared/theme';

import type { Reminder } from '../types';
import { reminderId, toNotification } from '../utils/listReminders';

function byMonth(reminders: Reminder[]): [string, Reminder[]][] {
  const months = new Map<string, Reminder[]>();
  for (const reminder of reminders) {
    const month = formatDate(fromDayNumber(reminder.dayNumber), 'MMMM yyyy');
    months.set(month, [...(months.get(month) ?? []), reminder]);
  }
  return [...months];
}

function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const styles = useStyles();
  const { day, title, body, link } = toNotification(reminder);
  return (
    <Tappable onPress={() => router.push(link)} style={styles.row}>
      <View style={styles.day}>
        <Text variant="heading" tabular>
          {formatDate(day, 'd')}
        </Text>
        <Text variant="caption" tone="textQuiet">
          {formatDate(day, 'EEE')}
        </Text>
      </View>
      <View style={styles.words}>
        <Text>{title}</Text>
        <Text variant="caption" tone="textQuiet">
          {body}
        </Text>
      </View>
      <Icon icon={icons.forward} tone="outline" size={16} />
    </Tappable>
  );
}

/** The notifications to come, by month, in the words that they will have. */
export function ComingReminders({ reminders }: { reminders: Reminder[] }): ReactNode {
  return (
    <Paged items={reminders}>
      {(shown) =>
        byMonth(shown).map(([month, inMonth]) => (
          <Section key={month} label={month}>
            {inMonth.map((reminder) => (
              <ReminderRow key={reminderId(reminder)} reminder={reminder} />
            ))}
          </Section>
        ))
      }
    </Paged>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  day: { minWidth: 34, alignItems: 'center' },
  words: { flex: 1, gap: 2 },
}));
