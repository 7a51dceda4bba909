import { useMemo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { type Holder, useHolders } from '@/features/holders';
import { knownPeople } from '@/lib/people';

import type { DocumentFormValues } from './formValues';
import { useDocuments } from '../hooks/useDocuments';
import { NEW_HOLDER } from '../services/documentHolders';

interface HolderChoice {
  /** The one chosen, else the one suggested. Null until there is a name to go by. */
  holderId: string | null;
  /** Someone in the wallet who is nearly this person, or is this person in another profile. */
  nearMiss?: Holder;
}

/** Whose the document in the form would be, if it were saved now. */
export function useHolderChoice(): HolderChoice {
  const { control } = useFormContext<DocumentFormValues>();
  const [chosenId, profileId, givenNames, surname, birthDate] = useWatch({
    control,
    name: ['holderId', 'profileId', 'givenNames', 'surname', 'birthDate'],
  });
  const holders = useHolders();
  // As the form opened: saving changes the wallet, and the index is slow to build for thousands.
  const [documents] = useState(useDocuments());
  const isUnchosen = chosenId === null;
  const people = useMemo(() => isUnchosen && knownPeople(documents), [isUnchosen, documents]);
  if (!people || `${givenNames}${surname}`.trim() === '') return { holderId: chosenId };

  const person = { givenNames, surname, birthDate };
  const suggestedId = people.suggestHolder(person, profileId);
  if (suggestedId) return { holderId: suggestedId };

  const nearMissId = birthDate && (people.suggestHolder(person) ?? people.nearMisses(person)[0]);
  return { holderId: NEW_HOLDER, nearMiss: holders.find(({ id }) => id === nearMissId) };
}
