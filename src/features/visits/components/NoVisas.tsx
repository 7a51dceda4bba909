import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { addMonths } from '@/lib/dates';
import { EmptyState } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { size } from '@/shared/theme';

import { DatedSeal } from '../stamps/DatedSeal';
import { sceneFor } from '../stamps/scenes';
import { strings } from '../strings';
import { AddVisaButtons } from './AddVisaButtons';

const ART = [
  { ...strings.art.past, tone: 'expiring', months: -4, place: { left: 0, top: 84 } },
  { ...strings.art.current, tone: 'valid', months: 0, place: { left: 76, top: 0 } },
  { ...strings.art.planned, tone: 'planned', months: 5, place: { left: 144, top: 94 } },
] as const;

function ThreeStamps(): ReactNode {
  const today = useToday();
  return (
    <View style={styles.art}>
      {ART.map(({ months, place, ...seal }) => {
        const date = addMonths(today, months);
        return (
          <View key={months} style={[styles.seal, place]}>
            <DatedSeal {...seal} date={date} drawing={sceneFor(date).drawing} size={112} />
          </View>
        );
      })}
    </View>
  );
}

export function NoVisas(): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState art={<ThreeStamps />} title={strings.noVisaTitle} message={strings.noVisaMessage}>
        <AddVisaButtons />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: size.gutter },
  art: { width: 256, height: 206 },
  seal: { position: 'absolute' },
});
