import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { holderName, type TravelDocument } from '@/features/documents';
import { countOf } from '@/lib/text';
import { Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { space } from '@/shared/theme';

import { type VisitFields, visitSchema } from '../schema';
import { VisitSeal } from '../stamps/VisitSeal';
import { strings } from '../strings';
import { placeOf } from '../utils/labels';
import { visitLength, visitState } from '../utils/visitDates';

/** The stamp that the visit will get, drawn as it is filled in. */
export function DraftStamp({
  draft,
  visa,
}: {
  draft: VisitFields;
  visa: TravelDocument;
}): ReactNode {
  const today = useToday();
  const isComplete = visitSchema(today).safeParse(draft).success;
  const shown = isComplete ? draft : { ...draft, exitDate: draft.entryDate };
  return (
    <View style={styles.top}>
      <VisitSeal visit={shown} visa={visa} size={120} />
      <View style={styles.words}>
        <Text variant="title" tabular>
          {isComplete
            ? countOf(visitLength(draft, today), 'day')
            : strings.states[visitState(shown, today)]}
        </Text>
        <Text tone="textSecondary">{placeOf(visa)}</Text>
        <Text variant="caption" tone="textQuiet" numberOfLines={2}>
          {holderName(visa)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: 2 },
});
