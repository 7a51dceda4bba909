import type { ReactNode } from 'react';

import { useAction, usePhoneChange } from '@/lib/queries';
import { Button, confirm, Row, Section, Sheet, showToast } from '@/shared/components';
import { icons } from '@/shared/icons';
import { goBack } from '@/shared/navigation';

import { calendarStrings } from '../calendarStrings';
import { turnCalendarOn } from '../services/calendarSettings';
import { offerCalendars } from '../services/offerCalendars';
import { shareCalendar } from '../services/shareCalendar';

async function suggest(question: Parameters<typeof confirm>[0], onYes: () => void): Promise<void> {
  if (await confirm(question)) onYes();
}

/** The user's consent. It asks for access, and for a calendar where there is a choice. */
export function TurnOnCalendar(): ReactNode {
  const openSettings = useAction(({ system }) => system.openSettings());
  const shareFile = useAction(shareCalendar);
  const turnOn = usePhoneChange(turnCalendarOn, {
    onSuccess(_, { title }) {
      showToast(calendarStrings.turnedOn(title));
      goBack();
    },
  });
  const offer = usePhoneChange(offerCalendars, {
    onSuccess(offers) {
      if (offers === null) suggest(calendarStrings.refused, openSettings.mutate);
      else if (offers.length === 0)
        suggest(calendarStrings.noneSynced, () => shareFile.mutate(null));
      else if (offers[0].isOwn) turnOn.mutate(offers[0]);
    },
  });
  const offers = offer.data;

  return (
    <>
      <Button
        label={calendarStrings.turnOn}
        isBusy={offer.isPending || turnOn.isPending}
        onPress={offer.mutate}
      />
      {offers?.at(0)?.isOwn === false && !turnOn.isSuccess && (
        <Sheet title={calendarStrings.choose} onClose={offer.reset}>
          <Section note={calendarStrings.chooseNote}>
            {offers.map((calendar) => (
              <Row
                key={`${calendar.account} ${calendar.title}`}
                icon={icons.calendar}
                title={calendar.title}
                subtitle={calendar.account}
                value={calendar.wasUsed ? calendarStrings.usedBefore : undefined}
                disabled={turnOn.isPending}
                onPress={() => turnOn.mutate(calendar)}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}
