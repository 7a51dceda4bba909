import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { daysBetween, type IsoDate } from '@/lib/dates';
import { useToday } from '@/shared/hooks';
import { space } from '@/shared/theme';

import type { Place, Traveller } from '../types';
import { CurrentStayAnswer } from './CurrentStayAnswer';
import { NextStayAnswer } from './NextStayAnswer';
import { StayFigures } from './StayFigures';
import { currentStay } from '../utils/currentStay';
import { lastDayFrom, likeliestEntry } from '../utils/nextStay';
import { placeOf } from '../utils/places';
import type { DayCount } from '../utils/stayAllowance';
import { stayUsage } from '../utils/stayUsage';

interface PlaceAnswerProps {
  traveller: Traveller;
  place: Place;
  count: DayCount | null;
}

/** The day to leave by during a stay, and with Pro the length of the next one. Then the count. */
export function PlaceAnswer({ traveller, place, count }: PlaceAnswerProps): ReactNode {
  const today = useToday();
  const [pickedDate, setPickedDate] = useState<IsoDate | null>(null);

  function withFigures(answer: ReactNode, daysLeft: number | null): ReactNode {
    const usage = count && stayUsage(count.limit, count.counted, today);
    return (
      <View style={styles.answer}>
        {answer}
        {usage && (
          <StayFigures
            usage={usage}
            maxDays={count.limit.maxDays}
            remaining={Math.max(0, daysLeft ?? usage.remaining)}
          />
        )}
      </View>
    );
  }

  const stay = currentStay(traveller, today);
  if (stay && placeOf(stay.visit.country) === place) {
    return withFigures(
      <CurrentStayAnswer traveller={traveller} stay={stay} />,
      stay.leaveBy && daysBetween(today, stay.leaveBy.date),
    );
  }
  if (!traveller.isPro) return null;

  const entryDate =
    pickedDate && pickedDate >= today ? pickedDate : likeliestEntry(traveller, place, today);
  const lastDay = lastDayFrom(traveller, place, entryDate, today);
  return withFigures(
    <NextStayAnswer entryDate={entryDate} lastDay={lastDay} onPickEntry={setPickedDate} />,
    typeof lastDay === 'string' ? null : daysBetween(entryDate, lastDay.date) + 1,
  );
}

const styles = StyleSheet.create({
  answer: { gap: space.md },
});
