import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useIsPro } from '@/features/subscription';
import { type StoredQuery, useStored, useWrite } from '@/lib/queries';
import { Banner, Button, CheckRow, Sheet, Text } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useHolders } from '../hooks/useHolders';
import { giveOwnProfiles, wasOfferAnswered } from '../services/ownProfiles';
import { strings } from '../strings';
import type { Holder } from '../types';
import { sharingAProfile } from '../utils/holderNames';
import { holderRow } from '../utils/holderRow';

const answeredQuery: StoredQuery<boolean> = {
  key: ['ownProfilesOfferAnswered'],
  load: ({ database }) => wasOfferAnswered.read(database),
};

function OwnProfilesSheet({ holders, onClose }: { holders: Holder[]; onClose(): void }): ReactNode {
  // Whoever came first in a profile is likely its owner.
  const [stayingIds, setStayingIds] = useState(() =>
    holders.map((holder) => holders.find(({ profileId }) => profileId === holder.profileId)?.id),
  );
  const moving = holders.filter(({ id }) => !stayingIds.includes(id));
  const give = useWrite(giveOwnProfiles);

  function setMoves({ id }: Holder, moves: boolean): void {
    setStayingIds(moves ? stayingIds.filter((other) => other !== id) : [...stayingIds, id]);
  }

  return (
    <Sheet title={strings.offerTitle} onClose={onClose}>
      <Text tone="textSecondary">{strings.tickPeople}</Text>
      <View>
        {holders.map((holder) => (
          <CheckRow
            key={holder.id}
            {...holderRow(holder)}
            isChecked={moving.includes(holder)}
            onChange={(moves) => setMoves(holder, moves)}
          />
        ))}
      </View>
      <Button
        label={strings.createProfiles}
        disabled={moving.length === 0}
        isBusy={give.isPending}
        onPress={() => give.mutate(moving)}
      />
    </Sheet>
  );
}

/** With Pro while people share a profile, until the offer is answered. */
export function useIsOfferingProfiles(): boolean {
  const isPro = useIsPro();
  const holders = useHolders();
  const { data: wasAnswered = true } = useStored(answeredQuery);
  return isPro && !wasAnswered && sharingAProfile(holders).length > 0;
}

export function OwnProfilesOffer(): ReactNode {
  const isOffering = useIsOfferingProfiles();
  const holders = useHolders();
  const [isChoosing, setIsChoosing] = useState(false);
  const decline = useWrite(({ database }) => wasOfferAnswered.write(database, true));
  if (!isOffering) return null;

  return (
    <>
      <Banner
        icon={icons.person}
        title={strings.offerTitle}
        message={strings.offerMessage}
        actionLabel={strings.offerAccept}
        onPress={() => setIsChoosing(true)}
        dismiss={{ label: strings.notNow, onPress: decline.mutate }}
      />
      {isChoosing && (
        <OwnProfilesSheet holders={sharingAProfile(holders)} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
