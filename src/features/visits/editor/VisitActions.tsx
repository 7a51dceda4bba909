import type { ReactNode } from 'react';

import { firstName } from '@/features/holders';
import { listOf } from '@/lib/text';
import { DeleteRow, Row, Section, showToast } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { openTripCheck } from '../navigation';
import { deleteVisits } from '../services/visitStorage';
import { strings } from '../strings';
import { formatVisitDates } from '../utils/labels';
import { placeInSentence } from '../utils/places';
import type { HoldersVisit } from '../utils/sharedTrips';
import { visitState } from '../utils/visitDates';

interface VisitActionsProps {
  /** One stored trip, for one person or more. */
  ticked: HoldersVisit[];
  onDeleted(): void;
}

export function VisitActions({ ticked, onDeleted }: VisitActionsProps): ReactNode {
  const trip = ticked[0].visit;
  const isPlanned = visitState(trip, useToday()) === 'planned';
  const holderIds = ticked.map(({ holder }) => holder.id);
  const visitIds = ticked.map(({ visit }) => visit.id);
  const names = listOf(ticked.map(({ holder }) => firstName(holder)));
  const question = ticked.length === 1 ? strings.deleteTitle : strings.deleteForSeveral;

  return (
    <Section>
      {isPlanned && (
        <Row
          icon={icons.suitcase}
          title={strings.checkTrip}
          onPress={() => openTripCheck(holderIds, trip, visitIds)}
        />
      )}
      <DeleteRow
        label={strings.deleteVisit}
        question={question(names, placeInSentence(trip.country))}
        consequences={strings.deleteMessage(formatVisitDates(trip))}
        remove={(services) => deleteVisits(services, visitIds)}
        onRemoved={() => {
          showToast(strings.deleted);
          onDeleted();
        }}
      />
    </Section>
  );
}
