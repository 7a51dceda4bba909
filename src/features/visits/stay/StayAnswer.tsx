import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate, type IsoDate } from '@/lib/dates';
import { useServices } from '@/lib/ServicesContext';
import { Icon, Tappable, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { LATEST_DATE } from '@/shared/schemas';

import { CurrentVisitLine } from '../components/CurrentVisitLine';
import { Headline } from '../components/Headline';
import { stayStrings } from '../strings';
import type { Visit } from '../types';
import type { StayPanel } from '../utils/stayPanel';
import { answerWords } from '../utils/stayWords';

interface EntryDateLineProps {
  date: IsoDate;
  onChange(date: IsoDate): void;
}

function EntryDateLine({ date, onChange }: EntryDateLineProps): ReactNode {
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);

  function pick(picked: IsoDate): void {
    setIsPicking(false);
    onChange(picked);
  }

  return (
    <>
      <Tappable
        aria-label={`${stayStrings.enterOn}, ${formatDate(date)}`}
        onPress={() => setIsPicking(true)}
        style={styles.line}
      >
        <Icon icon={icons.calendar} tone="textQuiet" size={18} />
        <Text variant="label" tone="textSecondary">
          {stayStrings.enterOn}{' '}
          <Text variant="label" strong>
            {formatDate(date)}
          </Text>
        </Text>
        <Icon icon={icons.down} size={16} />
      </Tappable>
      {isPicking && (
        <DatePicker
          title={stayStrings.enterOn}
          initialDate={date}
          minDate={today}
          maxDate={LATEST_DATE}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

interface StayAnswerProps {
  panel: StayPanel;
  current: Visit | undefined;
  onPickEntry(date: IsoDate): void;
}

/** The screen's loud figure: when to leave, or how long a stay from a chosen day can be. */
export function StayAnswer({ panel, current, onPickEntry }: StayAnswerProps): ReactNode {
  const { headline, reason } = answerWords(panel, useToday());
  const isOverdue = panel.answer.isDuringVisit && panel.answer.days === 0;
  return (
    <Headline figure={headline} tone={isOverdue ? 'expired' : 'text'} detail={reason}>
      {current ? (
        <CurrentVisitLine visit={current} />
      ) : (
        <EntryDateLine date={panel.answer.fromDate} onChange={onPickEntry} />
      )}
    </Headline>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: 6 },
});
