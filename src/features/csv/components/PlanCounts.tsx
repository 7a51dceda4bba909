import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components';
import { radius, space, themedStyles, type Tone } from '@/shared/theme';

import type { ImportPlan } from '../types';

type Outcome = 'added' | 'updated' | 'skipped';

export interface PlanProps<Item> {
  plan: ImportPlan<Item>;
  /** "To add" beforehand, and "Added" afterwards. */
  labels: Record<Outcome, string>;
}

const FIGURES: { outcome: Outcome; tone: Tone }[] = [
  { outcome: 'added', tone: 'valid' },
  { outcome: 'updated', tone: 'verified' },
  { outcome: 'skipped', tone: 'expiring' },
];

export function PlanCounts({ plan, labels }: PlanProps<unknown>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.counts}>
      {FIGURES.map(({ outcome, tone }) => {
        const count = plan[outcome]?.length;
        if (count === undefined) return null;
        return (
          <View
            key={outcome}
            accessible
            role="group"
            aria-label={`${labels[outcome]}: ${count}`}
            style={styles.count}
          >
            <Text
              variant="figure"
              tone={count === 0 ? 'textQuiet' : tone}
              tabular
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {count}
            </Text>
            <Text variant="caption" tone="textQuiet" centered>
              {labels[outcome]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  counts: {
    flexDirection: 'row',
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  count: { flex: 1, alignItems: 'center' },
}));
