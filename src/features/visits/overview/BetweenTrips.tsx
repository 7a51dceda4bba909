import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countryName } from '@/lib/countries';
import { addDays, formatSpan, type IsoDate } from '@/lib/dates';
import { countOf } from '@/lib/text';
import { Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { size } from '@/shared/theme';

import { Headline } from '../components/Headline';
import { stayStrings, strings } from '../strings';
import type { Visit } from '../types';
import { describeVisit, formatVisitDates } from '../utils/labels';
import { visitLength } from '../utils/visitDates';

interface Words {
  figure: string;
  detail: string;
}

function aboutNext(next: Visit, today: IsoDate): Words {
  const when =
    next.entryDate === addDays(today, 1)
      ? stayStrings.tomorrow
      : stayStrings.inTime(formatSpan(today, next.entryDate));
  return {
    figure: `${countryName(next.country)} ${when}`,
    detail: `${formatVisitDates(next)} · ${countOf(visitLength(next, today), 'day')}`,
  };
}

function aboutPast(visits: Visit[]): Words {
  return {
    figure: strings.countriesSoFar(new Set(visits.map(({ country }) => country)).size),
    detail: stayStrings.lastTrip(describeVisit(visits[visits.length - 1])),
  };
}

/** The headline while no visit is under way: the next trip, or else those so far. */
export function BetweenTrips({ visits }: { visits: Visit[] }): ReactNode {
  const today = useToday();
  const next = visits.find(({ entryDate }) => entryDate > today);
  if (visits.length === 0) return null;

  return (
    <Headline {...(next ? aboutNext(next, today) : aboutPast(visits))}>
      <View style={styles.line}>
        <Text strong tone={next ? 'planned' : 'textQuiet'}>
          {next ? stayStrings.nextTrip : stayStrings.notTravelling}
        </Text>
      </View>
    </Headline>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: size.touch, justifyContent: 'center' },
});
