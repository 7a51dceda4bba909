import { type ReactNode, useState } from 'react';

import { hasRoom, isPastCap, openPaywall, ReadOnlyNotice, useIsPro } from '@/features/subscription';
import { type StoredQuery, useStored } from '@/lib/queries';
import { Button, Row, Screen, Section, Sheet } from '@/shared/components';

import { DeleteProfileButton } from '../components/DeleteProfileButton';
import { ProfileForm } from '../components/ProfileForm';
import { useProfile, useProfiles } from '../hooks/useProfiles';
import { listProfileContents, type ProfileContents } from '../services/profileStorage';
import { strings } from '../strings';

const contentsQuery: StoredQuery<ProfileContents[]> = {
  key: ['profileContents'],
  load: ({ database }) => listProfileContents(database),
};

export function ProfilesScreen(): ReactNode {
  const profiles = useProfiles();
  const isPro = useIsPro();
  const contents = new Map(useStored(contentsQuery).data?.map((entry) => [entry.id, entry]));
  const [isAdding, setIsAdding] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = useProfile(editedId);
  const editedContents = edited && contents.get(edited.id);

  function add(): void {
    if (hasRoom('profiles', profiles.length, isPro)) setIsAdding(true);
    else openPaywall('profiles');
  }

  return (
    <Screen title={strings.title} footer={<Button label={strings.add} onPress={add} />}>
      <Section note={strings.intro}>
        {profiles.map(({ id, name, relation }) => (
          <Row
            key={id}
            title={name}
            subtitle={`${strings.relations[relation]} · ${strings.documents(contents.get(id)?.documents ?? 0)}`}
            value={isPastCap('profiles', profiles, id, isPro) ? strings.readOnly : undefined}
            onPress={() => setEditedId(id)}
          />
        ))}
      </Section>
      {isAdding && (
        <Sheet title={strings.add} onClose={() => setIsAdding(false)}>
          <ProfileForm profile={null} onSaved={() => setIsAdding(false)} />
        </Sheet>
      )}
      {edited && (
        <Sheet title={strings.edit} onClose={() => setEditedId(null)}>
          {isPastCap('profiles', profiles, edited.id, isPro) ? (
            <ReadOnlyNotice message={strings.readOnlyNote} />
          ) : (
            <ProfileForm profile={edited} onSaved={() => setEditedId(null)} />
          )}
          {editedContents && <DeleteProfileButton profile={edited} contents={editedContents} />}
        </Sheet>
      )}
    </Screen>
  );
}
