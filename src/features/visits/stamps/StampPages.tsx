import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TravelDocument } from '@/features/documents';
import { useHolder } from '@/features/holders';
import { Button } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { space } from '@/shared/theme';

import { EraKey } from '../ees/EraMark';
import { useMeasuredWidth } from '../hooks/useMeasuredWidth';
import { strings } from '../strings';
import type { Visit } from '../types';
import { BlankPage } from './BlankPage';
import { EES_STAMP_ID } from './FreshInk';
import { PAGE_PADDING, PassportPage } from './PassportPage';
import { EesStamp, EmptyPlace, VisitStamp } from './Stamps';
import { clipSpans, type DaySpan, spanOf } from '../utils/daySpans';
import { isShortStaySchengen } from '../utils/visas';

interface StampPagesProps {
  visa: TravelDocument;
  /** Earliest first. */
  visits: Visit[];
  overages: DaySpan[];
}

// It fills whole rows of two, three or four.
const STAMPS_A_PAGE = 12;
const NARROWEST_CELL = 100;
const LARGEST_SEAL = 124;
const SEAL_GAP = 12;

/** The visits as stamps, latest first, with the EES seal in its place among them. */
export function StampPages({ visa, visits, overages }: StampPagesProps): ReactNode {
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const [width, onLayout] = useMeasuredWidth();
  const [pagesOpen, setPagesOpen] = useState(1);

  const room = width - 2 * PAGE_PADDING;
  const columns = Math.max(2, Math.min(4, Math.floor(room / (NARROWEST_CELL * fontScale))));
  const size = Math.min(LARGEST_SEAL, room / columns - SEAL_GAP);

  const stamps = visits.map((visit) => {
    const { first, last } = spanOf(visit, today);
    const isOverLimit = clipSpans(overages, first, last).length > 0;
    return (
      <VisitStamp key={visit.id} visit={visit} visa={visa} size={size} isOverLimit={isOverLimit} />
    );
  });
  const eesFirstDate = useHolder(visa.holderId)?.eesFirstDate;
  if (visa.isSchengen && eesFirstDate) {
    const place = visits.filter(({ entryDate }) => entryDate < eesFirstDate).length;
    stamps.splice(place, 0, <EesStamp key={EES_STAMP_ID} date={eesFirstDate} size={size} />);
  }
  if (stamps.length === 0) return <BlankPage />;

  stamps.reverse();
  while (stamps.length % columns !== 0) stamps.push(<EmptyPlace key={stamps.length} size={size} />);
  const pageCount = Math.ceil(stamps.length / STAMPS_A_PAGE);
  const hasCrossings =
    isShortStaySchengen(visa) && visits.some(({ entryDate }) => entryDate <= today);

  return (
    <View onLayout={onLayout} style={styles.pages}>
      {Array.from({ length: Math.min(pagesOpen, pageCount) }, (_, page) => (
        <PassportPage key={page}>
          <View style={styles.grid}>
            {stamps.slice(page * STAMPS_A_PAGE, (page + 1) * STAMPS_A_PAGE).map((stamp) => (
              <View key={stamp.key} style={{ width: `${Math.floor(1000 / columns) / 10}%` }}>
                {stamp}
              </View>
            ))}
          </View>
        </PassportPage>
      ))}
      {hasCrossings && <EraKey />}
      {pagesOpen < pageCount && (
        <Button
          variant="quiet"
          label={strings.showEarlier}
          onPress={() => setPagesOpen(pagesOpen + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 18 },
});
