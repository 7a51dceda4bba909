import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TravelDocument } from '@/features/documents';
import { formatDate, type IsoDate } from '@/lib/dates';
import { countOf } from '@/lib/text';
import { Seal, Tappable, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { useColors } from '@/shared/theme';

import { CrossingMarks } from '../ees/EraMark';
import { eesStrings, strings } from '../strings';
import type { Visit } from '../types';
import { DatedSeal } from './DatedSeal';
import { EES_STAMP_ID, FreshInk } from './FreshInk';
import { FINGERPRINT } from './scenes';
import { isNoteOnSeal, VisitSeal } from './VisitSeal';
import { crossingsOf } from '../utils/ees';
import { formatVisitDates, shortVisitDates } from '../utils/labels';
import { isShortStaySchengen } from '../utils/visas';
import { visitLength, visitState } from '../utils/visitDates';

interface VisitStampProps {
  visit: Visit;
  visa: TravelDocument;
  size: number;
  isOverLimit: boolean;
}

export function VisitStamp(props: VisitStampProps): ReactNode {
  const { visit, visa, isOverLimit } = props;
  const today = useToday();
  const state = visitState(visit, today);
  const length = countOf(visitLength(visit, today), 'day');
  const crossings = isShortStaySchengen(visa) ? crossingsOf(visit, today) : [];
  const spoken = [
    strings.states[state],
    formatVisitDates(visit),
    length,
    visit.note,
    isOverLimit && strings.overLimit,
    ...crossings.map(
      ({ direction, era }) => `${eesStrings.directions[direction]}: ${eesStrings.eras[era]}`,
    ),
  ];

  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => router.push(`/visit/${visit.id}`)}
      style={styles.stamp}
    >
      <FreshInk id={visit.id}>
        <VisitSeal {...props} />
      </FreshInk>
      <View style={styles.caption}>
        <Text variant="caption" tone="textSecondary" centered>
          {shortVisitDates(visit)}
        </Text>
        {state === 'planned' && (
          <Text variant="caption" tone="textQuiet" centered>
            {length}
          </Text>
        )}
        {visit.note !== '' && !isNoteOnSeal(visit.note) && (
          <Text variant="caption" tone="textQuiet" centered numberOfLines={2}>
            {visit.note}
          </Text>
        )}
        {crossings.length > 0 && <CrossingMarks crossings={crossings} />}
      </View>
    </Tappable>
  );
}

export function EesStamp({ date, size }: { date: IsoDate; size: number }): ReactNode {
  const { top, bottom, caption } = eesStrings.seal;
  return (
    <View
      accessible
      role="img"
      aria-label={`${eesStrings.date}, ${formatDate(date)}`}
      style={styles.stamp}
    >
      <FreshInk id={EES_STAMP_ID}>
        <DatedSeal
          date={date}
          drawing={FINGERPRINT}
          tone="verified"
          size={size}
          top={top}
          bottom={bottom}
          isTinted
        />
      </FreshInk>
      <Text variant="caption" tone="verified" centered>
        {caption}
      </Text>
    </View>
  );
}

/** Fills out the last row of a page. */
export function EmptyPlace({ size }: { size: number }): ReactNode {
  const { divider } = useColors();
  return (
    <View style={styles.stamp}>
      <Seal tone="outline" color={divider} size={size} icon={icons.suitcase} />
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: 'center', gap: 6 },
  caption: { alignSelf: 'stretch', paddingHorizontal: 2 },
});
