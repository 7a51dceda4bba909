import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Holder } from '@/features/holders';
import { yearOf } from '@/lib/dates';
import { Button, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { space } from '@/shared/theme';

import { useMeasuredWidth } from '../hooks/useMeasuredWidth';
import { strings } from '../strings';
import type { Visit } from '../types';
import { PAGE_PADDING, PassportPage } from './PassportPage';
import { VisitStamp } from './VisitStamp';
import { YearHeading } from './YearHeading';
import { yearsTravelled } from '../utils/daysByCountry';
import type { Overstay } from '../utils/overstays';
import { visitState } from '../utils/visitDates';

interface StampYearsProps {
  holder: Holder;
  /** Earliest first. */
  visits: Visit[];
  overstays: Overstay[];
}

const STAMPS_AT_A_TIME = 24;
const NARROWEST_CELL = 100;
const LARGEST_SEAL = 124;
const SEAL_GAP = 12;

/** The visits as stamps, latest first, on a page for each year. */
export function StampYears({ holder, visits, overstays }: StampYearsProps): ReactNode {
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const [width, onLayout] = useMeasuredWidth();
  const [mostShown, setMostShown] = useState(STAMPS_AT_A_TIME);
  if (visits.length === 0) return null;

  const room = width - 2 * PAGE_PADDING;
  const columns = Math.max(2, Math.min(4, Math.floor(room / (NARROWEST_CELL * fontScale))));
  const size = Math.min(LARGEST_SEAL, room / columns - SEAL_GAP);

  const shown = visits.slice(-mostShown);
  const years = yearsTravelled(visits, today).filter((year) => year >= yearOf(shown[0].entryDate));
  const overLimit = new Set(overstays.map(({ visit }) => visit));
  const pageOf = (visit: Visit): number =>
    yearOf(visitState(visit, today) === 'current' ? today : visit.entryDate);

  function page(year: number): ReactNode {
    const stamps = shown.filter((visit) => pageOf(visit) === year).reverse();
    if (stamps.length === 0) {
      return (
        <Text variant="caption" tone="textQuiet">
          {strings.stampedInOtherYear}
        </Text>
      );
    }
    return (
      <PassportPage>
        <View style={styles.grid}>
          {stamps.map((visit) => (
            <View key={visit.id} style={{ width: `${Math.floor(1000 / columns) / 10}%` }}>
              <VisitStamp visit={visit} size={size} isOverLimit={overLimit.has(visit)} />
            </View>
          ))}
        </View>
      </PassportPage>
    );
  }

  return (
    <View onLayout={onLayout} style={styles.years}>
      {years.map((year) => (
        <View key={year}>
          <YearHeading year={year} holder={holder} visits={visits} />
          {page(year)}
        </View>
      ))}
      {shown.length < visits.length && (
        <Button
          variant="quiet"
          label={strings.showEarlier}
          onPress={() => setMostShown(mostShown + STAMPS_AT_A_TIME)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  years: { gap: space.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 18 },
});
