import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Screen, Seal, Section, Text } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { PurchaseButtons } from '../components/PurchaseButtons';
import { useIsPro } from '../hooks/useIsPro';
import { strings } from '../strings';

const BENEFITS = [
  { icon: icons.passport, title: strings.benefits.documents },
  { icon: icons.person, title: strings.benefits.profiles },
  { icon: icons.bell, title: strings.benefits.reminders },
  { icon: icons.stamp, title: strings.benefits.stays },
  { icon: icons.chip, title: strings.benefits.chip },
  { icon: icons.link, title: strings.benefits.sharing },
  { icon: icons.checklist, title: strings.benefits.plans },
];
const REASONS = new Map(Object.entries(strings.reasons));
const WAYS_TO_MAKE_ROOM = new Map(Object.entries(strings.waysToMakeRoom));

export function PaywallScreen(): ReactNode {
  const { reason = '' } = useLocalSearchParams<{ reason?: string }>();
  const isPro = useIsPro();

  return (
    <Screen title="" footer={!isPro && <PurchaseButtons />}>
      <View style={styles.lead}>
        <View style={styles.heading}>
          <Text role="heading" variant="title" style={styles.title}>
            {strings.title}
          </Text>
          <Seal
            tone="verified"
            size={76}
            top="Stampfold"
            bottom={strings.pro}
            icon={icons.star}
            tilt={7}
          />
        </View>
        <Text tone="textSecondary">
          {isPro ? strings.thanks : (REASONS.get(reason) ?? strings.pitch)}
        </Text>
        {!isPro && WAYS_TO_MAKE_ROOM.has(reason) && (
          <Text variant="caption" tone="textQuiet">
            {WAYS_TO_MAKE_ROOM.get(reason)}
          </Text>
        )}
      </View>
      <Section note={strings.promise}>
        {BENEFITS.map((benefit) => (
          <Row key={benefit.title} {...benefit} />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
