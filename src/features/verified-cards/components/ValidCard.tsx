import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ChecksSection } from '@/features/chip';
import { formatInstant } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import {
  Button,
  IconButton,
  Notice,
  Row,
  Screen,
  Section,
  showToast,
  SwitchRow,
  TextButton,
} from '@/shared/components';
import { icons } from '@/shared/icons';
import { radius, space } from '@/shared/theme';

import { DeleteCardRow } from './DeleteCardRow';
import { FullScreenCard } from './FullScreenCard';
import { PaperPicker } from './PaperPicker';
import { CardFace } from '../face/CardFace';
import { useCardWidth } from '../hooks/useCardWidth';
import type { Issuing } from '../hooks/useNextStep';
import { choosePaper } from '../services/cardStorage';
import { strings } from '../strings';
import type { OpenCard } from '../types';
import { fingerprintOf } from '../utils/fingerprint';

const EXPAND_ICON = 'M14 4.5h5.5V10M19.5 4.5L14 10M10 19.5H4.5V14M4.5 19.5L10 14';

export function ValidCard({ card, issuing }: { card: OpenCard; issuing: Issuing }): ReactNode {
  const [fullNumber, setFullNumber] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const width = useCardWidth();
  const paperChoice = useWrite(choosePaper);
  const { documentId, facts, issuedAt, mayGain } = card;
  const shows = { photo: true, birthDate: true, fullNumber };

  function issueAgain(): void {
    issuing.mutate(undefined, { onSuccess: () => showToast(strings.issuedAgain) });
  }

  return (
    <Screen
      title={strings.title}
      action={
        <IconButton
          icon={EXPAND_ICON}
          label={strings.fullScreen}
          onPress={() => setIsFullScreen(true)}
        />
      }
      footer={
        <Button
          label={strings.export}
          icon={icons.share}
          onPress={() => router.push(`/document/${documentId}/card-export`)}
        />
      }
    >
      {mayGain && (
        <Notice message={strings.gains[mayGain].message}>
          <TextButton
            label={strings.gains[mayGain].action}
            disabled={issuing.isPending}
            onPress={issueAgain}
          />
        </Notice>
      )}
      {!mayGain && facts.originalChip === 'notTried' && (
        <Notice message={strings.copyCheckNotTried}>
          <TextButton
            label={strings.readChip}
            onPress={() => router.push(`/document/${documentId}/chip`)}
          />
        </Notice>
      )}
      <View style={styles.stage}>
        {/* Not a button to a screen reader, which reads the card's words and has the header's. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.lifted}
          onPress={() => setIsFullScreen(true)}
        >
          <CardFace card={card} shows={shows} width={width} isNew={issuing.data?.id === card.id} />
        </Pressable>
        <PaperPicker
          value={card.paper}
          onChange={(paper) => paperChoice.mutate({ documentId, paper })}
        />
      </View>
      <SwitchRow title={strings.showNumber} value={fullNumber} onChange={setFullNumber} />
      <ChecksSection facts={facts} />
      <Section label={strings.card}>
        <Row
          icon={icons.key}
          title={strings.fingerprint(fingerprintOf(card))}
          subtitle={strings.fingerprintNote}
        />
        <Row
          icon={icons.renew}
          title={strings.issueAgain}
          subtitle={strings.issuedAt(formatInstant(issuedAt))}
          trailing={null}
          disabled={issuing.isPending}
          onPress={issueAgain}
        />
        <DeleteCardRow card={card} />
      </Section>
      {isFullScreen && (
        <FullScreenCard card={card} shows={shows} onClose={() => setIsFullScreen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lifted: { borderRadius: radius.xl, boxShadow: '0 10px 24px -10px rgba(20, 27, 28, 0.4)' },
  stage: { alignItems: 'center', gap: space.md, marginBottom: -space.md },
});
