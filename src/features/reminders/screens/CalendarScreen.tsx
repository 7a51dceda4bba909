import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePhoneChange, useStored } from '@/lib/queries';
import { Button, Loaded, Notice, Row, Screen, Text, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';
import { goBack } from '@/shared/navigation';
import { space } from '@/shared/theme';

import { calendarStrings } from '../calendarStrings';
import { CalendarFileRow } from '../components/CalendarRows';
import { EventPreview } from '../components/EventPreview';
import { ProblemNotice } from '../components/ProblemNotice';
import { TurnOnCalendar } from '../components/TurnOnCalendar';
import { calendarQuery, nextEventQuery } from '../hooks/queries';
import { doubtLedger } from '../services/calendarLedger';
import { calendarChoice, type CalendarStatus } from '../services/calendarSettings';
import { useLastPass } from '../services/catchUpSteps';
import { problemWords } from '../strings';

function StatusNotice({
  status: { calendar, problem, eventCount },
}: {
  status: CalendarStatus;
}): ReactNode {
  const { calendarFailed, uncheckedEventCount } = useLastPass();
  const addAgain = usePhoneChange(({ database }) => doubtLedger(database));

  if (problem) {
    const { title, message } = problemWords[problem];
    return <Notice tone="expiring" title={title} message={message} />;
  }
  if (calendarFailed) return <ProblemNotice problem="calendarFailed" />;
  if (!calendar) return eventCount > 0 && <Notice message={calendarStrings.leftOver(eventCount)} />;
  if (uncheckedEventCount === 0) return null;
  return (
    <Notice message={calendarStrings.unchecked(uncheckedEventCount)}>
      <TextButton label={calendarStrings.addAgain} onPress={addAgain.mutate} />
    </Notice>
  );
}

function Buttons({ status: { calendar, problem } }: { status: CalendarStatus }): ReactNode {
  const turnOff = usePhoneChange(({ secrets }) => calendarChoice.write(secrets, 'turnedOff'));
  const decline = usePhoneChange(({ secrets }) => calendarChoice.write(secrets, 'declined'), {
    onSuccess: goBack,
  });
  return (
    <>
      {(!calendar || problem) && <TurnOnCalendar />}
      {calendar && (
        <Button
          label={calendarStrings.turnOff}
          variant="outline"
          isBusy={turnOff.isPending}
          onPress={turnOff.mutate}
        />
      )}
      {problem === 'calendarLeftBehind' && (
        <Button label={calendarStrings.decline} variant="quiet" onPress={decline.mutate} />
      )}
    </>
  );
}

function Invitation(): ReactNode {
  return (
    <View style={styles.lead}>
      <Text role="heading" variant="title">
        {calendarStrings.headline}
      </Text>
      <Text tone="textSecondary">{calendarStrings.intro}</Text>
    </View>
  );
}

export function CalendarScreen(): ReactNode {
  const query = useStored(calendarQuery);
  const { data: nextEvent } = useStored(nextEventQuery);
  return (
    <Screen title={calendarStrings.title} footer={query.data && <Buttons status={query.data} />}>
      <Loaded query={query}>
        {(status) => (
          <>
            {!status.calendar && <Invitation />}
            <StatusNotice status={status} />
            {status.calendar && (
              <Row
                icon={icons.calendar}
                title={status.calendar.title}
                subtitle={status.calendar.account}
                value={status.problem ? undefined : calendarStrings.events(status.eventCount)}
              />
            )}
            {nextEvent !== undefined && <EventPreview next={nextEvent} />}
            {nextEvent && <CalendarFileRow documentId={null} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { gap: space.xs },
});
