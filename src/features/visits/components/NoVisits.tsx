import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addMonths } from '@/lib/dates';
import { Button, EmptyState } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { useAddDocument } from '../hooks/useAddDocument';
import { DatedSeal } from '../stamps/DatedSeal';
import { drawingFor } from '../stamps/scenes';
import { strings } from '../strings';

const ART = [
  { ...strings.art.past, tone: 'expiring', country: 'EGY', months: -4, left: 0, down: 84 },
  { ...strings.art.current, tone: 'valid', country: 'FRA', months: 0, left: 76, down: 0 },
  { ...strings.art.planned, tone: 'planned', country: 'JPN', months: 5, left: 144, down: 94 },
] as const;

function ThreeStamps(): ReactNode {
  const today = useToday();
  return (
    <View style={styles.art}>
      {ART.map(({ country, months, left, down, ...seal }) => (
        <View key={country} style={[styles.seal, { left, top: down }]}>
          <DatedSeal
            {...seal}
            date={addMonths(today, months)}
            drawing={drawingFor(country, today)}
            size={112}
          />
        </View>
      ))}
    </View>
  );
}

export function NoVisits(): ReactNode {
  return (
    <EmptyState
      art={<ThreeStamps />}
      title={strings.emptyTitle}
      message={strings.noVisitsMessage}
    />
  );
}

export function NoPassport(): ReactNode {
  const addDocument = useAddDocument();
  return (
    <EmptyState
      art={<ThreeStamps />}
      title={strings.emptyTitle}
      message={strings.noPassportMessage}
    >
      <Button label={strings.addPassport} onPress={() => addDocument({ type: 'passport' })} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  art: { width: 256, height: 206 },
  seal: { position: 'absolute' },
});
