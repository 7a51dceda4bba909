import { useState } from 'react';

import { useHolders } from '@/features/holders';
import { useCurrentProfile, useSelectedProfile } from '@/features/profiles';
import { knownPeople } from '@/lib/people';

import type { DocumentInput } from '../types';
import { useDocuments } from './useDocuments';
import { blankInput } from '../utils/records';

/** What Review opens on: in the selected profile, or under "All", in its holder's. */
export function useInitialInput(values: Partial<DocumentInput>): DocumentInput {
  const documents = useDocuments();
  const holders = useHolders();
  const current = useCurrentProfile();
  const showsAll = useSelectedProfile() === null;

  const [initial] = useState(() => {
    const person = { ...blankInput(current.id), ...values };
    if (!showsAll || `${person.givenNames}${person.surname}` === '') return person;

    const suggestedId = knownPeople(documents).suggestHolder(person);
    const holder = holders.find(({ id }) => id === suggestedId);
    return { ...blankInput(holder?.profileId ?? current.id), ...values };
  });
  return initial;
}
