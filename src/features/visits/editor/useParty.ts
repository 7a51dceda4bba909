import { useState } from 'react';

import { useToday } from '@/shared/hooks';

import type { Journey, Traveller } from '../types';
import { placeOf } from '../utils/places';
import { canHoldVisits, proposeDocument } from '../utils/proposeDocument';

export interface PartyStart {
  holderIds: string[];
  /** By holder, where they are known already. */
  documentIds?: Record<string, string>;
  /** The visits that are being edited, if any are. */
  visitIds?: string[];
}

export interface Party {
  /** Everyone who can be ticked. */
  travellers: Traveller[];
  holderIds: string[];
  members: { traveller: Traveller; documentId: string }[];
  setHolderIds(holderIds: string[]): void;
  chooseDocument(holderId: string, documentId: string): void;
}

/** Who goes on a journey, each on the document that the user chose or else the one proposed. */
export function useParty(everyone: Traveller[], start: PartyStart, journey: Journey): Party {
  const today = useToday();
  // Kept from the start, so that a visit which has just been saved is not weighed against itself.
  const [travellers] = useState(() =>
    everyone
      .filter(({ documents }) => documents.some(canHoldVisits))
      .map((each) => ({
        ...each,
        visits: each.visits.filter(({ id }) => !start.visitIds?.includes(id)),
      })),
  );
  const [holderIds, setHolderIds] = useState(start.holderIds);
  // A document is chosen for one place, and a new proposal is made for another.
  const choiceKey = (holderId: string): string => `${holderId} ${placeOf(journey.country)}`;
  const [chosenIds, setChosenIds] = useState(() =>
    Object.fromEntries(start.holderIds.map((id) => [choiceKey(id), start.documentIds?.[id]])),
  );

  const members = travellers
    .filter(({ holder }) => holderIds.includes(holder.id))
    .flatMap((traveller) => {
      const documentId =
        chosenIds[choiceKey(traveller.holder.id)] ?? proposeDocument(traveller, journey, today)?.id;
      return documentId ? { traveller, documentId } : [];
    });

  return {
    travellers,
    holderIds,
    members,
    setHolderIds,
    chooseDocument: (holderId, documentId) =>
      setChosenIds({ ...chosenIds, [choiceKey(holderId)]: documentId }),
  };
}
