import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countOf } from '@/lib/text';
import { Notice, Text } from '@/shared/components';
import { radius, space, themedStyles, type Tone, useColors } from '@/shared/theme';

import { stayStrings } from '../strings';
import type { StayUsage } from '../utils/stayUsage';

function Figure({ label, days, tone }: { label: string; days: number; tone: Tone }): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${countOf(days, 'day')}`} style={useStyles().figure}>
      <Text variant="heading" tabular tone={tone}>
        {days}
      </Text>
      <Text variant="caption" tone="textQuiet">
        {label.toLowerCase()}
      </Text>
    </View>
  );
}

interface StayFiguresProps {
  usage: StayUsage;
  maxDays: number;
  /** The days of the answer above, so that the screen never gives two. */
  remaining: number;
}

/** Used, remaining and, with a plan, projected days, under a bar whose length is the limit. */
export function StayFigures({ usage, maxDays, remaining }: StayFiguresProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { used, projected, isNearLimit } = usage;
  const toneOf = (days: number, tone: Tone): Tone => (days > maxDays ? 'expired' : tone);
  const usedTone = toneOf(used, isNearLimit ? 'expiring' : 'text');
  const projectedTone = toneOf(projected, 'planned');

  function bar(days: number, tone: Tone, opacity: number): ReactNode {
    const percent = Math.min(1, days / maxDays) * 100;
    return (
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone], opacity }]}
      />
    );
  }

  return (
    <View style={styles.block}>
      <View style={styles.track}>
        {bar(projected, projectedTone, 0.45)}
        {bar(used, usedTone, 1)}
      </View>
      <View style={styles.figures}>
        <Figure label={stayStrings.used} days={used} tone={usedTone} />
        <Figure label={stayStrings.remaining} days={remaining} tone="text" />
        {projected > used && (
          <Figure label={stayStrings.projected} days={projected} tone={projectedTone} />
        )}
      </View>
      {remaining > usage.remaining && (
        <Text variant="caption" tone="textQuiet">
          {stayStrings.daysComeBack(remaining - usage.remaining)}
        </Text>
      )}
      {isNearLimit && used <= maxDays && (
        <Notice
          tone="expiring"
          title={stayStrings.nearLimit}
          message={stayStrings.usedOf(used, maxDays)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  block: { gap: space.sm },
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.divider },
  bar: { position: 'absolute', height: '100%', borderRadius: radius.round },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
}));
