import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, fromDayNumber, type IsoDate } from '@/lib/dates';
import { Seal, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { useReminderProblems } from '../hooks/useReminderProblems';
import { strings } from '../strings';
import type { Deadline, Reminder } from '../types';
import { ProblemNotice } from './ProblemNotice';

function whyNothingComing(deadlines: Deadline[], today: IsoDate): string {
  const expiries = deadlines.filter(({ kind }) => kind === 'expiry');
  if (expiries.length === 0) return strings.whyNothingComing.noDates;
  const hasMuted = expiries.some(
    ({ date, offsetsDays }) => date >= today && offsetsDays.length === 0,
  );
  return hasMuted ? strings.whyNothingComing.muted : strings.whyNothingComing.allPast;
}

interface HealthProps {
  deadlines: Deadline[];
  next: Reminder | undefined;
}

/** All set, or what keeps reminders from arriving. */
export function Health({ deadlines, next }: HealthProps): ReactNode {
  const today = useToday();
  const problems = useReminderProblems();
  if (problems.length > 0) {
    return (
      <View style={styles.problems}>
        {problems.map((problem) => (
          <ProblemNotice key={problem} problem={problem} />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.health}>
      <View style={styles.words}>
        <Text role="heading" variant={next ? 'figure' : 'heading'}>
          {next ? strings.allSet : strings.nothingComing}
        </Text>
        <Text variant="label" tone="textSecondary">
          {next
            ? strings.nextOn(formatDate(fromDayNumber(next.dayNumber)))
            : whyNothingComing(deadlines, today)}
        </Text>
      </View>
      <Seal
        tone={next ? 'valid' : 'outline'}
        size={88}
        top={strings.title}
        bottom={next && strings.on}
        icon={icons.bell}
        tilt={-6}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  health: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  problems: { gap: space.sm },
  words: { flex: 1, gap: 2 },
});
