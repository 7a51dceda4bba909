import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@/lib/dates';
import { Badge, Tappable, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { space, themedStyles } from '@/shared/theme';

import { usePlanSubject } from '../hooks/usePlanSubject';
import { strings } from '../strings';
import type { FullPlan } from '../types';
import { ProgressRing } from './ProgressRing';
import { isOverdue, progressOf, statusBadge } from '../utils/planStatus';

export function PlanCard({ plan }: { plan: FullPlan }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const subject = usePlanSubject(plan);
  const badge = statusBadge(plan, today);
  const progress = progressOf(plan.steps);
  const isLate = isOverdue(plan, today);

  return (
    <Tappable
      testID="plan-card"
      onPress={() => router.navigate(`/plan/${plan.id}`)}
      style={styles.card}
    >
      <ProgressRing
        fraction={plan.status === 'done' ? 1 : progress.fraction}
        icon={subject.icon}
        tone={badge.tone}
      />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text strong numberOfLines={2} style={styles.title}>
            {plan.title}
          </Text>
          {(isLate || plan.status !== 'open') && <Badge {...badge} />}
        </View>
        <Text variant="caption" tone="textSecondary">
          {plan.isReadOnly ? `${subject.label} · ${strings.readOnly}` : subject.label}
        </Text>
        <View style={[styles.line, styles.figures]}>
          <Text variant="label" tabular>
            {progress.label}
          </Text>
          {plan.targetDate !== null && (
            <Text variant="label" tabular tone={isLate ? 'expired' : 'textQuiet'}>
              {strings.by(formatDate(plan.targetDate))}
            </Text>
          )}
        </View>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 14,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  words: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  title: { flex: 1 },
  figures: { flexWrap: 'wrap', marginTop: space.xs },
}));
