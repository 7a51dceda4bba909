import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { documentStatus, STATUS_LABELS, STATUS_TONES, TYPE_ICONS } from '@/features/documents';
import { countryName } from '@/lib/countries';
import { Badge, Row, Screen, Section } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { strings } from '../strings';
import type { HeldDocument } from '../types';
import { describeExpiry } from '../utils/describeExpiry';
import { heldDocumentName } from '../utils/heldDocuments';

const MOST_CHOICES = 30;

function ChoiceRow({ held }: { held: HeldDocument }): ReactNode {
  const today = useToday();
  const { id, type, issuingCountry, expiryDate } = held.document;
  const status = documentStatus(expiryDate, today);
  return (
    <Row
      icon={TYPE_ICONS[type]}
      title={heldDocumentName(held)}
      subtitle={`${countryName(issuingCountry)}\n${describeExpiry(expiryDate, today).when}`}
      trailing={<Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />}
      onPress={() => router.replace(`/document/${id}`)}
    />
  );
}

export function DocumentChoice({ matches }: { matches: HeldDocument[] }): ReactNode {
  const leftOut = matches.length - MOST_CHOICES;
  return (
    <Screen title={strings.choiceTitle}>
      <Section note={leftOut > 0 ? strings.more(leftOut) : undefined}>
        {matches.slice(0, MOST_CHOICES).map((held) => (
          <ChoiceRow key={held.document.id} held={held} />
        ))}
      </Section>
    </Screen>
  );
}
