import type { ReactNode } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';

import { type Holder, holderLabels, useHolders } from '@/features/holders';
import { ProfileField } from '@/features/profiles';
import { ChoiceField } from '@/shared/components';

import { NEW_HOLDER } from '../services/documentHolders';
import { strings } from '../strings';
import type { DocumentFormValues } from './formValues';
import { useHolderChoice } from './useHolderChoice';
import { BLANK_FIELDS } from '../utils/records';

const PERSONAL_FIELDS = ['surname', 'givenNames', 'nationality', 'birthDate', 'sex'] as const;

// Anyone past these is offered once their name is typed.
const MOST_CHOICES = 20;

/** The profile and the person. `storedHolderId` is null for a document that is not saved yet. */
export function HolderFields({ storedHolderId }: { storedHolderId: string | null }): ReactNode {
  const { control, getValues, setValue } = useFormContext<DocumentFormValues>();
  const { isSubmitted } = useFormState({ control });
  const profile = useController({ control, name: 'profileId' }).field;
  const chosen = useController({ control, name: 'holderId' }).field;
  const { holderId } = useHolderChoice();
  const holders = useHolders();
  const isTyped = storedHolderId === null && getValues('source') === 'manual';
  const choices = holders
    .filter(({ id, profileId }) => profileId === profile.value || id === storedHolderId)
    .filter(({ id }, index) => index < MOST_CHOICES || id === holderId || id === storedHolderId);

  /** Replaces what is blank, or was filled in for the person chosen before. Typed text stays. */
  function fillIn(holder?: Holder): void {
    const before = holders.find(({ id }) => id === chosen.value);
    for (const field of PERSONAL_FIELDS) {
      if (getValues(field) && getValues(field) !== before?.[field]) continue;
      setValue(field, (holder ?? BLANK_FIELDS)[field], { shouldValidate: isSubmitted });
    }
  }

  function choose(id: string | null): void {
    if (isTyped) fillIn(holders.find((holder) => holder.id === id));
    chosen.onChange(id);
  }

  function chooseProfile(id: string): void {
    if (id !== profile.value) choose(storedHolderId);
    profile.onChange(id);
  }

  return (
    <>
      <ProfileField value={profile.value} onChange={chooseProfile} />
      {choices.length > 0 && (
        <ChoiceField
          label={strings.person}
          hint={isTyped && chosen.value === null ? strings.personHint : undefined}
          options={
            { ...holderLabels(choices), [NEW_HOLDER]: strings.someoneElse } as Record<
              string,
              string
            >
          }
          value={holderId}
          onChange={choose}
        />
      )}
    </>
  );
}
