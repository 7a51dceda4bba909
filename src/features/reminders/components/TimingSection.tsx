import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPaywall, ProBadge, useIsPro } from '@/features/subscription';
import { useWrite } from '@/lib/queries';
import { countOf } from '@/lib/text';
import { Chip, ChipGroup, Row, Section, Sheet, Text, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { MAX_OFFSETS } from '../schema';
import { changeOffsets, type OffsetsChange } from '../services/timingStorage';
import { strings } from '../strings';
import type { Timing } from '../types';
import { TypedOffsetForm } from './TypedOffsetForm';
import { offsetsFor } from '../utils/offsets';

const PRESET_DAYS = [365, 270, 180, 90, 60, 30, 14, 7, 1];

interface TimingSectionProps {
  timing: Timing;
  /** Null for the global timing. */
  documentId: string | null;
}

function describeScope(documentId: string | null, isCustom: boolean): string {
  if (documentId === null) return strings.scopes.global;
  return isCustom ? strings.scopes.own : strings.scopes.inherited;
}

/** Each change is saved as it is made. */
function OffsetsEditor({ timing, documentId }: TimingSectionProps): ReactNode {
  const [isTyping, setIsTyping] = useState(false);
  const { mutate: apply } = useWrite((services, change: OffsetsChange) =>
    changeOffsets(services, documentId, change),
  );
  const offsetsDays = offsetsFor(timing, documentId);
  const choices = [...new Set([...PRESET_DAYS, ...offsetsDays])].sort((a, b) => b - a);
  const isCustom = Boolean(documentId === null ? timing.global : timing.overrides[documentId]);

  function toggle(days: number): void {
    apply((offsets) =>
      offsets.includes(days) ? offsets.filter((other) => other !== days) : [...offsets, days],
    );
  }

  return (
    <>
      <Text variant="label" tone="textSecondary" style={styles.scope}>
        {describeScope(documentId, isCustom)} {strings.chooseUpTo(MAX_OFFSETS)}
      </Text>
      <ChipGroup>
        {choices.map((days) => (
          <Chip
            key={days}
            label={countOf(days, 'day')}
            isSelected={offsetsDays.includes(days)}
            onPress={() => toggle(days)}
          />
        ))}
      </ChipGroup>
      <View style={styles.actions}>
        <TextButton icon={icons.plus} label={strings.other} onPress={() => setIsTyping(true)} />
        {isCustom && <TextButton label={strings.useDefault} onPress={() => apply(() => null)} />}
        {documentId !== null && offsetsDays.length > 0 && (
          <TextButton label={strings.mute} onPress={() => apply(() => [])} />
        )}
      </View>
      {isTyping && (
        <Sheet title={strings.newReminder} onClose={() => setIsTyping(false)}>
          <TypedOffsetForm documentId={documentId} onAdded={() => setIsTyping(false)} />
        </Sheet>
      )}
    </>
  );
}

function FreeSchedule({ offsetsDays }: { offsetsDays: number[] }): ReactNode {
  return (
    <>
      <Text variant="label" tone="textSecondary">
        {strings.schedule(offsetsDays)}
      </Text>
      <Row
        icon={icons.sliders}
        title={strings.chooseTiming}
        trailing={<ProBadge />}
        onPress={() => openPaywall('reminderTiming')}
      />
    </>
  );
}

export function TimingSection({ timing, documentId }: TimingSectionProps): ReactNode {
  const isPro = useIsPro();
  return (
    <Section label={strings.timing}>
      {isPro ? (
        <OffsetsEditor timing={timing} documentId={documentId} />
      ) : (
        <FreeSchedule offsetsDays={offsetsFor(timing, documentId)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  scope: { marginBottom: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
});
