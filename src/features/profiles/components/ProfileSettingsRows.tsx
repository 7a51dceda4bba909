import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useWrite } from '@/lib/queries';
import { OptionRow, Row, Section, Sheet } from '@/shared/components';
import { icons } from '@/shared/icons';

import { selectProfile, useDefaultProfile, useProfiles } from '../hooks/useProfiles';
import { defaultProfileId } from '../services/profileStorage';
import { strings } from '../strings';

export function ProfileSettingsRows(): ReactNode {
  const profiles = useProfiles();
  const defaultProfile = useDefaultProfile();
  const [isChoosing, setIsChoosing] = useState(false);
  const choose = useWrite(
    ({ database }, id: string | null) => defaultProfileId.write(database, id),
    {
      onSuccess(_, id) {
        selectProfile(id);
        setIsChoosing(false);
      },
    },
  );

  return (
    <>
      <Row
        icon={icons.person}
        title={strings.title}
        value={String(profiles.length)}
        onPress={() => router.navigate('/profiles')}
      />
      <Row
        icon={icons.house}
        title={strings.defaultProfile}
        value={defaultProfile?.name ?? strings.all}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={strings.defaultProfile} onClose={() => setIsChoosing(false)}>
          <Section note={strings.defaultNote}>
            {[{ id: null, name: strings.everyone }, ...profiles].map(({ id, name }) => (
              <OptionRow
                key={id}
                title={name}
                isSelected={id === (defaultProfile?.id ?? null)}
                onPress={() => choose.mutate(id)}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}
