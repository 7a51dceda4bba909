import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/features/chip';
import type { TravelDocument } from '@/features/documents';
import { Button, Notice, Screen, Section } from '@/shared/components';

import { CardFace } from '../face/CardFace';
import { type Issuing, useNextStep } from '../hooks/useNextStep';
import { strings } from '../strings';
import type { OpenCard, VoidReason } from '../types';
import { DeleteCardRow } from './DeleteCardRow';

const CARD_WIDTH = 260;
const BARE = { photo: false, birthDate: false, fullNumber: false };

interface VoidCardProps {
  document: TravelDocument;
  card: OpenCard;
  reason: VoidReason;
  issuing: Issuing;
}

export function VoidCard({ document, card, reason, issuing }: VoidCardProps): ReactNode {
  const nextStep = useNextStep(document, issuing, strings.issueAgain);
  return (
    <Screen title={strings.title} footer={nextStep && <Button {...nextStep} />}>
      <Notice tone="expired" title={strings.voidTitle} message={strings.voidReasons[reason]} />
      <View style={styles.card}>
        <CardFace card={card} shows={BARE} width={CARD_WIDTH} />
      </View>
      <Section>
        {/* The kept files may be what is damaged, and only a new read mends that. */}
        {reason === 'hashDiffers' && <ChipRow document={document} />}
        <DeleteCardRow card={card} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center' },
});
