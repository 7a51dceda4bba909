import { type ReactNode, useState } from 'react';

import { ProfilesScreen, useProfiles } from '@/features/profiles';
import { Row, Section } from '@/shared/components';

import { HolderSheet } from '../components/HolderSheet';
import { OwnProfilesOffer } from '../components/OwnProfilesOffer';
import { useHolder, useHolders } from '../hooks/useHolders';
import { strings } from '../strings';
import { holderRow } from '../utils/holderRow';

export function ProfilesAndPeopleScreen(): ReactNode {
  const holders = useHolders();
  const profiles = useProfiles();
  const profileNames = new Map(profiles.map(({ id, name }) => [id, name]));
  const [openId, setOpenId] = useState<string | null>(null);
  const open = useHolder(openId);

  return (
    <ProfilesScreen>
      <OwnProfilesOffer />
      {holders.length > 0 && (
        <Section label={strings.people} note={strings.peopleNote}>
          {holders.map((holder) => (
            <Row
              key={holder.id}
              {...holderRow(holder)}
              value={profiles.length > 1 ? profileNames.get(holder.profileId) : undefined}
              onPress={() => setOpenId(holder.id)}
            />
          ))}
        </Section>
      )}
      {open && <HolderSheet holder={open} onClose={() => setOpenId(null)} />}
    </ProfilesScreen>
  );
}
