import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ProfileSwitcher, useCurrentProfile, useProfiles } from '@/features/profiles';
import { Chip, ChipStrip, Paged, TabScreen, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';
import { size } from '@/shared/theme';

import { LoadedTravellers } from '../components/LoadedTravellers';
import { NoPassport } from '../components/NoVisits';
import { chooseHolder, useChosenHolderId } from '../hooks/useChosenHolder';
import { PersonVisits } from '../overview/PersonVisits';
import { strings } from '../strings';
import type { Traveller } from '../types';
import { canHoldVisits } from '../utils/proposeDocument';

function ProfileVisits({ everyone }: { everyone: Traveller[] }): ReactNode {
  const profile = useCurrentProfile();
  const chosenId = useChosenHolderId();
  const people = everyone.filter(
    ({ holder, documents, visits }) =>
      holder.profileId === profile.id && (visits.length > 0 || documents.some(canHoldVisits)),
  );
  const shown = people.find(({ holder }) => holder.id === chosenId) ?? people.at(0);

  if (!shown) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <NoPassport />
      </ScrollView>
    );
  }
  return (
    <>
      {people.length > 1 && (
        <ChipStrip>
          <Paged items={people} reachesIndex={people.indexOf(shown)}>
            {(listed) =>
              listed.map(({ holder: { id, name } }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={name}
                  isSelected={id === shown.holder.id}
                  onPress={() => chooseHolder(id)}
                />
              ))
            }
          </Paged>
        </ChipStrip>
      )}
      <PersonVisits key={shown.holder.id} traveller={shown} />
    </>
  );
}

export function VisitsScreen(): ReactNode {
  const hasProfiles = useProfiles().length > 1;
  const tripCheck = (
    <TextButton
      icon={icons.suitcase}
      label={strings.tripCheck}
      onPress={() => router.navigate('/trip-check')}
    />
  );
  return (
    <TabScreen title={strings.title} action={tripCheck}>
      {hasProfiles && <ProfileSwitcher onePerson />}
      <LoadedTravellers>{(everyone) => <ProfileVisits everyone={everyone} />}</LoadedTravellers>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingHorizontal: size.gutter },
});
