import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countOf } from '@/lib/text';
import { Text } from '@/shared/components';
import { radius, space, themedStyles, type Tone, useColors } from '@/shared/theme';

import { stayStrings } from '../strings';
import type { StayPanel } from '../utils/stayPanel';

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

function usedTone({ used, rule, isNearLimit }: StayPanel): Tone {
  if (used > rule.maxDays) return 'expired';
  return isNearLimit ? 'expiring' : 'text';
}

function projectedTone(panel: StayPanel): Tone {
  if (panel.projected > panel.rule.maxDays) return 'expired';
  return panel.projected > panel.used ? 'planned' : usedTone(panel);
}

/** Used, remaining and projected days, under a bar whose whole length is the limit. */
export function StayFigures({ panel }: { panel: StayPanel }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { used, remaining, projected, rule } = panel;

  function bar(days: number, tone: Tone, opacity: number): ReactNode {
    const percent = Math.min(1, days / rule.maxDays) * 100;
    return (
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone], opacity }]}
      />
    );
  }

  return (
    <View style={styles.block}>
      <View style={styles.track}>
        {bar(projected, projectedTone(panel), 0.45)}
        {bar(used, usedTone(panel), 1)}
      </View>
      <View style={styles.figures}>
        <Figure label={stayStrings.used} days={used} tone={usedTone(panel)} />
        <Figure label={stayStrings.remaining} days={remaining} tone="text" />
        <Figure label={stayStrings.projected} days={projected} tone={projectedTone(panel)} />
      </View>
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
