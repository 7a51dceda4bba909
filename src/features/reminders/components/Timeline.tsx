import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate } from '@/lib/dates';
import { Icon, Text } from '@/shared/components';
import { icons } from '@/shared/icons';
import { radius, themedStyles, type Tone, useColors } from '@/shared/theme';

import { strings } from '../strings';
import type { TimelineStop } from '../utils/documentTimeline';

const MARK_SIZE = 28;

const APPEARANCES: Record<TimelineStop['kind'], { tone: Tone; icon: string | null }> = {
  today: { tone: 'text', icon: null },
  reminder: { tone: 'text', icon: icons.bell },
  sixMonths: { tone: 'expiring', icon: icons.globe },
  expiry: { tone: 'expired', icon: icons.calendar },
};

interface StopProps {
  stop: TimelineStop;
  isFirst: boolean;
}

function Stop({ stop: { kind, label, date, isPast }, isFirst }: StopProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { icon } = APPEARANCES[kind];
  const tone = isPast ? 'textQuiet' : APPEARANCES[kind].tone;
  const isToday = kind === 'today';
  const isLast = kind === 'expiry';

  return (
    <View
      accessible
      role="listitem"
      aria-label={strings.stop(label, formatDate(date), isPast)}
      style={styles.stop}
    >
      <View style={styles.rail}>
        <View style={[styles.line, (isPast || isToday) && styles.past, isFirst && styles.none]} />
        {icon === null ? (
          <View style={styles.today} />
        ) : (
          <View style={[styles.mark, { borderColor: colors[tone] }, isPast && styles.pastMark]}>
            <Icon icon={icon} tone={isPast ? 'outline' : tone} size={16} />
          </View>
        )}
        <View style={[styles.line, isPast && styles.past, isLast && styles.none]} />
      </View>
      <View style={styles.words}>
        <Text tone={tone} strong={isToday || isLast}>
          {label}
        </Text>
        <Text variant="label" tabular tone={tone} strong={isToday || isLast}>
          {formatDate(date)}
        </Text>
      </View>
    </View>
  );
}

/** A line from today to expiry with every reminder on it. What has passed is greyed, above today. */
export function Timeline({ stops }: { stops: TimelineStop[] }): ReactNode {
  return (
    <View role="list">
      {stops.map((stop, index) => (
        <Stop key={stop.label} stop={stop} isFirst={index === 0} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stop: { flexDirection: 'row', gap: 12 },
  rail: { width: MARK_SIZE, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.text },
  past: { backgroundColor: colors.divider },
  none: { backgroundColor: 'transparent' },
  today: { width: 14, height: 14, borderRadius: radius.round, backgroundColor: colors.text },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    backgroundColor: colors.card,
  },
  pastMark: { borderColor: colors.divider, backgroundColor: colors.page },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingVertical: 11,
  },
}));
