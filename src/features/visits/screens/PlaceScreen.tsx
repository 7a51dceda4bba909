import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BelowTheFold, IconButton, Screen } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { ScreenWithTraveller } from '../components/LoadedTravellers';
import { VisitWarnings } from '../components/VisitWarnings';
import { EesSection } from '../ees/EesSection';
import { openNewVisit } from '../navigation';
import { RulesSection } from '../rules/RulesSection';
import { SchengenQuestion } from '../rules/SchengenQuestion';
import { StayOffer } from '../rules/StayOffer';
import { StampYears } from '../stamps/StampYears';
import { ChartSection } from '../stay/ChartSection';
import { PlaceAnswer } from '../stay/PlaceAnswer';
import { Planner } from '../stay/Planner';
import { strings } from '../strings';
import type { Place, Traveller } from '../types';
import { dayCountIn, exemptionIn } from '../utils/nextStay';
import { findOverstays } from '../utils/overstays';
import { placeName, placeOf, SCHENGEN } from '../utils/places';
import { listWarnings } from '../utils/warnings';

interface PlaceDetailProps {
  traveller: Traveller;
  everyone: Traveller[];
  place: Place;
}

function PlaceDetail({ traveller, everyone, place }: PlaceDetailProps): ReactNode {
  const today = useToday();
  const { holder, isPro } = traveller;
  const count = dayCountIn(traveller, place, today);
  const exemption = exemptionIn(traveller, place, today);
  const overstays = findOverstays(traveller, today);
  const visas = traveller.permissions.filter((held) => held.place === place && !held.ending);

  return (
    <Screen
      title={everyone.length > 1 ? `${placeName(place)} · ${holder.name}` : placeName(place)}
      action={
        <IconButton
          icon={icons.plus}
          label={strings.addVisit}
          onPress={() => openNewVisit(holder.id, place === SCHENGEN ? undefined : place)}
        />
      }
    >
      <PlaceAnswer traveller={traveller} place={place} count={count} />
      <VisitWarnings warnings={listWarnings(traveller, overstays, today, place)} />
      {visas.map(({ document }) => (
        <SchengenQuestion key={document.id} visa={document} />
      ))}
      {count && count.counted.length > 0 && <ChartSection count={count} />}
      <BelowTheFold>
        {count && <Planner traveller={traveller} everyone={everyone} place={place} />}
        {exemption !== 'citizen' && <RulesSection traveller={traveller} place={place} />}
        {place === SCHENGEN && <EesSection traveller={traveller} />}
        {!isPro && !exemption && <StayOffer />}
        <StampYears
          holder={holder}
          visits={traveller.visits.filter(({ country }) => placeOf(country) === place)}
          overstays={overstays}
        />
      </BelowTheFold>
    </Screen>
  );
}

/** One person in one country, or in the Schengen area: the answer, the count, the rules and EES. */
export function PlaceScreen(): ReactNode {
  const { holderId, place } = useLocalSearchParams<{ holderId: string; place: Place }>();
  return (
    <ScreenWithTraveller holderId={holderId}>
      {(traveller, everyone) => (
        <PlaceDetail traveller={traveller} everyone={everyone} place={place} />
      )}
    </ScreenWithTraveller>
  );
}
