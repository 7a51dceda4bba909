import { type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { useIsPro } from '@/features/subscription';
import { type StoredQuery, useStored, useWrite } from '@/lib/queries';
import { Button, CheckRow, Notice, Sheet, Text, TextButton } from '@/shared/components';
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

/** Shown with Pro while people share a profile, until it is answered. */
export function OwnProfilesOffer({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const isPro = useIsPro();
  const holders = sharingAProfile(useHolders());
  const { data: wasAnswered = true } = useStored(answeredQuery);
  const [isChoosing, setIsChoosing] = useState(false);
  const decline = useWrite(({ database }) => wasOfferAnswered.write(database, true));
  if (!isPro || wasAnswered || holders.length === 0) return null;

  return (
    <View style={style}>
      <Notice icon={icons.person} title={strings.offerTitle} message={strings.offerMessage}>
        <TextButton label={strings.offerAccept} onPress={() => setIsChoosing(true)} />
        <TextButton label={strings.notNow} tone="textQuiet" onPress={decline.mutate} />
      </Notice>
      {isChoosing && <OwnProfilesSheet holders={holders} onClose={() => setIsChoosing(false)} />}
    </View>
  );
}
