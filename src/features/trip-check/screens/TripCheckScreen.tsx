import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NoPassport, ScreenWithTravellers } from '@/features/visits';
import type { Traveller } from '@/features/visits/headless';
import { Screen } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { countrySchema, dateSchema } from '@/shared/schemas';

import { TripForm } from '../components/TripForm';
import { TripResult } from '../components/TripResult';
import { type TripFormValues, tripSchema } from '../schema';
import { strings } from '../strings';

type Link = Partial<Record<keyof TripFormValues | 'visitIds', string>>;

/** Another screen can pass on a trip, or what it knows of one. */
function valuesFrom(link: Link, travellers: Traveller[]): TripFormValues {
  const everyone = travellers.map(({ holder }) => holder.id);
  const linkedIds = link.holderIds?.split(',');
  return {
    holderIds: everyone.filter((id) => linkedIds?.includes(id) ?? true),
    country: countrySchema.safeParse(link.country).data ?? '',
    entryDate: dateSchema.safeParse(link.entryDate).data ?? null,
    exitDate: dateSchema.safeParse(link.exitDate).data ?? null,
  };
}

function TripCheck({ travellers }: { travellers: Traveller[] }): ReactNode {
  const today = useToday();
  const link = useLocalSearchParams<Link>();
  const linked = valuesFrom(link, travellers);
  const [trip, setTrip] = useState(() => tripSchema(today).safeParse(linked).data);
  const [visitIds, setVisitIds] = useState(link.visitIds?.split(',') ?? []);
  const [isChanging, setIsChanging] = useState(false);

  if (travellers.length === 0) {
    return (
      <Screen title={strings.title}>
        <NoPassport />
      </Screen>
    );
  }

  if (!trip || isChanging) {
    return (
      <TripForm
        travellers={travellers}
        initial={trip ?? linked}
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
