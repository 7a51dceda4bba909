import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components';
import { radius, space, themedStyles } from '@/shared/theme';

import { strings } from '../strings';

const STEPS = [1, 2, 3];

interface StepHeadingProps {
  step: number;
  title: string;
  message?: string;
}

export function StepHeading({ step, title, message }: StepHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.steps}>
        {STEPS.map((each) => (
          <View key={each} style={[styles.dash, each <= step && styles.reached]} />
        ))}
        <Text variant="caption" tone="textQuiet" style={styles.count}>
          {strings.step(step, STEPS.length)}
        </Text>
      </View>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message !== undefined && <Text tone="textSecondary">{message}</Text>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { gap: space.sm },
  steps: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dash: { width: space.lg, height: 3, borderRadius: radius.round, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.text },
  count: { marginLeft: space.sm },
}));
