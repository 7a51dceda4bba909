import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  type DocumentInput,
  startReview,
  type TravelDocument,
  TYPE_NOUNS,
  useHasRoomForDocument,
} from '@/features/documents';
import { selectProfile, useCurrentProfile } from '@/features/profiles';
import { openPaywall } from '@/features/subscription';
import { Button } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';

/** What a renewal seldom changes. */
function lastingDetails(older: TravelDocument): Partial<DocumentInput> {
  const { profileId, surname, givenNames, nationality, birthDate, sex } = older;
  const { type, issuingCountry, visaCategory, isSchengen } = older;
  const holder = { profileId, surname, givenNames, nationality, birthDate, sex };
  return { ...holder, type, issuingCountry, visaCategory, isSchengen };
}

export function AddNewButtons({ older }: { older: TravelDocument }): ReactNode {
  const hasRoom = useHasRoomForDocument();
  const current = useCurrentProfile();

  function scan(): void {
    if (!hasRoom) return openPaywall('documents');
    // Review puts a scan in the current profile.
    if (current.id !== older.profileId) selectProfile(older.profileId);
    router.replace(older.type === 'passport' || older.type === 'visa' ? '/scan' : '/smart-fill');
  }

  function typeIn(): void {
    if (!hasRoom) return openPaywall('documents');
    startReview({ values: lastingDetails(older) }, 'replace');
  }

  return (
    <>
      <Button label={strings.scan(TYPE_NOUNS[older.type])} icon={icons.scan} onPress={scan} />
      <Button label={strings.typeIn} variant="outline" onPress={typeIn} />
    </>
  );
}
