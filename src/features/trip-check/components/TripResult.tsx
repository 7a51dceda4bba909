import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openPaywall, ProBadge } from '@/features/subscription';
import { formatVisitDates } from '@/features/visits';
import { countryName, SCHENGEN_STATES } from '@/lib/countries';
import { Row, Text } from '@/shared/components';

import { strings } from '../strings';
import type { Traveller, TripContext } from '../types';
import { TravellerResult } from './TravellerResult';
import { checkTraveller } from '../utils/checkTraveller';
import { gravestFirst, verdictOf } from '../utils/findings';

interface TripResultProps {
  travellers: Traveller[];
  context: TripContext;
}

const TILTS = [7, -6, 3, -8];

export function TripResult({ travellers, context }: TripResultProps): ReactNode {
  const { trip, isPro } = context;
  const checks = gravestFirst(
    travellers.map(({ id, name, documents }) => ({
      id,
      name,
      ...checkTraveller(documents, context),
    })),
  );
  const hasSchengenVisitor =
    SCHENGEN_STATES.has(trip.destination) && checks.some(({ logOn }) => logOn !== null);

  return (
    <>
      <View>
        <Text role="heading" variant="title">
          {strings.headlines[verdictOf(checks.flatMap(({ findings }) => findings))]}
        </Text>
        <Text tone="textSecondary">
          {`${countryName(trip.destination)} · ${formatVisitDates(trip)}`}
        </Text>
      </View>
      {checks.map(({ id, name, ...check }, index) => (
        <TravellerResult
          key={id}
          name={name}
          check={check}
          context={context}
          tilt={TILTS[index % TILTS.length]}
        />
      ))}
      {!isPro && hasSchengenVisitor && (
        <Row
          title={strings.countDays}
          subtitle={strings.countDaysNote}
          trailing={<ProBadge />}
          onPress={() => openPaywall('stayRules')}
        />
      )}
      <Text variant="caption" tone="textQuiet">
        {strings.scope}
      </Text>
    </>
  );
}
