import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { byId, useDocuments } from '@/features/documents';
import { formatDate } from '@/lib/dates';
import { Seal, SealLanding, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { usePlanSubject } from '../hooks/usePlanSubject';
import { strings } from '../strings';
import type { Plan } from '../types';
import { NotificationsOffNotice } from './NotificationsOffNotice';
import { planReminderDay } from '../utils/planReminderDay';
import { describeTimeLeft, isOverdue, statusBadge } from '../utils/planStatus';

function PlanSeal({ plan, icon }: { plan: Plan; icon: string }): ReactNode {
  const { label, tone } = statusBadge(plan, useToday());
  const [firstStatus] = useState(plan.status);
  const isDone = plan.status === 'done';
  const seal = (
    <Seal
      tone={tone}
      size={92}
      top={strings.kinds[plan.kind]}
      bottom={label}
      label={label}
      icon={isDone ? icons.check : icon}
      tilt={7}
    />
  );
  return isDone && firstStatus !== 'done' ? <SealLanding>{seal}</SealLanding> : seal;
}

function PlanDates({ plan }: { plan: Plan }): ReactNode {
  const today = useToday();
  const { targetDate } = plan;
  const reminderDay = planReminderDay(plan, byId(useDocuments()));
  const isOpen = plan.status === 'open';
  const reminds = reminderDay !== null && reminderDay >= today;
  if (targetDate === null && !reminds) return null;

  return (
    <View>
      {targetDate !== null && isOpen && (
        <Text variant="figure" tone={isOverdue(plan, today) ? 'expired' : 'text'}>
          {describeTimeLeft(targetDate, today)}
        </Text>
      )}
      {targetDate !== null && (
        <Text variant="label" tone="textSecondary">
          {strings.target(formatDate(targetDate))}
        </Text>
      )}
      {reminds && (
        <View style={styles.reminder}>
          <Text variant="label" tone="textSecondary">
            {strings.reminder(formatDate(reminderDay))}
          </Text>
          <NotificationsOffNotice />
        </View>
      )}
    </View>
  );
}

export function PlanHero({ plan }: { plan: Plan }): ReactNode {
  const subject = usePlanSubject(plan);
  return (
    <View style={styles.hero}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text role="heading" variant="heading">
            {plan.title}
          </Text>
          <Text variant="label" tone="textSecondary">
            {subject.label}
          </Text>
        </View>
        <PlanSeal plan={plan} icon={subject.icon} />
      </View>
      <PlanDates plan={plan} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  reminder: { gap: space.md },
  words: { flex: 1, gap: 2 },
});
