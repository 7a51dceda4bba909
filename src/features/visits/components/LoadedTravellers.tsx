import type { ReactNode } from 'react';

import { useStored } from '@/lib/queries';
import { Loaded, NotFound, Screen } from '@/shared/components';

import { useTravellers, visitsQuery } from '../hooks/useTravellers';
import { strings } from '../strings';
import type { Traveller } from '../types';

interface TravellersProps {
  children(travellers: Traveller[]): ReactNode;
}

/** Shows what needs the travellers, or else its loading or error state. */
export function LoadedTravellers({ children }: TravellersProps): ReactNode {
  const travellers = useTravellers() ?? [];
  return <Loaded query={useStored(visitsQuery)}>{() => children(travellers)}</Loaded>;
}

/** The same for a whole screen, which keeps a way back while it waits. */
export function ScreenWithTravellers({ children }: TravellersProps): ReactNode {
  const travellers = useTravellers();
  if (travellers) return children(travellers);
  return (
    <Screen title="">
      <LoadedTravellers>{children}</LoadedTravellers>
    </Screen>
  );
}

interface TravellerProps {
  holderId: string;
  children(traveller: Traveller, everyone: Traveller[]): ReactNode;
}

/** A screen about one person, who may have been deleted since it was linked to. */
export function ScreenWithTraveller({ holderId, children }: TravellerProps): ReactNode {
  return (
    <ScreenWithTravellers>
      {(everyone) => {
        const traveller = everyone.find(({ holder }) => holder.id === holderId);
        if (traveller) return children(traveller, everyone);
        return <NotFound title={strings.personGoneTitle} message={strings.personGone} />;
      }}
    </ScreenWithTravellers>
  );
}
