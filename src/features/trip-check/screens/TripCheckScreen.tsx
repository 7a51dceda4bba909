import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NoPassport, ScreenWithTravellers } from '@/features/visits';
import type { Traveller } from '@/features/visits/headless';
import { Screen } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { TripForm } from '../components/TripForm';
import { TripResult } from '../components/TripResult';
import { tripSchema } from '../schema';
import { strings } from '../strings';

function TripCheck({ travellers }: { travellers: Traveller[] }): ReactNode {
  const today = useToday();
  const { holderIds, visitId, ...linked } = useLocalSearchParams<Record<string, string>>();
  const [trip, setTrip] = useState(
    () => tripSchema(today).safeParse({ ...linked, holderIds: holderIds?.split(',') }).data,
  );
  const [visitIds, setVisitIds] = useState(visitId ? [visitId] : []);
  const [isChanging, setIsChanging] = useState(false);

  if (travellers.length === 0) {
    return (
      <Screen title={strings.title}>
        <NoPassport />
      </Screen>
    );
  }

  if (!trip || isChanging || !travellers.some(({ holder }) => trip.holderIds.includes(holder.id))) {
    const everyone = travellers.map(({ holder }) => holder.id);
    return (
      <TripForm
        travellers={travellers}
        initial={trip ?? { holderIds: everyone, country: '', entryDate: null, exitDate: null }}
        onCheck={(checked) => {
          setTrip(checked);
          setIsChanging(false);
        }}
      />
    );
  }
  return (
    <TripResult
      travellers={travellers}
      trip={trip}
      visitIds={visitIds}
      onVisitIds={setVisitIds}
      onChangeTrip={() => setIsChanging(true)}
    />
  );
}

export function TripCheckScreen(): ReactNode {
  return (
    <ScreenWithTravellers>
      {(travellers) => <TripCheck travellers={travellers} />}
    </ScreenWithTravellers>
  );
}
