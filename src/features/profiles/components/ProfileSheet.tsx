import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { useWrite } from '@/lib/queries';
import { Button, ChoiceField, confirm, Sheet, TextField } from '@/shared/components';
import { describeError } from '@/shared/errors';
import { useFormField } from '@/shared/hooks';
import { strings as sharedStrings } from '@/shared/strings';

import { profileInputSchema } from '../schema';
import { addProfile, editProfile } from '../services/profileStorage';
import { strings } from '../strings';
import type { Profile, ProfileInput } from '../types';

const DISCARD_QUESTION = {
  title: sharedStrings.discardTitle,
  message: sharedStrings.discardMessage,
  confirmLabel: sharedStrings.discard,
  cancelLabel: sharedStrings.keepEditing,
  isDestructive: true,
};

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
    if (!isDirty || (await confirm(DISCARD_QUESTION))) onClose();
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
