import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  documentNoun,
  RouteDocument,
  type TravelDocument,
  TYPE_LABELS,
  useDocuments,
} from '@/features/documents';
import { Button, EmptyState, Loaded, Screen, Seal, SealLanding } from '@/shared/components';
import { icons } from '@/shared/icons';
import { goBack } from '@/shared/navigation';

import { AddNewButtons } from '../components/AddNewButtons';
import { useRenewalFacts } from '../hooks/useRenewalFacts';
import { strings } from '../strings';
import type { RenewalFacts } from '../types';
import { findOffers } from '../utils/offers';

function Renewed({ older, facts }: { older: TravelDocument; facts: RenewalFacts }): ReactNode {
  const offers = findOffers(older, useDocuments(), facts);
  const newerId = older.replacedById ?? offers.find((offer) => offer.older === older)?.newer.id;
  const noun = documentNoun(older);

  return (
    <EmptyState
      art={
        <SealLanding>
          <Seal
            tone="valid"
            size={168}
            top={TYPE_LABELS[older.type]}
            bottom={strings.renewed}
            icon={icons.check}
          />
        </SealLanding>
      }
      title={strings.renewedTitle}
      message={newerId ? strings.alreadyAdded(noun) : strings.addMessage(noun)}
    >
      {newerId ? (
        <Button label={strings.openNew} onPress={() => router.replace(`/document/${newerId}`)} />
      ) : (
        <AddNewButtons older={older} />
      )}
      <Button label={strings.notNow} variant="quiet" onPress={goBack} />
    </EmptyState>
  );
}

/** Follows a finished renewal plan, and leads to the new document. */
export function RenewedScreen(): ReactNode {
  const query = useRenewalFacts();
  return (
    <RouteDocument>
      {(older) => (
        <Screen title="">
          <Loaded query={query}>{(facts) => <Renewed older={older} facts={facts} />}</Loaded>
        </Screen>
      )}
    </RouteDocument>
  );
}
