import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, themedStyles, type Tone, useColors } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'text' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { alignSelf: 'stretch', borderRadius: radius.round, backgroundColor: colors.divider },
  fill: { height: 4, borderRadius: radius.round },
}));
