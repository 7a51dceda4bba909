import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { documentStatus, isActive, type TravelDocument } from '@/features/documents';
import { useIsPro } from '@/features/subscription';
import { useStored, useWrite } from '@/lib/queries';
import { Button, Notice, Screen, TextButton } from '@/shared/components';
import { useAnnouncement, useToday } from '@/shared/hooks';
import { goBack } from '@/shared/navigation';

import { ChecksSection } from '../components/ChecksSection';
import { DifferencesNotice } from '../components/DifferencesNotice';
import { keepRead } from '../services/keepRead';
import { recheckIssuer } from '../services/readFacts';
import { strings } from '../strings';
import type { VerifiedRead } from '../types';
import { ResultHero } from './ResultHero';

interface VerifiedResultProps {
  document: TravelDocument;
  read: VerifiedRead;
}

/** Keeps the read as soon as there is Pro, which may be bought from here. */
export function VerifiedResult({ document, read }: VerifiedResultProps): ReactNode {
  const isPro = useIsPro();
  const today = useToday();
  const { mutate: keep, isIdle, isPending, isSuccess } = useWrite(keepRead);
  useEffect(() => {
    if (isPro) keep(read);
  }, [isPro, keep, read]);

  const rechecked = useStored({
    key: ['recheckedRead', document.id, read.facts.readAt],
    load: ({ database }) => recheckIssuer(database, read),
  });
  const isKeeping = isPending || (isPro && isIdle);
  const isKept = isPro && document.nfcVerifiedAt === read.facts.readAt;
  const keptPhotoPath = isPro ? document.chipPhotoPath : null;
  const mayHaveCard = isKept && isActive(documentStatus(document.expiryDate, today));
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
          <Button label={strings.done} isBusy={isKeeping} onPress={goBack} />
        </>
      }
    >
      <ResultHero facts={read.facts} portrait={read.portrait} keptPhotoPath={keptPhotoPath} isNew />
      {!isKept && !isKeeping && !isSuccess && (
        <Notice
          title={strings.notKeptTitle}
          message={isPro ? strings.notKept : strings.notKeptOnFree}
        >
          <TextButton label={strings.keep} onPress={() => keep(read)} />
        </Notice>
      )}
      {!read.portrait && keptPhotoPath !== null && (
        <Notice message={isSuccess && !isKept ? strings.earlierRead : strings.earlierPhoto} />
      )}
      <DifferencesNotice document={document} holder={read.facts.holder} />
      <ChecksSection facts={rechecked.data ?? read.facts} />
    </Screen>
  );
}
