import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  documentStatus,
  STATUS_LABELS,
  STATUS_TONES,
  TYPE_ICONS,
  TYPE_LABELS,
} from '@/features/documents';
import { countryName } from '@/lib/countries';
import { Button, Screen, Seal, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { space } from '@/shared/theme';

import { strings } from '../strings';
import type { HeldDocument } from '../types';
import { describeExpiry } from '../utils/describeExpiry';
import { heldDocumentName } from '../utils/heldDocuments';

export function ExpiryAnswer({ held }: { held: HeldDocument }): ReactNode {
  const today = useToday();
  const { id, type, issuingCountry, expiryDate } = held.document;
  const status = documentStatus(expiryDate, today);
  const tone = STATUS_TONES[status];
  const { timeLeft, when } = describeExpiry(expiryDate, today);

  return (
    <Screen
      title={strings.answerTitle}
      footer={<Button label={strings.open} onPress={() => router.replace(`/document/${id}`)} />}
    >
      <View style={styles.answer}>
        <Seal
          tone={tone}
          size={148}
          top={TYPE_LABELS[type]}
          bottom={STATUS_LABELS[status]}
          icon={TYPE_ICONS[type]}
          label={STATUS_LABELS[status]}
        />
        <View style={styles.lines}>
          <Text role="heading" variant="heading" centered>
            {heldDocumentName(held)}
          </Text>
          <Text variant="label" tone="textSecondary" centered>
            {countryName(issuingCountry)}
          </Text>
        </View>
        <View style={styles.lines}>
          <Text variant="figure" tone={status === 'valid' ? 'text' : tone} centered>
            {timeLeft}
          </Text>
          <Text tone="textSecondary" centered>
            {when}
          </Text>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
  lines: { alignSelf: 'stretch', gap: 2 },
});
