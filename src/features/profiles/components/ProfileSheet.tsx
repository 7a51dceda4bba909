import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { describeError } from '@/lib/errors';
import { useWrite } from '@/lib/queries';
import { Button, ChoiceField, confirmDiscard, Sheet, TextField } from '@/shared/components';
import { useFormField } from '@/shared/hooks';

import { profileInputSchema } from '../schema';
import { addProfile, editProfile } from '../services/profileStorage';
import { strings } from '../strings';
import type { Profile, ProfileInput } from '../types';

function ProfileFields({ control }: { control: Control<ProfileInput> }): ReactNode {
  const name = useFormField(control, 'name');
  const relation = useFormField(control, 'relation');

  return (
    <>
      <TextField {...name} label={strings.name} autoCapitalize="words" autoCorrect={false} />
      <ChoiceField {...relation} label={strings.relation} options={strings.relations} />
    </>
  );
}

interface ProfileSheetProps {
  /** Null for a new one. */
  profile: Profile | null;
  onClose(): void;
  /** Goes under Save. */
  children?: ReactNode;
}

export function ProfileSheet({ profile, onClose, children }: ProfileSheetProps): ReactNode {
  const { control, formState, handleSubmit, setError } = useForm<ProfileInput>({
    resolver: zodResolver(profileInputSchema),
    defaultValues: profile ?? { name: '', relation: 'partner' },
  });
  const { isDirty, isSubmitting } = formState;
  const save = useWrite<unknown, ProfileInput>(
    (services, input) =>
      profile ? editProfile(services, profile.id, input) : addProfile(services, input),
    { onSuccess: onClose, onError: (error) => setError('name', { message: describeError(error) }) },
  );

  async function askAndClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet title={profile ? strings.edit : strings.add} onClose={askAndClose}>
      <ProfileFields control={control} />
      <Button
        label={strings.save}
        isBusy={isSubmitting || save.isPending}
        onPress={handleSubmit((input) => save.mutate(input))}
      />
      {children}
    </Sheet>
  );
}
