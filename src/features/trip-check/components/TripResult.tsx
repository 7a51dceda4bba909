import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { findOverlap, formatVisitDates, type Traveller } from '@/features/visits/headless';
import { countryName } from '@/lib/countries';
import { Notice, Paged, Screen, Text, TextButton } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import type { TripInput } from '../types';
import { SaveTripButton } from './SaveTripButton';
import { TravellerResult } from './TravellerResult';
import { checkTrip, hasTripsDates } from '../utils/checkTrip';
import { gravestFirst, verdictOf } from '../utils/findings';

interface TripResultProps {
  travellers: Traveller[];
  trip: TripInput;
  /** The planned visits that this trip was saved as, or opened from. */
  visitIds: string[];
  onVisitIds(visitIds: string[]): void;
  onChangeTrip(): void;
}

const PEOPLE_AT_A_TIME = 10;
const TILTS = [7, -6, 3, -8];

export function TripResult({
  travellers,
  trip,
  visitIds,
  onVisitIds,
  onChangeTrip,
}: TripResultProps): ReactNode {
  const today = useToday();
  const checks = useMemo(() => {
    const goingIds = new Set(trip.holderIds);
    const going = travellers.filter(({ holder }) => goingIds.has(holder.id));
    return gravestFirst(going.map((traveller) => checkTrip(traveller, trip, today, visitIds)));
  }, [travellers, trip, today, visitIds]);
  const moved = checks.find(({ saved }) => saved && !hasTripsDates(saved, trip))?.saved;
  const canBeSaved = checks.some(({ logOn, saved }) => logOn ?? saved);

  return (
    <Screen
      title={strings.title}
      footer={canBeSaved && <SaveTripButton checks={checks} trip={trip} onSaved={onVisitIds} />}
    >
      <View>
        <Text role="heading" variant="title">
          {strings.headlines[verdictOf(checks)]}
        </Text>
        <Text tone="textSecondary">{`${countryName(trip.country)} · ${formatVisitDates(trip)}`}</Text>
        <TextButton icon={icons.edit} label={strings.change} onPress={onChangeTrip} />
      </View>
      {moved && (
        <Notice message={strings.inPlaceOf(formatVisitDates(moved))}>
          {!findOverlap([moved], trip, today) && (
            <TextButton label={strings.countBoth} onPress={() => onVisitIds([])} />
          )}
        </Notice>
      )}
      <Paged items={checks} pageSize={PEOPLE_AT_A_TIME}>
        {(shown) =>
          shown.map((check, index) => (
            <TravellerResult
              key={check.traveller.holder.id}
              check={check}
              trip={trip}
              tilt={TILTS[index % TILTS.length]}
            />
          ))
        }
      </Paged>
      <Text variant="caption" tone="textQuiet">
        {strings.scope}
      </Text>
    </Screen>
  );
}
