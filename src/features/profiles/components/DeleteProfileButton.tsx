import type { ReactNode } from 'react';

import { useWrite } from '@/lib/queries';
import { Button, confirm, Text } from '@/shared/components';

import { useProfiles } from '../hooks/useProfiles';
import { deleteProfile, heirOf, type ProfileContents } from '../services/profileStorage';
import { strings } from '../strings';
import type { Profile } from '../types';

interface DeleteProfileButtonProps {
  profile: Profile;
  contents: ProfileContents;
}

/** The button, or the reason why this profile has to stay. */
export function DeleteProfileButton({ profile, contents }: DeleteProfileButtonProps): ReactNode {
  const heir = heirOf(useProfiles(), profile.id);
  const remove = useWrite(deleteProfile);

  if (!heir || contents.documents > 0) {
    return (
      <Text variant="caption" tone="textQuiet" centered>
        {heir ? strings.hasDocuments : strings.isLast}
      </Text>
    );
  }

  const question = {
    title: strings.deleteTitle(profile.name),
    message:
      contents.plans > 0 ? strings.plansMove(contents.plans, heir.name) : strings.deleteMessage,
    confirmLabel: strings.delete,
    isDestructive: true,
  };

  async function askAndDelete(): Promise<void> {
    if (await confirm(question)) remove.mutate(profile.id);
  }

  return <Button label={strings.delete} variant="quiet" onPress={askAndDelete} />;
}
