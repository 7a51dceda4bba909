import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components';
import { countryName } from '@/shared/countries';
import { formatDate } from '@/shared/dates';

import { strings } from '../strings';
import type { Traveller, TripContext } from '../types';
import { checkTraveller } from '../utils/checkTraveller';
import { gravestFirst, verdictOf } from '../utils/findings';
import { TravellerResult } from './TravellerResult';

interface TripResultProps {
  travellers: Traveller[];
  context: TripContext;
}

const TILTS = [7, -6, 3, -8];

export function TripResult({ travellers, context }: TripResultProps): ReactNode {
  const { destination, entryDate, exitDate } = context.trip;
  const checks = gravestFirst(
    travellers.map(({ id, name, documents }) => ({
      id,
      name,
      ...checkTraveller(documents, context),
    })),
  );

  return (
    <>
      <View>
        <Text role="heading" variant="title">
          {strings.headlines[verdictOf(checks.flatMap(({ findings }) => findings))]}
        </Text>
        <Text tone="textSecondary">
          {`${countryName(destination)} · ${formatDate(entryDate)} to ${formatDate(exitDate)}`}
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
      <Text variant="caption" tone="textQuiet">
        {strings.scope}
      </Text>
    </>
  );
}
