import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, Section, Text } from '@/shared/components';
import { space } from '@/shared/theme';

import { ProtectionSeal } from '../components/ProtectionSeal';
import { SafeguardRow } from '../components/SafeguardRow';
import { type Safeguard, useSafeguards } from '../hooks/useSafeguards';
import { strings } from '../strings';

function Group({ label, safeguards }: { label: string; safeguards: Safeguard[] }): ReactNode {
  if (safeguards.length === 0) return null;
  return (
    <Section label={label}>
      {safeguards.map((safeguard) => (
        <SafeguardRow key={safeguard.title} safeguard={safeguard} />
      ))}
    </Section>
  );
}

function Overview({ safeguards }: { safeguards: Safeguard[] }): ReactNode {
  const inPlace = safeguards.filter(({ isInPlace }) => isInPlace);
  const missing = safeguards.filter(({ isInPlace }) => !isInPlace);
  const isComplete = missing.length === 0;

  return (
    <>
      <View style={styles.lead}>
        <View style={styles.words}>
          <Text role="heading" variant="figure">
            {strings.count(inPlace.length, safeguards.length)}
          </Text>
          <Text variant="label" tone="textSecondary">
            {strings.summary(isComplete)}
          </Text>
        </View>
        <ProtectionSeal isComplete={isComplete} size={88} />
      </View>
      <Group label={strings.notInPlace} safeguards={missing} />
      <Group label={strings.inPlace} safeguards={inPlace} />
    </>
  );
}

export function ProtectionScreen(): ReactNode {
  const safeguards = useSafeguards()?.all;
  return (
    <Screen title={strings.title}>{safeguards && <Overview safeguards={safeguards} />}</Screen>
  );
}

const styles = StyleSheet.create({
  lead: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
});
