import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { startReview, useHasRoomForDocument } from '@/features/documents';
import { openPaywall } from '@/features/subscription';
import { Button } from '@/shared/components';

import { strings } from '../strings';

export function AddVisaButtons(): ReactNode {
  const hasRoom = useHasRoomForDocument();

  function withinCap(open: () => void): () => void {
    return hasRoom ? open : () => openPaywall('documents');
  }

  return (
    <>
      <Button
        label={strings.addVisa}
        onPress={withinCap(() => startReview({ values: { type: 'visa' } }))}
      />
      <Button
        variant="outline"
        label={strings.addVisaFree}
        onPress={withinCap(() => router.push('/visit/visa-free'))}
      />
    </>
  );
}
