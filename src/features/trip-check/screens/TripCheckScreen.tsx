import { type ReactNode, useState } from 'react';

import { useDocuments } from '@/features/documents';
import { useProfiles } from '@/features/profiles';
import { useIsPro } from '@/features/subscription';
import { LoadedLog } from '@/features/visits';
import { Button, Screen } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { TripForm } from '../components/TripForm';
import { TripResult } from '../components/TripResult';
import { strings } from '../strings';
import type { TripInput } from '../types';
import { listTravellers } from '../utils/travellers';

export function TripCheckScreen(): ReactNode {
  const travellers = listTravellers(useProfiles(), useDocuments());
  const today = useToday();
  const isPro = useIsPro();
  const [isEditing, setIsEditing] = useState(true);
  const [trip, setTrip] = useState<TripInput>({
    travellerIds: travellers.map(({ id }) => id),
    destination: '',
    entryDate: '',
    exitDate: '',
  });

  function check(input: TripInput): void {
    setTrip(input);
    setIsEditing(false);
  }

  if (isEditing) return <TripForm travellers={travellers} initial={trip} onCheck={check} />;

  const going = travellers.filter(({ id }) => trip.travellerIds.includes(id));
  return (
    <Screen
      title={strings.title}
      footer={
        <Button label={strings.change} variant="outline" onPress={() => setIsEditing(true)} />
      }
    >
      <LoadedLog>
        {(log) => <TripResult travellers={going} context={{ trip, log, today, isPro }} />}
      </LoadedLog>
    </Screen>
  );
}
