import type { ReactNode } from 'react';

import { firstName, type Holder } from '@/features/holders';
import { DeleteRow, Row, Section, showToast } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { openTripCheck } from '../navigation';
import { deleteVisit } from '../services/visitStorage';
import { strings } from '../strings';
import type { Visit } from '../types';
import { formatVisitDates } from '../utils/labels';
import { placeInSentence } from '../utils/places';
import { visitState } from '../utils/visitDates';

interface VisitActionsProps {
  visit: Visit;
  holder: Holder;
  onDeleted(): void;
}

export function VisitActions({ visit, holder, onDeleted }: VisitActionsProps): ReactNode {
  const isPlanned = visitState(visit, useToday()) === 'planned';
  return (
    <Section>
      {isPlanned && (
        <Row
          icon={icons.suitcase}
          title={strings.checkTrip}
          onPress={() => openTripCheck([holder.id], visit, visit.id)}
        />
      )}
      <DeleteRow
        label={strings.deleteVisit}
        question={strings.deleteTitle(firstName(holder), placeInSentence(visit.country))}
        consequences={strings.deleteMessage(formatVisitDates(visit))}
        remove={(services) => deleteVisit(services, visit.id)}
        onRemoved={() => {
          showToast(strings.deleted);
          onDeleted();
        }}
      />
    </Section>
  );
}
