import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  type DocumentInput,
  documentNoun,
  startReview,
  type TravelDocument,
  useHasRoomForDocument,
} from '@/features/documents';
import { selectProfile, useCurrentProfile } from '@/features/profiles';
import { openPaywall } from '@/features/subscription';
import { Button, Notice } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';

/** What a renewal seldom changes. */
function lastingDetails(older: TravelDocument): Partial<DocumentInput> {
  const { holderId, profileId, surname, givenNames, nationality, birthDate, sex } = older;
  const { type, title, issuingCountry, visaCategory, visaKind, isSchengen, isElectronic } = older;
  const holder = { holderId, profileId, surname, givenNames, nationality, birthDate, sex };
  const visa = { visaCategory, visaKind, isSchengen, isElectronic };
  return { ...holder, ...visa, type, title, issuingCountry };
}

export function AddNewButtons({ older }: { older: TravelDocument }): ReactNode {
  const hasRoom = useHasRoomForDocument();
  const hasRoomWithoutOlder = useHasRoomForDocument({ leaving: 1 });
  const current = useCurrentProfile();
  const noun = documentNoun(older);
  const scanner = older.type === 'passport' || older.type === 'visa' ? '/scan' : '/smart-fill';
  const mayComeAsPdf = older.type === 'visa' || older.type === 'other';

  function readFrom(pathname: '/scan' | '/smart-fill' | '/import-pdf'): void {
    if (!hasRoomWithoutOlder) return openPaywall('documents');
    // Review puts a scan in the current profile.
    if (current.id !== older.profileId) selectProfile(older.profileId);
    router.replace({ pathname, params: { renews: older.id } });
  }

  function typeIn(): void {
    if (!hasRoomWithoutOlder) return openPaywall('documents');
    startReview({ values: lastingDetails(older) }, 'replace');
  }

  return (
    <>
      {!hasRoom && hasRoomWithoutOlder && <Notice message={strings.walletFull(noun)} />}
      <Button label={strings.scan(noun)} icon={icons.scan} onPress={() => readFrom(scanner)} />
      {mayComeAsPdf && (
        <Button
          label={strings.importPdf}
          variant="outline"
          onPress={() => readFrom('/import-pdf')}
        />
      )}
      <Button label={strings.typeIn} variant="outline" onPress={typeIn} />
    </>
  );
}
