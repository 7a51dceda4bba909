import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  type DocumentLife,
  identify,
  type TravelDocument,
  useDocument,
  useDocumentLife,
} from '@/features/documents';
import { Notice, Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';

function cautionFor(
  visa: TravelDocument,
  { ending, expiryDate }: DocumentLife,
  passport: TravelDocument | null,
): string | null {
  if (ending) return ending === 'passportEnded' ? strings.onVisa.ended : null;
  if (expiryDate !== visa.expiryDate) return strings.onVisa.endsEarly;
  if (passport?.lostOn) return strings.onVisa.inLost;
  return passport?.replacedById ? strings.onVisa.inOld : null;
}

/** A visa's passport, and what that passport's end means for it. */
export function PassportOfVisa({ visa }: { visa: TravelDocument }): ReactNode {
  const passport = useDocument(visa.passportId);
  const caution = cautionFor(visa, useDocumentLife(visa), passport);

  return (
    <>
      {caution !== null && <Notice tone="expiring" message={caution} />}
      {passport && (
        <Row
          icon={icons.passport}
          title={strings.onVisa.passport}
          subtitle={identify(passport)}
          onPress={() => router.push(`/document/${passport.id}`)}
        />
      )}
    </>
  );
}
