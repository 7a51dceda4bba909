import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { TravelDocument } from '@/features/documents';
import { Chip, IconButton, Sheet, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { size, space } from '@/shared/theme';

import { chooseVisa } from '../hooks/useVisaChoice';
import { strings } from '../strings';
import { AddVisaButtons } from './AddVisaButtons';
import { visaLabels } from '../utils/labels';

// Enough of the chip before the chosen one to show that it is there.
const LEAD_IN = 120;

interface VisaStripProps {
  visas: TravelDocument[];
  shown: TravelDocument;
}

/** It scrolls to the visa that is shown, which another screen may have chosen. */
export function VisaStrip({ visas, shown }: VisaStripProps): ReactNode {
  const labels = visaLabels(visas, useToday());
  const strip = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<string, number>>>({});
  const [isAdding, setIsAdding] = useState(false);

  const shownOffset = offsets[shown.id] ?? 0;
  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, shownOffset - LEAD_IN) });
  }, [shownOffset]);

  function noteOffset(id: string, offset: number): void {
    setOffsets((known) => ({ ...known, [id]: offset }));
  }

  return (
    <View>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {visas.map((visa, index) => (
          <View key={visa.id} onLayout={(event) => noteOffset(visa.id, event.nativeEvent.layout.x)}>
            <Chip
              role="radio"
              label={labels[index]}
              isSelected={visa.id === shown.id}
              onPress={() => chooseVisa(visa)}
            />
          </View>
        ))}
        <IconButton
          icon={icons.plus}
          label={strings.addVisaOrStay}
          tone="textQuiet"
          size={18}
          onPress={() => setIsAdding(true)}
        />
      </ScrollView>
      {isAdding && (
        <Sheet title={strings.addPlaceTitle} onClose={() => setIsAdding(false)}>
          <Text tone="textSecondary">{strings.noVisaMessage}</Text>
          <AddVisaButtons />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: size.gutter, paddingVertical: space.xs },
});
