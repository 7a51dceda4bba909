import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useWrite } from '@/lib/queries';
import { Button, ChoiceField, TextField } from '@/shared/components';
import { describeError } from '@/shared/errors';
import { useFormField } from '@/shared/hooks';

import { profileInputSchema } from '../schema';
import { addProfile, editProfile } from '../services/profileStorage';
import { strings } from '../strings';
import type { Profile, ProfileInput } from '../types';

interface ProfileFormProps {
  /** Null for a new one. */
  profile: Profile | null;
  onSaved(): void;
}

export function ProfileForm({ profile, onSaved }: ProfileFormProps): ReactNode {
  const { control, handleSubmit, setError } = useForm<ProfileInput>({
    resolver: zodResolver(profileInputSchema),
    defaultValues: profile ?? { name: '', relation: 'partner' },
  });
  const name = useFormField(control, 'name');
  const relation = useFormField(control, 'relation');
  const save = useWrite<unknown, ProfileInput>(
    (services, input) =>
      profile ? editProfile(services, profile.id, input) : addProfile(services, input),
    { onSuccess: onSaved, onError: (error) => setError('name', { message: describeError(error) }) },
  );

  return (
    <>
      <TextField {...name} label={strings.name} autoCapitalize="words" />
      <ChoiceField {...relation} label={strings.relation} options={strings.relations} />
      <Button
        label={strings.save}
        isBusy={save.isPending}
        onPress={handleSubmit((input) => save.mutate(input))}
      />
    </>
  );
}
