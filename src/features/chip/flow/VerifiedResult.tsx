import { toBase64 } from '@exodus/bytes/base64.js';
import type { UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { documentStatus, isActive, type TravelDocument } from '@/features/documents';
import { useIsPro } from '@/features/subscription';
import { useStored } from '@/lib/queries';
import { Button, Notice, PrivateImage, Screen, TextButton } from '@/shared/components';
import { useAnnouncement, useToday } from '@/shared/hooks';
import { goBack } from '@/shared/navigation';

import { ChecksSection } from '../components/ChecksSection';
import { recheckIssuer } from '../services/readFacts';
import { strings } from '../strings';
import type { VerifiedRead } from '../types';
import { CorrectionsOffer } from './CorrectionsOffer';
import { PHOTO_SIZE, ResultHero } from './ResultHero';

interface VerifiedResultProps {
  document: TravelDocument;
  read: VerifiedRead;
  keep: UseMutationResult<void, Error, VerifiedRead>;
}

/** A read that was not kept, on Free or on a full disk, can still be kept from here. */
export function VerifiedResult({ document, read, keep }: VerifiedResultProps): ReactNode {
  const isPro = useIsPro();
  const today = useToday();
  const photo = useMemo(() => read.portrait && toBase64(read.portrait), [read]);
  const rechecked = useStored({
    key: ['recheckedRead', document.id, read.facts.readAt],
    load: ({ database }) => recheckIssuer(database, read),
  });
  const mayHaveCard = keep.isSuccess && isActive(documentStatus(document.expiryDate, today));
  useAnnouncement(strings.verified);

  return (
    <Screen
      title={strings.title}
      footer={
        <>
          {mayHaveCard && (
            <Button
              variant="outline"
              label={strings.toCard}
              onPress={() => router.dismissTo(`/document/${document.id}/card`)}
            />
          )}
          <Button label={strings.done} isBusy={keep.isPending} onPress={goBack} />
        </>
      }
    >
      <ResultHero
        facts={read.facts}
        photo={
          photo && <PrivateImage base64={photo} label={strings.chipPhoto} style={PHOTO_SIZE} />
        }
        isNew
      />
      {(keep.isIdle || keep.isError) && (
        <Notice
          title={strings.notKeptTitle}
          message={isPro ? strings.notKept : strings.notKeptOnFree}
        >
          <TextButton label={strings.keep} onPress={() => keep.mutate(read)} />
        </Notice>
      )}
      <CorrectionsOffer document={document} corrections={read.corrections} />
      <ChecksSection facts={rechecked.data ?? read.facts} />
    </Screen>
  );
}
