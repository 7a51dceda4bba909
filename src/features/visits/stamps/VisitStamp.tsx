import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countOf, keepNumbersWithWords } from '@/lib/text';
import { Tappable, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { openVisit } from '../navigation';
import { strings } from '../strings';
import type { Visit } from '../types';
import { FreshInk } from './FreshInk';
import { VisitSeal } from './VisitSeal';
import { describeVisit, shortVisitDates } from '../utils/labels';
import { visitLength, visitState } from '../utils/visitDates';

interface VisitStampProps {
  visit: Visit;
  size: number;
  isOverLimit: boolean;
}

export function VisitStamp(props: VisitStampProps): ReactNode {
  const { visit, isOverLimit } = props;
  const today = useToday();
  const spoken = [
    strings.states[visitState(visit, today)],
    describeVisit(visit),
    countOf(visitLength(visit, today), 'day'),
    visit.note,
    isOverLimit && strings.overLimit,
  ];

  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => openVisit(visit.id)}
      style={styles.stamp}
    >
      <FreshInk id={visit.id}>
        <VisitSeal {...props} />
      </FreshInk>
      <View style={styles.caption}>
        <Text variant="caption" tone="textSecondary" centered>
          {keepNumbersWithWords(shortVisitDates(visit))}
        </Text>
        {visit.note !== '' && (
          <Text variant="caption" tone="textQuiet" centered numberOfLines={2}>
            {visit.note}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: 'center', gap: 6 },
  caption: { alignSelf: 'stretch', paddingHorizontal: 2 },
});
