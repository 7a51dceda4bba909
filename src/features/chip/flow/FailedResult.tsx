import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';
import { formatInstant } from '@/lib/dates';
import { Button, EmptyState, Notice, Screen, Seal } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { goBack } from '@/shared/navigation';

import { useVerification } from '../hooks/useVerification';
import { strings } from '../strings';
import type { ReadFailure } from '../types';

interface FailedResultProps {
  document: TravelDocument;
  failure: ReadFailure;
  onRetry(): void;
  onReturnTo(step: 'details' | 'guide'): void;
}

const UNPROVED: ReadFailure[] = ['notProved', 'beyondPhone', 'unknownKey'];

export function FailedResult({
  document,
  failure,
  onRetry,
  onReturnTo,
}: FailedResultProps): ReactNode {
  const { verifiedAt } = useVerification(document);
  const isAboutDetails = failure === 'accessDenied' || failure === 'otherPassport';
  const isFinal = failure === 'beyondPhone' || failure === 'unknownKey';
  const { seal } = strings;
  const retry = { label: strings.tryAgain, onPress: onRetry };
  const toDetails = { label: strings.checkDetails, onPress: () => onReturnTo('details') };
  const toGuide = { label: strings.showGuide, onPress: () => onReturnTo('guide') };
  const [main, other] = isAboutDetails ? [toDetails, retry] : [retry, toGuide];
  useAnnouncement(strings.failures[failure].title);

  return (
    <Screen
      title={strings.title}
      footer={
        isFinal ? (
          <Button label={strings.done} onPress={goBack} />
        ) : (
          <>
            <Button {...main} />
            <Button {...other} variant="quiet" />
          </>
        )
      }
    >
      <EmptyState
        art={
          <Seal
            tone="expiring"
            size={132}
            top={seal.chip}
            bottom={UNPROVED.includes(failure) ? seal.notProved : seal.notRead}
            icon={icons.chip}
          />
        }
        {...strings.failures[failure]}
      />
      {verifiedAt !== null && (
        <Notice
          tone="verified"
          icon={icons.shield}
          message={strings.stillVerified(formatInstant(verifiedAt))}
        />
      )}
    </Screen>
  );
}
