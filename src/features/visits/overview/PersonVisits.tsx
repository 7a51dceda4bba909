import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BelowTheFold, FloatingButton, TextButton } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { size, space } from '@/shared/theme';

import { NoVisits } from '../components/NoVisits';
import { VisitWarnings } from '../components/VisitWarnings';
import { openNewVisit } from '../navigation';
import { StampYears } from '../stamps/StampYears';
import { CurrentStayAnswer } from '../stay/CurrentStayAnswer';
import { strings } from '../strings';
import type { Traveller } from '../types';
import { BetweenTrips } from './BetweenTrips';
import { PlaceStrip } from './PlaceStrip';
import { currentStay } from '../utils/currentStay';
import { findOverstays } from '../utils/overstays';
import { listWarnings } from '../utils/warnings';

/** Where someone is now, the places that they go to, and all of their trips. */
export function PersonVisits({ traveller }: { traveller: Traveller }): ReactNode {
  const today = useToday();
  const { holder, visits } = traveller;
  const stay = currentStay(traveller, today);
  const overstays = findOverstays(traveller, today);

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {stay ? (
          <CurrentStayAnswer traveller={traveller} stay={stay} />
        ) : (
          <BetweenTrips visits={visits} />
        )}
        <VisitWarnings warnings={listWarnings(traveller, overstays, today)} />
        {visits.length === 0 && <NoVisits />}
        <PlaceStrip traveller={traveller} />
        <BelowTheFold>
          <StampYears holder={holder} visits={visits} overstays={overstays} />
          <TextButton
            icon={icons.table}
            label={strings.importTrips}
            tone="textSecondary"
            onPress={() => router.navigate('/import-trips')}
          />
        </BelowTheFold>
      </ScrollView>
      <FloatingButton label={strings.addVisit} onPress={() => openNewVisit(holder.id)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: size.gutter,
    paddingTop: 12,
    paddingBottom: space.lg,
  },
});
