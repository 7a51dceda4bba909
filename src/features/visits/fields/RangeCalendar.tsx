import { type CalendarDayMetadata, useCalendar } from '@marceloterreiro/flash-calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { addMonths, formatDate, type IsoDate } from '@/lib/dates';
import { Icon, Tappable, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { radius, themedStyles } from '@/shared/theme';

import { strings } from '../strings';

const MARK_SIZE = 38;
// A larger figure would not fit in a seventh of the screen.
const MOST_TEXT_SCALE = 1.3;

interface DayProps {
  day: CalendarDayMetadata;
  isToday: boolean;
  onPick(date: IsoDate): void;
}

function Day({ day, isToday, onPick }: DayProps): ReactNode {
  const styles = useStyles();
  const { id, displayLabel, state, isDisabled, isRangeValid, isStartOfRange, isEndOfRange } = day;
  const isChosen = state === 'active';
  const isEnd = isStartOfRange || isEndOfRange;
  const tone = day.isDifferentMonth ? 'textQuiet' : 'text';

  return (
    <Tappable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={formatDate(id, 'EEEE d MMMM yyyy')}
      disabled={isDisabled}
      repeats
      onPress={() => onPick(id)}
      style={styles.cell}
    >
      {isChosen && isRangeValid && (
        <View
          style={[styles.band, isStartOfRange && styles.bandStart, isEndOfRange && styles.bandEnd]}
        />
      )}
      <View style={[styles.mark, isToday && styles.today, isEnd && styles.end]}>
        <Text
          variant={day.isDifferentMonth ? 'caption' : 'body'}
          tabular
          strong={isEnd}
          tone={isEnd ? 'page' : tone}
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
        >
          {displayLabel}
        </Text>
      </View>
    </Tappable>
  );
}

interface RangeCalendarProps {
  /** Any day of the month that is shown. */
  month: IsoDate;
  first: IsoDate | null;
  last: IsoDate | null;
  minDate?: IsoDate;
  onTurnTo(month: IsoDate): void;
  onPick(date: IsoDate): void;
}

/** The library lays out the month. Its own day cells have no spoken date, so these are ours. */
export function RangeCalendar({
  month,
  first,
  last,
  minDate,
  onTurnTo,
  onPick,
}: RangeCalendarProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { weeksList, weekDaysList } = useCalendar({
    calendarMonthId: month,
    calendarMinDateId: minDate,
    calendarFirstDayOfWeek: 'monday',
    calendarActiveDateRanges: [{ startId: first ?? undefined, endId: last ?? undefined }],
    getCalendarDayFormat: (date) => String(date.getDate()),
  });

  function turnButton(label: string, icon: string, months: number): ReactNode {
    return (
      <Tappable
        aria-label={label}
        repeats
        onPress={() => onTurnTo(addMonths(month, months))}
        style={styles.cell}
      >
        <Icon icon={icon} size={20} />
      </Tappable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        {turnButton(strings.previousMonth, icons.back, -1)}
        <Text aria-live="polite" strong centered style={styles.month}>
          {formatDate(month, 'MMMM yyyy')}
        </Text>
        {turnButton(strings.nextMonth, icons.forward, 1)}
      </View>
      <View aria-hidden style={styles.row}>
        {weekDaysList.map((letter, index) => (
          <Text key={index} variant="caption" tone="textQuiet" centered style={styles.cell}>
            {letter}
          </Text>
        ))}
      </View>
      {weeksList.map((week) => (
        <View key={week[0].id} style={styles.row}>
          {week.map((day) => (
            <Day key={day.id} day={day} isToday={day.id === today} onPick={onPick} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Into the margins, so that seven targets of 44 fit a screen of 320.
  calendar: { marginHorizontal: -14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 5 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: MARK_SIZE,
    backgroundColor: colors.well,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  today: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  end: { borderWidth: 0, backgroundColor: colors.text },
}));
