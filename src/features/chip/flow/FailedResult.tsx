import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';
import { Button, EmptyState, Notice, Screen, Seal } from '@/shared/components';
import { formatInstant } from '@/shared/dates';
import { icons } from '@/shared/icons';

import { useVerifiedAt } from '../hooks/useVerifiedAt';
import { strings } from '../strings';
import type { ReadFailure } from '../types';

interface FailedResultProps {
  document: TravelDocument;
  failure: ReadFailure;
  onRetry(): void;
  onReturnTo(step: 'details' | 'guide'): void;
}

export function FailedResult({
  document,
  failure,
  onRetry,
  onReturnTo,
}: FailedResultProps): ReactNode {
  const verifiedAt = useVerifiedAt(document);
  const isAboutDetails = failure === 'accessDenied' || failure === 'otherPassport';
  const { seal } = strings;

  return (
    <Screen
      title={strings.title}
      footer={
        <>
          <Button label={strings.tryAgain} onPress={onRetry} />
          <Button
            variant="quiet"
            label={isAboutDetails ? strings.checkDetails : strings.showGuide}
            onPress={() => onReturnTo(isAboutDetails ? 'details' : 'guide')}
          />
        </>
      }
    >
      <EmptyState
        art={
          <Seal
            tone="expiring"
            size={132}
            top={seal.chip}
            bottom={seal.notRead}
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
