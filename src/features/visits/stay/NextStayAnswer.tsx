import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { daysBetween, formatDate, type IsoDate } from '@/lib/dates';
import { useServices } from '@/lib/ServicesContext';
import { Icon, Tappable, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { LATEST_DATE } from '@/shared/schemas';

import { Headline } from '../components/Headline';
import { stayStrings } from '../strings';
import type { LastDay } from '../utils/nextStay';

interface NextStayAnswerProps {
  entryDate: IsoDate;
  lastDay: LastDay;
  onPickEntry(date: IsoDate): void;
}

function answerFor(lastDay: LastDay, entryDate: IsoDate): { figure: string; detail: string } {
  if (typeof lastDay === 'string') return stayStrings.noLastDay[lastDay];
  const days = daysBetween(entryDate, lastDay.date) + 1;
  if (days > 0) return { figure: stayStrings.stayUpTo(days), detail: stayStrings.until(lastDay) };
  return { figure: stayStrings.noDaysLeft, detail: stayStrings.noDaysBecause(lastDay.setBy) };
}

/** Between visits: how long a stay from a chosen day can be. */
export function NextStayAnswer({
  entryDate,
  lastDay,
  onPickEntry,
}: NextStayAnswerProps): ReactNode {
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);

  function pick(date: IsoDate): void {
    setIsPicking(false);
    onPickEntry(date);
  }

  return (
    <Headline {...answerFor(lastDay, entryDate)}>
      <Tappable
        aria-label={`${stayStrings.enterOn}, ${formatDate(entryDate)}`}
        onPress={() => setIsPicking(true)}
        style={styles.line}
      >
        <Icon icon={icons.calendar} tone="textQuiet" size={18} />
        <Text variant="label" tone="textSecondary">
          {stayStrings.enterOn}{' '}
          <Text variant="label" strong>
            {formatDate(entryDate)}
          </Text>
        </Text>
        <Icon icon={icons.down} size={16} />
      </Tappable>
      {isPicking && (
        <DatePicker
          title={stayStrings.enterOn}
          initialDate={entryDate}
          minDate={today}
          maxDate={LATEST_DATE}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Headline>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: 6 },
});
