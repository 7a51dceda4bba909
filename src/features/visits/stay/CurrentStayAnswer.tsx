import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { daysBetween, type IsoDate } from '@/lib/dates';
import { Text, TextButton } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { Headline } from '../components/Headline';
import { LeftTodayButton } from '../components/LeftTodayButton';
import { openVisit } from '../navigation';
import { stayStrings, strings } from '../strings';
import type { Traveller } from '../types';
import { AllowedUntilButton } from './AllowedUntilButton';
import { useWhoFor } from './useWhoFor';
import { type CurrentStay, currentStay } from '../utils/currentStay';
import { formatComingDay } from '../utils/labels';
import { placeInSentence, placeOf, SCHENGEN } from '../utils/places';

interface CurrentStayAnswerProps {
  traveller: Traveller;
  stay: CurrentStay;
}

function whyNoLength({ traveller, stay }: CurrentStayAnswerProps, today: IsoDate): string {
  if (stay.status !== 'visitor') return stayStrings.noLimit[stay.status];
  if (placeOf(stay.visit.country) === SCHENGEN) return stayStrings.schengenUncounted;
  const withPro = traveller.isPro ? stay : currentStay({ ...traveller, isPro: true }, today);
  return withPro?.isLengthKnown ? stayStrings.limitUncounted : stayStrings.lengthUnknown;
}

function answerFor(
  props: CurrentStayAnswerProps,
  today: IsoDate,
): { figure: string; detail: string } {
  const { leaveBy, isLengthKnown } = props.stay;
  const withoutLength = whyNoLength(props, today);
  if (!leaveBy) return { figure: stayStrings.dayOfStay(props.stay.day), detail: withoutLength };

  const daysLeft = daysBetween(today, leaveBy.date);
  const day = formatComingDay(leaveBy.date, today, 'd MMMM');
  if (daysLeft < 0)
    return { figure: stayStrings.daysOver(-daysLeft), detail: stayStrings.lastDayWas(leaveBy) };
  if (leaveBy.kind === 'entryEnd')
    return { figure: stayStrings.visaEnds(day), detail: stayStrings.mayLimitOnlyEntry };
  return {
    figure: daysLeft === 0 ? stayStrings.leaveToday : stayStrings.leaveBy(day),
    detail: isLengthKnown
      ? stayStrings.moreDays(daysLeft, leaveBy.setBy)
      : `${stayStrings.atTheLatest(leaveBy.setBy)} ${withoutLength}`,
  };
}

/** Where someone is, and the one day that matters there. */
export function CurrentStayAnswer(props: CurrentStayAnswerProps): ReactNode {
  const { visit, isOverdue, needsAllowedUntil } = props.stay;
  const whoLeft = useWhoFor(visit, strings.together.left);
  return (
    <View>
      <Headline {...answerFor(props, useToday())} tone={isOverdue ? 'expired' : 'text'}>
        <View style={styles.line}>
          <Text strong tone={isOverdue ? 'expired' : 'valid'} style={styles.place}>
            {stayStrings.inPlace(placeInSentence(visit.country))}
          </Text>
          <LeftTodayButton chooseVisits={whoLeft.ask} />
        </View>
      </Headline>
      {isOverdue && (
        <TextButton
          icon={icons.edit}
          label={stayStrings.changeDates}
          onPress={() => openVisit(visit.id)}
        />
      )}
      {needsAllowedUntil && !isOverdue && <AllowedUntilButton visit={visit} />}
      {whoLeft.sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  place: { flexGrow: 1, flexShrink: 1 },
});
