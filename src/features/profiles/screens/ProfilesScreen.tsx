import { type ReactNode, useState } from 'react';

import { hasRoom, isPastCap, openPaywall, ReadOnlyNotice, useIsPro } from '@/features/subscription';
import { type StoredQuery, useStored } from '@/lib/queries';
import { Button, Row, Screen, Section, Sheet } from '@/shared/components';

import { DeleteProfileButton } from '../components/DeleteProfileButton';
import { ProfileSheet } from '../components/ProfileSheet';
import { useProfile, useProfiles } from '../hooks/useProfiles';
import { listProfileContents, type ProfileContents } from '../services/profileStorage';
import { strings } from '../strings';

const contentsQuery: StoredQuery<ProfileContents[]> = {
  key: ['profileContents'],
  load: ({ database }) => listProfileContents(database),
};

/** `children` go under the profiles. */
export function ProfilesScreen({ children }: { children: ReactNode }): ReactNode {
  const profiles = useProfiles();
  const isPro = useIsPro();
  const contents = new Map(useStored(contentsQuery).data?.map((entry) => [entry.id, entry]));
  const [isAdding, setIsAdding] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = useProfile(editedId);
  const editedContents = edited && contents.get(edited.id);
  const isReadOnly = edited !== null && isPastCap('profiles', profiles, edited.id, isPro);
  const deleteButton = editedContents && (
    <DeleteProfileButton profile={edited} contents={editedContents} />
  );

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
      {children}
      {isAdding && <ProfileSheet profile={null} onClose={() => setIsAdding(false)} />}
      {edited && !isReadOnly && (
        <ProfileSheet profile={edited} onClose={() => setEditedId(null)}>
          {deleteButton}
        </ProfileSheet>
      )}
      {isReadOnly && (
        <Sheet title={edited.name} onClose={() => setEditedId(null)}>
          <ReadOnlyNotice message={strings.readOnlyNote} />
          {deleteButton}
        </Sheet>
      )}
    </Screen>
  );
}
