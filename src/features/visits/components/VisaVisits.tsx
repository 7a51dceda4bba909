import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DocumentReadOnlyNotice, type TravelDocument } from '@/features/documents';
import { useIsPro } from '@/features/subscription';
import { daysBetween, type IsoDate } from '@/lib/dates';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { size, space } from '@/shared/theme';

import { CurrentVisitLine } from './CurrentVisitLine';
import { Headline } from './Headline';
import { SchengenQuestion } from './SchengenQuestion';
import { VisitWarnings } from './VisitWarnings';
import { EesSection } from '../ees/EesSection';
import { useAddVisit } from '../hooks/useAddVisit';
import { StampPages } from '../stamps/StampPages';
import { StayAnswer } from '../stay/StayAnswer';
import { StayFigures } from '../stay/StayFigures';
import { StayOffer } from '../stay/StayOffer';
import { StaySection } from '../stay/StaySection';
import { StayWarnings } from '../stay/StayWarnings';
import { strings } from '../strings';
import type { TravelLog } from '../types';
import { stayPanel } from '../utils/stayPanel';
import { pooledVisits } from '../utils/visas';
import { currentVisit } from '../utils/visitDates';

/** The Visits tab for one visa: the answer, the stamps, the count and EES. */
export function VisaVisits({ visa, log }: { visa: TravelDocument; log: TravelLog }): ReactNode {
  const today = useToday();
  const isPro = useIsPro();
  const addVisit = useAddVisit(visa);
  const [pickedEntry, setPickedEntry] = useState<IsoDate | null>(null);

  const visits = pooledVisits(visa, log);
  const current = currentVisit(visits, today);
  const panel = isPro ? stayPanel(visa, log, today, pickedEntry) : null;

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.top}>
          {panel && <StayAnswer panel={panel} current={current} onPickEntry={setPickedEntry} />}
          {panel && <StayFigures panel={panel} />}
          {!panel && current && (
            <Headline
              figure={strings.dayOfVisit(daysBetween(current.entryDate, today) + 1)}
              detail={strings.enteredOn(current.entryDate)}
            >
              <CurrentVisitLine visit={current} />
            </Headline>
          )}
          <VisitWarnings visa={visa} log={log} />
          {panel && <StayWarnings panel={panel} />}
          <DocumentReadOnlyNotice documentId={visa.id} />
          <SchengenQuestion visa={visa} />
          <StampPages visa={visa} visits={visits} overages={panel?.overages ?? []} />
        </View>
        {panel && <StaySection visa={visa} panel={panel} />}
        {isPro && !panel && <StayOffer visa={visa} />}
        {visa.isSchengen && <EesSection visa={visa} log={log} />}
        {!isPro && <StayOffer visa={visa} />}
      </ScrollView>
      <FloatingButton label={strings.addVisit} onPress={addVisit} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 32,
    paddingHorizontal: size.gutter,
    paddingTop: 12,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  top: { gap: space.md },
});
