import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '@/lib/dates';
import { DateField } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { space } from '@/shared/theme';

import { RangeCalendar } from './RangeCalendar';

interface EndOfRange<Picked> {
  label: string;
  value: IsoDate | null;
  error?: string;
  placeholder?: string;
  onChange(date: Picked): void;
}

interface DateRangeFieldProps {
  first: EndOfRange<IsoDate>;
  last: EndOfRange<IsoDate | null>;
  minDate?: IsoDate;
  /** Where the calendar opens, if not at the first date. */
  startAt?: IsoDate;
  /** Whether the first tap is for the last date, as when a visit is being ended. */
  startsWithLast?: boolean;
}

/** Two taps on one calendar pick both dates. Each also has its own field, for a day far off. */
export function DateRangeField({
  first,
  last,
  minDate,
  startAt,
  startsWithLast = false,
}: DateRangeFieldProps): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(startAt ?? first.value ?? today);
  const [awaitsLast, setAwaitsLast] = useState(startsWithLast);

  function changeFirst(date: IsoDate): void {
    first.onChange(date);
    setAwaitsLast(true);
  }

  function changeLast(date: IsoDate): void {
    last.onChange(date);
    setAwaitsLast(false);
  }

  function pick(date: IsoDate): void {
    if (awaitsLast && first.value !== null && date >= first.value) return changeLast(date);
    changeFirst(date);
    last.onChange(null);
  }

  return (
    <View style={styles.field}>
      <View style={styles.ends}>
        <View style={styles.end}>
          <DateField
            {...first}
            minDate={minDate}
            onChange={(date) => {
              changeFirst(date);
              setMonth(date);
            }}
          />
        </View>
        <View style={styles.end}>
          <DateField
            {...last}
            minDate={minDate}
            startAt={first.value ?? today}
            onChange={changeLast}
          />
        </View>
      </View>
      <RangeCalendar
        month={month}
        first={first.value}
        last={last.value}
        minDate={minDate}
        onTurnTo={setMonth}
        onPick={pick}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  ends: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  end: { flexGrow: 1, flexBasis: 156 },
});
